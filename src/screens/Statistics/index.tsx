import { type ReactNode, useState } from 'react';

import { ErrorScreen, IconButton, Screen, Stack } from '../../components/ui';
import { getCalendarRange } from '../../core/periods';
import { getStatistics } from '../../db/statistics/getStatistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { AttendanceCard } from './components/AttendanceCard';
import { CashFlowCard } from './components/CashFlowCard';
import { CategoriesCard } from './components/CategoriesCard';
import { ComparisonCard } from './components/ComparisonCard';
import { type Period, PeriodPicker } from './components/PeriodPicker';
import { SessionsCard } from './components/SessionsCard';

export function StatisticsScreen({ navigation }: RouteProps<'Statistics'>): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const [period, setPeriod] = useState<Period>(() => ({
    unit: 'month',
    range: getCalendarRange('month', today),
  }));
  const query = useQuery(getStatistics, period.range, formatter.firstWeekday);
  if (query.status === 'error') return <ErrorScreen title={t('statistics.title')} query={query} />;
  const { cashFlow, sessions, markCounts, categoryTotals } = query.data;

  return (
    <Screen
      title={t('statistics.title')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('csvExports.title')}
          onPress={() => navigation.navigate('CsvExports', { range: period.range })}
        />
      }
    >
      <Stack>
        <PeriodPicker period={period} onChange={setPeriod} />
        <CashFlowCard cashFlow={cashFlow} />
        <SessionsCard sessions={sessions} />
        <AttendanceCard markCounts={markCounts} />
        <ComparisonCard cashFlow={cashFlow} />
        <CategoriesCard categoryTotals={categoryTotals} />
      </Stack>
    </Screen>
  );
}
