import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getEditedInvoice } from '../../db/invoices/invoiceForm';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { shareInvoicePdf } from '../../workflows/billingDocuments';
import { InvoiceForm } from './components/InvoiceForm';

export function InvoiceEditorScreen({ navigation, route }: RouteProps<'InvoiceEditor'>): ReactNode {
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const query = useQuery(getEditedInvoice, route.params);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const edited = query.data;

  async function offerToShare(invoiceId: string): Promise<void> {
    const isAccepted = await confirm({
      title: t('invoices.editor.corrected.title'),
      message: t('invoices.editor.corrected.message'),
      confirmLabel: t('invoices.actions.sharePdf'),
      cancelLabel: t('invoices.editor.corrected.later'),
    });
    if (isAccepted) await runCommand((context) => shareInvoicePdf(context, invoiceId));
  }

  function handleSaved(invoiceId: string | null): void {
    if (invoiceId === null || invoiceId === route.params.invoiceId) {
      showToast({ message: invoiceId === null ? t('invoices.detail.voided') : t('common.saved') });
      navigation.goBack();
    } else if (route.params.invoiceId === undefined) {
      showToast({ message: t('common.saved') });
      navigation.replace('InvoiceDetail', { invoiceId });
    } else {
      navigation.popTo('InvoiceDetail', { invoiceId });
      void offerToShare(invoiceId);
    }
  }

  return <InvoiceForm edited={edited} studentId={route.params.studentId} onSaved={handleSaved} />;
}
