import { addDays, getMonthPart } from '../../src/core/dates';
import { type DatabaseContext, getToday, runCommand } from '../../src/db/context';
import { createDraft, refreshDraftTotal } from '../../src/db/invoices/drafts';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { insertFeeLines } from '../../src/db/monthEnd/billFees';
import { listDueFees } from '../../src/db/monthEnd/dueFees';
import { savePayment } from '../../src/db/payments/savePayment';

const BILLING_DAY_OF_MONTH = '25';

/** From the billing day on, issues each due fee on its own invoice, which is paid two days later. */
export function billMonthlyFees(context: DatabaseContext): void {
  const today = getToday(context);
  const month = getMonthPart(today);
  if (today < `${month}-${BILLING_DAY_OF_MONTH}`) return;
  runCommand(context, (transaction) => {
    for (const fee of listDueFees(transaction, month)) {
      const invoiceId = createDraft(transaction, fee.studentId).id;
      insertFeeLines(transaction, [{ ...fee, invoiceId }]);
      refreshDraftTotal(transaction, invoiceId);
      issueInvoice(transaction, invoiceId);
      savePayment(transaction, {
        studentId: fee.studentId,
        invoiceId,
        amount: fee.amount,
        date: addDays(today, 2),
        method: 'transfer',
      });
    }
  });
}
