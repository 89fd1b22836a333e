import type { ReactNode } from 'react';

import { BackupRow } from '../../../components/backup/BackupRow';
import { EmptySection, RowGroup, Section, Text } from '../../../components/ui';
import type { Backup } from '../../../db/catalog/schema';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRestore } from '../../../hooks/useRestore';
import { formatTimestamp } from '../../../i18n/backupPhrases';
import { useBackupActions } from '../useBackupActions';

export function BackupList({ backups }: { backups: Backup[] }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { showActions } = useDialogs();
  const { exportBackup, confirmAndDelete } = useBackupActions();
  const { restoreBackup } = useRestore();

  function showBackupActions(backup: Backup): void {
    showActions(formatTimestamp(localization, backup.createdAt), [
      { label: t('backups.export.action'), icon: 'share-outline', onPress: () => exportBackup(backup) },
      { label: t('backups.restore.action'), icon: 'time-outline', onPress: () => restoreBackup(backup) },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmAndDelete(backup),
      },
    ]);
  }

  return (
    <Section title={t('backups.list.title')}>
      {backups.length === 0 ? (
        <EmptySection icon="archive-outline" hint={t('backups.list.empty')} />
      ) : (
        <>
          <RowGroup>
            {backups.map((backup) => (
              <BackupRow key={backup.id} backup={backup} onPress={() => showBackupActions(backup)} />
            ))}
          </RowGroup>
          <Text variant="caption" tone="textSecondary">
            {t('backups.list.rotation')}
          </Text>
        </>
      )}
    </Section>
  );
}
