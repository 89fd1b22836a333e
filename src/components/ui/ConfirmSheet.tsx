import type { ReactNode } from 'react';

import { useLocalization } from '../../hooks/useLocalization';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `onClose` receives false for the cancel button and null for a dismissal. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmOptions & { onClose: (answer: boolean | null) => void }): ReactNode {
  const { t } = useLocalization();
  const footer = (
    <ButtonRow>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={() => onClose(false)} />
      <Button
        variant="filled"
        tone={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => onClose(null)}>
      <Text tone="textSecondary">{message}</Text>
    </Sheet>
  );
}
