import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PlanRow } from '../../../components/PlanRow';
import { RowGroup, Section } from '../../../components/ui';
import type { Page } from '../../../db/page';
import type { PlanSummary } from '../../../db/plans/listPlans';
import { useLocalization } from '../../../hooks/useLocalization';

export function TodayPlans({ plans }: { plans: Page<PlanSummary> }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  if (plans.items.length === 0) return null;
  const plannerAction = { label: t('dashboard.seeAll'), onPress: () => navigation.navigate('Planner') };
  return (
    <Section title={t('dashboard.plans.title')} action={plans.hasMore ? plannerAction : undefined}>
      <RowGroup>
        {plans.items.map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </RowGroup>
    </Section>
  );
}
