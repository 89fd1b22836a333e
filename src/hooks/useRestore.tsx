import { RestorePreviewSheet } from '../components/backup/RestorePreviewSheet';
import type { Backup } from '../db/catalog/schema';
import { getBackupUri } from '../workflows/backup/catalog';
import { deleteUnusedFiles } from '../workflows/backup/cleanup';
import { type RestoreSource, stageRestore } from '../workflows/backup/stageRestore';
import { commitRestore, undoRestore } from '../workflows/backup/switchNotebook';
import { runDeviceOperation } from '../workflows/context';
import { useBackupTask } from './useBackupTask';
import { useDialogs } from './useDialogs';
import { useLocalization } from './useLocalization';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

interface RestoreActions {
  restoreFromFile: () => Promise<void>;
  restoreBackup: (backup: Backup) => Promise<void>;
  /** Swaps the notebook with the safety copy, without asking. */
  revertRestore: () => Promise<void>;
}

/** A completed action replaces the notebook, which unmounts every screen. It needs no open notebook. */
export function useRestore(): RestoreActions {
  const { device, notebookStore } = useRuntime();
  const { t } = useLocalization();
  const { openDialog } = useDialogs();
  const { runTask, trackProgress } = useBackupTask();
  const showToast = useToast();

  async function reopenNotebook(message: string): Promise<void> {
    await notebookStore.getState().reopen();
    device.haptics.play('success');
    showToast({ message });
  }

  async function previewAndRestore(source: RestoreSource): Promise<void> {
    const staged = await trackProgress(t('backups.progress.checking'), (options) =>
      stageRestore(device, source, options),
    );
    if (staged === null) return;
    const isConfirmed = await openDialog<boolean>((close) => (
      <RestorePreviewSheet staged={staged} onClose={close} />
    ));
    if (!isConfirmed) return deleteUnusedFiles(device);
    await commitRestore(device, notebookStore.getState().notebook, staged);
    await reopenNotebook(t('backups.restore.done'));
  }

  async function pickAndRestore(): Promise<void> {
    const file = await runDeviceOperation('backupUnreadable', () => device.documentPicker.pickDocument());
    if (file === null) return;
    await previewAndRestore({ uri: file.uri, isExported: true }).finally(() =>
      device.files.deleteFile(file.uri),
    );
  }

  return {
    restoreFromFile: () => runTask(t('backups.failure.restore'), pickAndRestore),
    restoreBackup: (backup) =>
      runTask(t('backups.failure.restore'), () =>
        previewAndRestore({ uri: getBackupUri(device, backup), isExported: backup.isExported }),
      ),
    revertRestore: () =>
      runTask(t('backups.failure.restore'), async () => {
        await undoRestore(device, notebookStore.getState().notebook);
        await reopenNotebook(t('backups.safetyCopy.done'));
      }),
  };
}
