import { eq } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { ZERO_AMOUNT } from '../../core/money';
import { settleAccount } from '../accounts/settleAccount';
import { rebillMarks } from '../attendance/billMark';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { type Invoice, invoices } from '../schema';
import { getInvoice, listInvoiceLines } from './getInvoice';
import { getIssueFields } from './issueInvoice';
import { releaseLines } from './writeLines';

export function setVoidStatus(transaction: Transaction, invoice: Invoice): void {
  const issueFields = invoice.status === 'draft' ? getIssueFields(transaction, invoice) : {};
  transaction.db
    .update(invoices)
    .set({ ...issueFields, status: 'void', paidAmount: ZERO_AMOUNT })
    .where(eq(invoices.id, invoice.id))
    .run();
}

/** Voids a numbered invoice: its charges are waived, its packages revoked, and its payments become credit. */
export function voidInvoice(context: DatabaseContext, invoiceId: string): void {
  runCommand(context, (transaction) => {
    const invoice = getInvoice(transaction, invoiceId);
    if (invoice.status === 'void') return;
    if (invoice.number === null) throw new AppError('invoiceNotNumbered');
    transaction.consequences.push({
      code: 'invoiceVoided',
      values: { number: invoice.number, amount: invoice.totalAmount },
    });
    if (invoice.paidAmount > 0)
      transaction.consequences.push({ code: 'paymentsReleased', values: { amount: invoice.paidAmount } });

    setVoidStatus(transaction, invoice);
    rebillMarks(transaction, releaseLines(transaction, listInvoiceLines(transaction, invoiceId)));
    settleAccount(transaction, invoice.studentId);
  });
}

/** Deletes an unnumbered draft: its charges are waived and its packages revoked. */
export function deleteDraft(context: DatabaseContext, invoiceId: string): void {
  runCommand(context, (transaction) => {
    const invoice = getInvoice(transaction, invoiceId);
    if (invoice.number !== null) throw new AppError('invoiceNumbered');
    transaction.consequences.push({ code: 'draftDeleted', values: { amount: invoice.totalAmount } });

    const displacedMarks = releaseLines(transaction, listInvoiceLines(transaction, invoiceId));
    transaction.db.delete(invoices).where(eq(invoices.id, invoiceId)).run();
    rebillMarks(transaction, displacedMarks);
  });
}
