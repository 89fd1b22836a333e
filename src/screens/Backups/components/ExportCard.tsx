import type { ReactNode } from 'react';

import { Button, Card, ErrorBanner, IconTile, Inline, Stack, Text } from '../../../components/ui';
import { type ExportStatus, getExportStatus } from '../../../db/backups/exportReminder';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import { useBackupActions } from '../useBackupActions';

const STATUS_TILES = {
  exported: { icon: 'shield-checkmark-outline', tone: 'success' },
  unexported: { icon: 'shield-half-outline', tone: 'primary' },
  due: { icon: 'warning-outline', tone: 'warning' },
} as const;

function StatusHeading({ status }: { status: ExportStatus }): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <Inline gap="md">
      <IconTile {...STATUS_TILES[status.state]} />
      <Stack gap="none" fill>
        <Text variant="rowTitle">{t(`backups.status.${status.state}`)}</Text>
        <Text variant="caption" tone="textSecondary">
          {status.state === 'exported'
            ? t('backups.status.exportedHint')
            : t('backups.status.unexportedHint', { date: formatter.formatDate(status.firstChangeDate) })}
        </Text>
      </Stack>
    </Inline>
  );
}

export function ExportCard(): ReactNode {
  const { t } = useLocalization();
  const query = useQuery(getExportStatus);
  const { backUp, backUpAndExport } = useBackupActions();
  return (
    <Card isHero>
      {query.status === 'ready' ? <StatusHeading status={query.data} /> : <ErrorBanner query={query} />}
      <Text tone="textSecondary">{t('backups.status.advice')}</Text>
      <Stack gap="sm">
        <Button
          variant="filled"
          icon="share-outline"
          label={t('backups.backUpAndExport')}
          onPress={backUpAndExport}
        />
        <Button label={t('backups.backUpOnly')} onPress={backUp} />
      </Stack>
    </Card>
  );
}
