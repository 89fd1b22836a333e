import type { ReactNode } from 'react';

import { useLocalization } from '../hooks/useLocalization';
import { useRestore } from '../hooks/useRestore';
import { Button } from './ui';

/** Picks a backup file, shows what it holds, and restores it after a confirmation. */
export function RestoreButton(): ReactNode {
  const { t } = useLocalization();
  const { restoreFromFile } = useRestore();
  return <Button variant="text" label={t('backups.restoreBackup')} onPress={restoreFromFile} />;
}
