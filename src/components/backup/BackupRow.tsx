import type { ReactNode } from 'react';

import type { Backup } from '../../db/catalog/schema';
import { useLocalization } from '../../hooks/useLocalization';
import { formatFileSize, formatTimestamp } from '../../i18n/backupPhrases';
import { joinDetails } from '../../i18n/phrases';
import { IconTile, Row } from '../ui';

export function BackupRow({ backup, onPress }: { backup: Backup; onPress: () => unknown }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isExported } = backup;
  return (
    <Row
      title={joinDetails(
        formatTimestamp(localization, backup.createdAt),
        isExported && t('backups.list.exported'),
      )}
      subtitle={joinDetails(
        t('common.studentCount', { count: backup.studentCount }),
        t('backups.invoiceCount', { count: backup.invoiceCount }),
        formatFileSize(localization, backup.byteCount),
      )}
      leading={
        <IconTile
          icon={isExported ? 'checkmark-done' : 'phone-portrait-outline'}
          tone={isExported ? 'success' : 'primary'}
        />
      }
      onPress={onPress}
    />
  );
}
