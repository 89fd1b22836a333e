import { type ReactNode, useState } from 'react';

import { DateRangeSheet } from '../../components/DateRangeSheet';
import { Card, ErrorScreen, PickerField, RowGroup, Screen, Section, Text } from '../../components/ui';
import type { DateRange } from '../../core/dates';
import { getCalendarRange } from '../../core/periods';
import { countExportRows, DATED_EXPORT_KINDS } from '../../db/csv/exportRows';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { formatPeriod } from '../../i18n/periods';
import type { RouteProps } from '../../navigation/params';
import { ExportRow } from './components/ExportRow';

export function CsvExportsScreen({ navigation, route }: RouteProps<'CsvExports'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const range = route.params?.range ?? getCalendarRange('year', today);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const query = useQuery(countExportRows, range);
  if (query.status === 'error') return <ErrorScreen title={t('csvExports.title')} query={query} />;

  function selectRange(selectedRange: DateRange): void {
    setIsChoosingRange(false);
    navigation.setParams({ range: selectedRange });
  }

  return (
    <Screen title={t('csvExports.title')}>
      <Card>
        <Text tone="textSecondary">{t('csvExports.intro')}</Text>
        <PickerField
          label={t('csvExports.period')}
          icon="calendar-outline"
          text={formatPeriod(localization, range)}
          onPress={() => setIsChoosingRange(true)}
        />
      </Card>
      <Section title={t('csvExports.periodSection')}>
        <RowGroup>
          {DATED_EXPORT_KINDS.map((kind) => (
            <ExportRow key={kind} kind={kind} range={range} rowCount={query.data[kind]} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('csvExports.listSection')}>
        <RowGroup>
          <ExportRow kind="students" range={range} rowCount={query.data.students} />
        </RowGroup>
      </Section>
      {isChoosingRange && (
        <DateRangeSheet
          title={t('statistics.range.title')}
          initialRange={range}
          submitLabel={t('common.done')}
          onSubmit={selectRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Screen>
  );
}
