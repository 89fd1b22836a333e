import { getInvoice } from '../db/invoices/getInvoice';
import { joinDetails } from '../i18n/phrases';
import { shareInvoicePdf } from '../workflows/billingDocuments';
import { useCommand } from './useCommand';
import { useDialogs } from './useDialogs';
import { useWorkflowContext } from './useNotebook';

/** Returns a function that offers to share each invoice that replaced an issued one, singly, since they can go to different families. */
export function useReplacementOffer(): (replacementInvoiceIds: string[]) => Promise<void> {
  const workflowContext = useWorkflowContext();
  const { t } = workflowContext;
  const { confirm } = useDialogs();
  const runCommand = useCommand();

  return async (replacementInvoiceIds) => {
    for (const invoiceId of replacementInvoiceIds) {
      const { number, billedStudentName } = getInvoice(workflowContext, invoiceId);
      const isAccepted = await confirm({
        title: t('invoices.editor.corrected.title'),
        message: `${joinDetails(number, billedStudentName)}\n${t('invoices.editor.corrected.message')}`,
        confirmLabel: t('invoices.actions.sharePdf'),
        cancelLabel: t('invoices.editor.corrected.later'),
      });
      if (isAccepted) await runCommand((context) => shareInvoicePdf(context, invoiceId));
    }
  };
}
