import type { Backup } from '../../db/catalog/schema';
import { useBackupTask } from '../../hooks/useBackupTask';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useNotebook } from '../../hooks/useNotebook';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { deleteBackup } from '../../workflows/backup/cleanup';
import { createBackup } from '../../workflows/backup/createBackup';
import { confirmExport, shareBackup } from '../../workflows/backup/exportBackup';

interface BackupActions {
  backUp: () => Promise<void>;
  backUpAndExport: () => Promise<void>;
  exportBackup: (backup: Backup) => Promise<void>;
  confirmAndDelete: (backup: Backup) => Promise<void>;
}

export function useBackupActions(): BackupActions {
  const { device } = useRuntime();
  const notebook = useNotebook();
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const { runTask, trackProgress } = useBackupTask();
  const showToast = useToast();

  function reportSuccess(message: string): void {
    device.haptics.play('success');
    showToast({ message });
  }

  /** Resolves no backup if it failed or was cancelled. */
  function runBackup(): Promise<Backup | null | undefined> {
    return runTask(t('backups.failure.backup'), () =>
      trackProgress(t('backups.progress.backingUp'), (options) => createBackup(device, notebook, options)),
    );
  }

  function exportBackup(backup: Backup): Promise<void> {
    return runTask(t('backups.failure.other'), async () => {
      await shareBackup(device, backup);
      const isSaved = await confirm({
        title: t('backups.export.title'),
        message: t('backups.export.message'),
        confirmLabel: t('backups.export.confirm'),
        cancelLabel: t('backups.export.cancel'),
      });
      if (!isSaved) return;
      await confirmExport(device, notebook, backup);
      reportSuccess(t('backups.export.done'));
    });
  }

  return {
    exportBackup,
    async backUp() {
      if (await runBackup()) reportSuccess(t('backups.created'));
    },
    async backUpAndExport() {
      const backup = await runBackup();
      if (backup) await exportBackup(backup);
    },
    confirmAndDelete: (backup) =>
      runTask(t('backups.failure.other'), async () => {
        const isConfirmed = await confirm({
          title: t('backups.delete.title'),
          message: t('backups.delete.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await deleteBackup(device, backup.id);
        reportSuccess(t('backups.delete.done'));
      }),
  };
}
