import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getDefaultBillingMonth } from '../../db/monthEnd/monthEndReview';
import { useQuery } from '../../hooks/useQuery';
import { MonthReview } from './components/MonthReview';

export function MonthEndScreen(): ReactNode {
  const query = useQuery(getDefaultBillingMonth);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return <MonthReview initialMonth={query.data} />;
}
