import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { type AppError } from '../../core/errors';
import { useLocalization } from '../../hooks/useLocalization';
import { translateError } from '../../i18n';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorScreenProps {
  title?: string;
  /** The error result of useQuery. */
  query: { error: AppError; retry: () => void };
}

/** Replaces a screen whose query failed or whose record no longer exists. */
export function ErrorScreen({ title, query: { error, retry } }: ErrorScreenProps): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const hint = translateError(localization, error);
  return (
    <Screen title={title}>
      {error.code === 'recordNotFound' ? (
        <EmptyState icon="file-tray-outline" title={t('common.missingRecord.title')} hint={hint}>
          <Button label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <EmptyState icon="alert-circle-outline" title={t('common.loadFailure.title')} hint={hint}>
          <Button variant="filled" icon="refresh" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** Replaces a part of a screen or sheet whose query failed. */
export function ErrorBanner({ query: { error, retry } }: Pick<ErrorScreenProps, 'query'>): ReactNode {
  const localization = useLocalization();
  return (
    <Banner
      tone="danger"
      message={translateError(localization, error)}
      action={{ label: localization.t('common.retry'), onPress: retry }}
    />
  );
}
