import { eq } from 'drizzle-orm';

import type { LocalDate } from '../../core/dates';
import { AppError } from '../../core/errors';
import { formatInvoiceNumber, isIssued, resolveInvoiceDates } from '../../core/invoices';
import { settleAccount } from '../accounts/settleAccount';
import { type DatabaseContext, getToday, runCommand } from '../context';
import { getProfile } from '../profile/profile';
import { type Invoice, invoices, profiles } from '../schema';
import { getStudentIncludingDeleted } from '../students/getStudent';
import { getInvoice, listInvoiceLines } from './getInvoice';

interface IssueFields {
  issueDate: LocalDate;
  dueDate: LocalDate;
  billedStudentName: string;
  billedGuardianName: string;
}

/** Returns the dates and names that `draft` would have if it were issued now. */
export function getIssueFields(context: DatabaseContext, draft: Invoice): IssueFields {
  const student = getStudentIncludingDeleted(context, draft.studentId);
  return {
    ...resolveInvoiceDates(draft, getToday(context), getProfile(context).paymentTermDays),
    billedStudentName: student.name,
    billedGuardianName: student.guardianName,
  };
}

/** Gives the invoice the next number unless it has one. Returns its number. */
export function assignInvoiceNumber(context: DatabaseContext, invoiceId: string): string {
  return runCommand(context, (transaction) => {
    const invoice = getInvoice(transaction, invoiceId);
    if (invoice.number !== null) return invoice.number;
    if (listInvoiceLines(transaction, invoiceId).length === 0) throw new AppError('invoiceEmpty');

    const { nextInvoiceNumber } = getProfile(transaction);
    const number = formatInvoiceNumber(nextInvoiceNumber);
    transaction.db
      .update(profiles)
      .set({ nextInvoiceNumber: nextInvoiceNumber + 1 })
      .run();
    transaction.db.update(invoices).set({ number }).where(eq(invoices.id, invoiceId)).run();
    return number;
  });
}

/** Does nothing if the invoice is already issued. */
export function issueInvoice(context: DatabaseContext, invoiceId: string): void {
  runCommand(context, (transaction) => {
    const invoice = getInvoice(transaction, invoiceId);
    if (isIssued(invoice.status)) return;
    if (invoice.status === 'void') throw new AppError('invoiceVoid');
    if (listInvoiceLines(transaction, invoiceId).length === 0) throw new AppError('invoiceEmpty');

    assignInvoiceNumber(transaction, invoiceId);
    transaction.db
      .update(invoices)
      .set({ ...getIssueFields(transaction, invoice), status: 'issued' })
      .where(eq(invoices.id, invoiceId))
      .run();
    settleAccount(transaction, invoice.studentId);
  });
}
