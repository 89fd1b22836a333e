import type { ReactNode } from 'react';

import { ErrorBanner, IconTile, Row, RowGroup, Screen, Section } from '../../components/ui';
import { useBackupCatalog } from '../../hooks/useBackupCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useRestore } from '../../hooks/useRestore';
import { BackupList } from './components/BackupList';
import { ExportCard } from './components/ExportCard';
import { SafetyCopyRow } from './components/SafetyCopyRow';

export function BackupsScreen(): ReactNode {
  const { t } = useLocalization();
  const catalog = useBackupCatalog();
  const { restoreFromFile } = useRestore();
  return (
    <Screen title={t('backups.title')}>
      <ExportCard />
      {catalog?.status === 'error' && <ErrorBanner query={catalog} />}
      {catalog?.status === 'ready' && (
        <>
          <BackupList backups={catalog.data.backups} />
          <Section title={t('backups.restore.action')}>
            <RowGroup>
              <Row
                title={t('backups.restore.fromFile')}
                subtitle={t('backups.restore.fromFileHint')}
                leading={<IconTile icon="folder-open-outline" tone="secondary" />}
                onPress={restoreFromFile}
              />
              {catalog.data.safetyCopy && <SafetyCopyRow safetyCopy={catalog.data.safetyCopy} />}
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}
