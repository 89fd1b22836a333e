import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BackupRow } from '../../components/backup/BackupRow';
import { Button, EmptyState, ErrorBanner, RowGroup, Screen, Section } from '../../components/ui';
import { AppError } from '../../core/errors';
import { useBackupCatalog } from '../../hooks/useBackupCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useRestore } from '../../hooks/useRestore';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** Replaces the navigator while the notebook cannot be opened, so it uses no hook that needs either. */
export function RecoveryScreen(): ReactNode {
  const { t } = useLocalization();
  const { notebookStore } = useRuntime();
  const isTooNew = useStore(
    notebookStore,
    ({ openError }) => openError instanceof AppError && openError.code === 'databaseTooNew',
  );
  const catalog = useBackupCatalog();
  const { restoreFromFile, restoreBackup } = useRestore();
  const showToast = useToast();
  const backups = catalog?.status === 'ready' ? catalog.data.backups : [];

  async function retryOpening(): Promise<void> {
    await notebookStore.getState().reopen();
    if (notebookStore.getState().notebook === null)
      showToast({ message: t('backups.recovery.retryFailed'), isError: true });
  }

  return (
    <Screen isHeaderHidden>
      <EmptyState
        icon={isTooNew ? 'arrow-up-circle-outline' : 'medkit-outline'}
        title={t(isTooNew ? 'backups.recovery.tooNewTitle' : 'backups.recovery.title')}
        hint={t(isTooNew ? 'backups.recovery.tooNewHint' : 'backups.recovery.hint')}
      >
        {!isTooNew && (
          <Button variant="filled" icon="refresh" label={t('common.retry')} onPress={retryOpening} />
        )}
        <Button icon="folder-open-outline" label={t('backups.restore.fromFile')} onPress={restoreFromFile} />
      </EmptyState>
      {catalog?.status === 'error' && <ErrorBanner query={catalog} />}
      {backups.length > 0 && (
        <Section title={t('backups.list.title')}>
          <RowGroup>
            {backups.map((backup) => (
              <BackupRow key={backup.id} backup={backup} onPress={() => restoreBackup(backup)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
