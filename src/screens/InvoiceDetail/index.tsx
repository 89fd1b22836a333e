import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getInvoiceDetail } from '../../db/invoices/invoiceDetail';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { InvoiceView } from './components/InvoiceView';

export function InvoiceDetailScreen({ route }: RouteProps<'InvoiceDetail'>): ReactNode {
  const { limit, loadMore } = usePageLimit();
  const query = useQuery(getInvoiceDetail, route.params.invoiceId, limit);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  // The key resets the scroll offset when a correction swaps the invoice for its replacement.
  return <InvoiceView key={route.params.invoiceId} detail={query.data} onLoadMorePayments={loadMore} />;
}
