import { type ReactNode, useState } from 'react';

import { AbsenceRow } from '../../components/AbsenceRow';
import { Button, EmptyState, ErrorScreen, ListScreen, PillTabs } from '../../components/ui';
import { ABSENCE_FILTERS, type AbsenceFilter, listAbsences } from '../../db/absences/listAbsences';
import { useLocalization } from '../../hooks/useLocalization';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';

export function AbsencesScreen({ navigation }: RouteProps<'Absences'>): ReactNode {
  const { t, formatter } = useLocalization();
  const [filter, setFilter] = useState<AbsenceFilter>('open');
  const { limit, loadMore } = usePageLimit(filter);
  const query = useQuery(listAbsences, { filter, limit });
  if (query.status === 'error') return <ErrorScreen title={t('absences.title')} query={query} />;

  const emptyState = (
    <EmptyState
      icon="repeat"
      title={t(`absences.empty.${filter}.title`)}
      hint={t(`absences.empty.${filter}.hint`)}
    >
      {filter === 'open' ? (
        <Button
          variant="filled"
          icon="calendar-outline"
          label={t('absences.openCalendar')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
        />
      ) : (
        <Button variant="filled" label={t('absences.showOpen')} onPress={() => setFilter('open')} />
      )}
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('absences.title')}
      toolbar={
        <PillTabs
          options={ABSENCE_FILTERS.map((value) => ({ value, label: t(`absences.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      items={query.data.items}
      getKey={({ id }) => id}
      getSectionTitle={
        filter === 'history' ? ({ startsAt }) => formatter.formatDate(startsAt, 'monthYear') : undefined
      }
      renderItem={(absence) => <AbsenceRow absence={absence} showsStudent />}
      emptyState={emptyState}
      onEndReached={query.data.hasMore ? loadMore : undefined}
    />
  );
}
