import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getEditedInvoice } from '../../db/invoices/invoiceForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useReplacementOffer } from '../../hooks/useReplacementOffer';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { InvoiceForm } from './components/InvoiceForm';

export function InvoiceEditorScreen({ navigation, route }: RouteProps<'InvoiceEditor'>): ReactNode {
  const { t } = useLocalization();
  const offerReplacements = useReplacementOffer();
  const showToast = useToast();
  const query = useQuery(getEditedInvoice, route.params);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const edited = query.data;

  function handleSaved(invoiceId: string | null): void {
    if (invoiceId === null || invoiceId === route.params.invoiceId) {
      showToast({ message: invoiceId === null ? t('invoices.detail.voided') : t('common.saved') });
      navigation.goBack();
    } else if (route.params.invoiceId === undefined) {
      showToast({ message: t('common.saved') });
      navigation.replace('InvoiceDetail', { invoiceId });
    } else {
      navigation.popTo('InvoiceDetail', { invoiceId });
      void offerReplacements([invoiceId]);
    }
  }

  return <InvoiceForm edited={edited} studentId={route.params.studentId} onSaved={handleSaved} />;
}
