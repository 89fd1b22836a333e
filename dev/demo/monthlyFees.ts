import { addDays, addMonths, getMonthPart } from '../../src/core/dates';
import { type DatabaseContext, getToday, runCommand } from '../../src/db/context';
import { createDraft, refreshDraftTotal } from '../../src/db/invoices/drafts';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { insertFeeLines } from '../../src/db/monthEnd/billFees';
import { listDueFees } from '../../src/db/monthEnd/dueFees';
import { savePayment } from '../../src/db/payments/savePayment';
import { atDate } from './history';
import type { DemoRecords } from './records';

/** Bills and pays the fees of past months, each on its own invoice. This month's fee stays due. */
export function seedMonthlyFees(context: DatabaseContext, { classIds }: DemoRecords): void {
  const today = getToday(context);
  const fees = listDueFees(context, addMonths(getMonthPart(today), -1)).filter(
    ({ classId }) => classId === classIds.piano,
  );
  for (const fee of fees) {
    const issueDate = `${fee.month}-25`;
    runCommand(atDate(context, issueDate), (transaction) => {
      const invoiceId = createDraft(transaction, fee.studentId).id;
      insertFeeLines(transaction, [{ ...fee, invoiceId }]);
      refreshDraftTotal(transaction, invoiceId);
      issueInvoice(transaction, invoiceId);
      savePayment(transaction, {
        studentId: fee.studentId,
        invoiceId,
        amount: fee.amount,
        date: addDays(issueDate, 2),
        method: 'transfer',
      });
    });
  }
}
