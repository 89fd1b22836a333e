import { type ReactNode, useState } from 'react';

import { PlanRow } from '../../components/PlanRow';
import { Button, EmptyState, ErrorScreen, ListScreen, PillTabs } from '../../components/ui';
import { getPlanPeriod } from '../../core/plans';
import { listPlans, PLAN_FILTERS, type PlanFilter } from '../../db/plans/listPlans';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';

export function PlannerScreen({ navigation }: RouteProps<'Planner'>): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const [filter, setFilter] = useState<PlanFilter>('open');
  const { limit, loadMore } = usePageLimit(filter);
  const query = useQuery(listPlans, filter, limit);
  if (query.status === 'error') return <ErrorScreen title={t('planner.title')} query={query} />;

  const { items, hasMore } = query.data;
  const addAction = { label: t('planner.add'), onPress: () => navigation.navigate('PlanEditor', {}) };
  return (
    <ListScreen
      title={t('planner.title')}
      toolbar={
        <PillTabs
          options={PLAN_FILTERS.map((value) => ({ value, label: t(`planner.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      items={items}
      getKey={({ id }) => id}
      getSectionTitle={({ isDone, dueDate }) =>
        isDone ? t('planner.filters.done') : t(`planner.sections.${getPlanPeriod(dueDate, today)}`)
      }
      renderItem={(plan) => <PlanRow plan={plan} />}
      onEndReached={hasMore ? loadMore : undefined}
      addAction={items.length > 0 ? addAction : undefined}
      emptyState={
        <EmptyState
          icon="clipboard-outline"
          title={t(`planner.empty.${filter}.title`)}
          hint={t(`planner.empty.${filter}.hint`)}
        >
          <Button variant="filled" icon="add" {...addAction} />
        </EmptyState>
      }
    />
  );
}
