import { Component, type ReactNode } from 'react';

import { useLocalization } from '../hooks/useLocalization';
import { Button, EmptyState, Screen } from './ui';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen isHeaderHidden>
      <EmptyState icon="construct-outline" title={t('common.crash.title')} hint={t('common.crash.hint')}>
        <Button variant="filled" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
