import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { PAGE_SIZE } from '../constants/limits';
import { listLinkedPlans, type PlanLink } from '../db/plans/listPlans';
import { useLocalization } from '../hooks/useLocalization';
import { useQuery } from '../hooks/useQuery';
import { PlanRow } from './PlanRow';
import { Button, EmptySection, ErrorBanner, RowGroup, Section } from './ui';

const INITIAL_PLAN_COUNT = 5;

/** The open plans of a class or student. */
export function LinkedPlans(link: PlanLink): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [limit, setLimit] = useState(INITIAL_PLAN_COUNT);
  const query = useQuery(listLinkedPlans, link, limit);
  if (query.status === 'error') return <ErrorBanner query={query} />;

  const { items, hasMore } = query.data;
  return (
    <Section
      title={t('planner.linked.title')}
      action={{ label: t('planner.add'), onPress: () => navigation.navigate('PlanEditor', link) }}
    >
      {items.length === 0 ? (
        <EmptySection icon="clipboard-outline" hint={t('planner.linked.empty')} />
      ) : (
        <RowGroup>
          {items.map((plan) => (
            <PlanRow key={plan.id} plan={plan} />
          ))}
        </RowGroup>
      )}
      {hasMore && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Section>
  );
}
