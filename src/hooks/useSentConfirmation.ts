import { issueInvoices } from '../db/invoices/issueInvoices';
import { useCommand } from './useCommand';
import { useDialogs } from './useDialogs';
import { useLocalization } from './useLocalization';

/**
 * The share sheet and Android's print dialog do not report completion. Returns a function that asks
 * whether the drafts were sent and issues them on yes. It resolves true if they were issued.
 */
export function useSentConfirmation(): (invoiceIds: string[]) => Promise<boolean> {
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();

  return async (invoiceIds) => {
    const isSent = await confirm({
      title: t('invoices.sent.title'),
      message: t('invoices.sent.message'),
      confirmLabel: t('invoices.sent.yes'),
      cancelLabel: t('invoices.sent.no'),
    });
    return isSent && runCommand((context) => issueInvoices(context, invoiceIds));
  };
}
