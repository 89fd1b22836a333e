import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getDefaultBillingMonth } from '../../db/monthEnd/billingMonth';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { MonthReview } from './components/MonthReview';

export function MonthEndScreen({ route }: RouteProps<'MonthEnd'>): ReactNode {
  const query = useQuery(getDefaultBillingMonth);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return <MonthReview initialMonth={route.params?.month ?? query.data} />;
}
