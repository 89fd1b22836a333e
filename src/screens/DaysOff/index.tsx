import { type ReactNode, useState } from 'react';

import { Button, EmptyState, ErrorScreen, ListScreen } from '../../components/ui';
import { listDayOffSummaries } from '../../db/daysOff/listDaysOff';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { DayOffRow } from './components/DayOffRow';
import { DayOffSheet } from './components/DayOffSheet';

export function DaysOffScreen(): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const query = useQuery(listDayOffSummaries);
  if (query.status === 'error') return <ErrorScreen title={t('calendar.daysOff.title')} query={query} />;

  const upcoming = query.data.filter(({ endDate }) => endDate >= today);
  const past = query.data.filter(({ endDate }) => endDate < today).reverse();
  const addAction = { label: t('calendar.daysOff.add'), onPress: () => setIsAdding(true) };
  return (
    <>
      <ListScreen
        title={t('calendar.daysOff.title')}
        items={[...upcoming, ...past]}
        getKey={({ id }) => id}
        getSectionTitle={({ endDate }) =>
          endDate >= today ? t('calendar.daysOff.upcoming') : t('calendar.daysOff.past')
        }
        renderItem={(dayOff) => <DayOffRow dayOff={dayOff} />}
        emptyState={
          <EmptyState
            icon="sunny-outline"
            title={t('calendar.daysOff.emptyTitle')}
            hint={t('calendar.daysOff.emptyHint')}
          >
            <Button variant="filled" icon="add" {...addAction} />
          </EmptyState>
        }
        addAction={query.data.length > 0 ? addAction : undefined}
      />
      {isAdding && <DayOffSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
