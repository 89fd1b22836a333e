import type { ReactNode } from 'react';

import { IconTile, Row } from '../../../components/ui';
import type { NotebookEntry } from '../../../db/catalog/schema';
import { useBackupTask } from '../../../hooks/useBackupTask';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRestore } from '../../../hooks/useRestore';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { formatTimestamp } from '../../../i18n/backupPhrases';
import { deleteSafetyCopy } from '../../../workflows/backup/cleanup';

export function SafetyCopyRow({ safetyCopy }: { safetyCopy: NotebookEntry }): ReactNode {
  const { device } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const { confirm, showActions } = useDialogs();
  const { runTask } = useBackupTask();
  const { revertRestore } = useRestore();
  const showToast = useToast();
  const dateTime = safetyCopy.replacedAt === null ? '' : formatTimestamp(localization, safetyCopy.replacedAt);
  const title = t(safetyCopy.isReplacedByUndo ? 'backups.safetyCopy.redo' : 'backups.safetyCopy.undo');
  const icon = safetyCopy.isReplacedByUndo ? 'arrow-redo-outline' : 'arrow-undo-outline';

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('backups.safetyCopy.delete'),
      message: t('backups.safetyCopy.deleteMessage', { dateTime }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSafetyCopy(device);
    showToast({ message: t('backups.safetyCopy.deleted') });
  }

  function showSafetyCopyActions(): void {
    const deleteAction = {
      label: t('backups.safetyCopy.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runTask(t('backups.failure.other'), confirmAndDelete),
    } as const;
    showActions(
      title,
      [{ label: title, icon, onPress: revertRestore }, !safetyCopy.isProtected && deleteAction],
      t('backups.safetyCopy.message', { dateTime }),
    );
  }

  return (
    <Row
      title={title}
      subtitle={t('backups.safetyCopy.hint', { dateTime })}
      leading={<IconTile icon={icon} tone="accent" />}
      onPress={showSafetyCopyActions}
    />
  );
}
