import type { ReactNode } from 'react';

import { Icon, type IconName, IconTile, Row } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import type { DateRange } from '../../../core/dates';
import type { ExportKind } from '../../../db/csv/exportRows';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { shareCsvExport } from '../../../workflows/csvExports';

const TILES: Record<ExportKind, { icon: IconName; tone: Tone }> = {
  payments: { icon: 'cash-outline', tone: 'success' },
  invoices: { icon: 'receipt-outline', tone: 'primary' },
  expenses: { icon: 'wallet-outline', tone: 'accent' },
  attendance: { icon: 'checkmark-done-outline', tone: 'secondary' },
  students: { icon: 'people-outline', tone: 'primary' },
};

export function ExportRow({
  kind,
  range,
  rowCount,
}: {
  kind: ExportKind;
  range: DateRange;
  rowCount: number;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const title = t(`csvExports.kinds.${kind}`);
  if (rowCount === 0) {
    return (
      <Row
        title={title}
        titleTone="textSecondary"
        subtitle={t('csvExports.noRows')}
        leading={<IconTile icon={TILES[kind].icon} tone="textSecondary" />}
      />
    );
  }
  return (
    <Row
      title={title}
      subtitle={t('csvExports.rowCount', { count: rowCount, number: formatter.formatNumber(rowCount) })}
      leading={<IconTile {...TILES[kind]} />}
      trailing={<Icon name="share-outline" size={22} />}
      onPress={() => runCommand((context) => shareCsvExport(context, kind, range))}
    />
  );
}
