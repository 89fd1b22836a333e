import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LARGE_FONT_SCALE } from '../../constants/theme';
import type { RecordCounts } from '../../db/backups/countRecords';
import { useFontScale } from '../../hooks/useFontScale';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTimestamp } from '../../i18n/backupPhrases';
import type { StagedRestore } from '../../workflows/backup/stageRestore';
import { Banner, Button, ButtonRow, Card, Divider, IconTile, Inline, Sheet, Stack, Text } from '../ui';

const COUNT_KEYS: (keyof RecordCounts)[] = [
  'studentCount',
  'classCount',
  'sessionCount',
  'invoiceCount',
  'paymentCount',
  'imageCount',
];

function ContentsCard({ staged: { businessName, createdAt, counts } }: { staged: StagedRestore }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const countStyle = { flexGrow: 1, flexBasis: useFontScale() < LARGE_FONT_SCALE ? '28%' : '45%' } as const;
  return (
    <Card>
      <Inline gap="md">
        <IconTile icon="archive-outline" />
        <Stack gap="none" fill>
          <Text variant="rowTitle">{businessName}</Text>
          <Text variant="caption" tone="textSecondary">
            {formatTimestamp(localization, createdAt)}
          </Text>
        </Stack>
      </Inline>
      <Divider />
      <Inline gap="md" align="flex-start" wrap>
        {COUNT_KEYS.map((key) => (
          <Stack key={key} accessible gap="none" style={countStyle}>
            <Text variant="caption" tone="textSecondary">
              {t(`backups.counts.${key}`)}
            </Text>
            <Text variant="heading">{formatter.formatNumber(counts[key])}</Text>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}

interface RestorePreviewSheetProps {
  staged: StagedRestore;
  onClose: (isConfirmed: boolean) => void;
}

export function RestorePreviewSheet({ staged, onClose }: RestorePreviewSheetProps): ReactNode {
  const { t } = useLocalization();
  const { notebookStore } = useRuntime();
  const hasProfile = useStore(notebookStore, ({ profile }) => profile !== undefined);
  const isRecovering = useStore(notebookStore, ({ notebook }) => notebook === null);
  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={() => onClose(false)} />
      <Button
        variant="filled"
        tone={hasProfile ? 'danger' : 'primary'}
        label={t('backups.restore.action')}
        onPress={() => onClose(true)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t('backups.restore.title')} footer={footer} onClose={() => onClose(false)}>
      <ContentsCard staged={staged} />
      {hasProfile && <Banner tone="warning" icon="swap-horizontal" message={t('backups.restore.warning')} />}
      {isRecovering && <Banner message={t('backups.restore.recoveryNote')} />}
    </Sheet>
  );
}
