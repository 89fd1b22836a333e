import { type ReactNode, useEffect, useState } from 'react';

import { ErrorScreen, Screen } from '../../components/ui';
import { getOptionalPlan } from '../../db/plans/listPlans';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { PlanForm } from './components/PlanForm';

const EMPTY_PLAN = { title: '', body: '', dueDate: null, dueTime: null, hasReminder: false };

export function PlanEditorScreen({ navigation, route }: RouteProps<'PlanEditor'>): ReactNode {
  const { planId = null, classId = null, studentId = null } = route.params;
  const query = useQuery(getOptionalPlan, planId);
  const [isDeleted, setIsDeleted] = useState(false);

  // The form unmounts first, so that its leave guard does not ask about changes to a deleted plan.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen>{null}</Screen>;
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return (
    <PlanForm
      initialValues={query.data ?? { ...EMPTY_PLAN, classId, studentId }}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
