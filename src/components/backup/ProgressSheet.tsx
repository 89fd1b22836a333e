import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useLocalization } from '../../hooks/useLocalization';
import { Button, Card, Inline, ProgressBar, Sheet, Text } from '../ui';

interface ProgressSheetProps {
  title: string;
  /** Holds a fraction from 0 to 1. */
  progressStore: StoreApi<number>;
  onCancel: () => void;
}

export function ProgressSheet({ title, progressStore, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useLocalization();
  const fraction = useStore(progressStore);
  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label={t('common.cancel')} onPress={onCancel} />}>
      <Card>
        <Inline wrap justify="space-between">
          <Text tone="textSecondary">{t('backups.progress.hint')}</Text>
          <Text variant="bodyStrong" tone="primary">
            {t('backups.progress.percent', { percent: Math.round(fraction * 100) })}
          </Text>
        </Inline>
        <ProgressBar label={title} fraction={fraction} />
      </Card>
    </Sheet>
  );
}
