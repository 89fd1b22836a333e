import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getOptionalPlan } from '../../db/plans/listPlans';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { PlanForm } from './components/PlanForm';

const EMPTY_PLAN = { title: '', body: '', dueDate: null, dueTime: null, hasReminder: false };

export function PlanEditorScreen({ route }: RouteProps<'PlanEditor'>): ReactNode {
  const { planId = null, classId = null, studentId = null } = route.params;
  const query = useQuery(getOptionalPlan, planId);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return <PlanForm initialValues={query.data ?? { ...EMPTY_PLAN, classId, studentId }} />;
}
