import { eq } from 'drizzle-orm';

import { allocatePayments } from '../../core/allocation';
import type { LocalDate } from '../../core/dates';
import { AppError, requireRecord } from '../../core/errors';
import { getAccount } from '../accounts/settleAccount';
import type { DatabaseContext } from '../context';
import { invoices, type Payment, payments, students } from '../schema';
import { getInvoiceDocument, type InvoiceDocument } from './invoiceDocument';

export interface PaymentReceipt extends Pick<Payment, 'kind' | 'amount' | 'date' | 'method'> {
  billedStudentName: string;
  billedGuardianName: string;
  /** Null unless the payment is recorded on an invoice that is not void. */
  invoiceNumber: string | null;
}

export interface InvoiceReceipt extends InvoiceDocument {
  paidDate: LocalDate;
}

export function getPaymentReceipt({ db }: DatabaseContext, paymentId: string): PaymentReceipt {
  const { payment, student, invoice } = requireRecord(
    db
      .select({ payment: payments, student: students, invoice: invoices })
      .from(payments)
      .innerJoin(students, eq(students.id, payments.studentId))
      .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
      .where(eq(payments.id, paymentId))
      .get(),
  );
  const { kind, amount, date, method } = payment;
  return {
    kind,
    amount,
    date,
    method,
    billedStudentName: invoice?.billedStudentName ?? student.name,
    billedGuardianName: invoice?.billedGuardianName ?? student.guardianName,
    invoiceNumber: invoice === null || invoice.status === 'void' ? null : invoice.number,
  };
}

/** Returns the date of the payment that settled `invoice`, or its issue date if it needed none. */
function getPaidDate(context: DatabaseContext, invoice: InvoiceDocument): LocalDate {
  const account = getAccount(context, invoice.studentId);
  const history = context.db
    .select()
    .from(payments)
    .where(eq(payments.studentId, invoice.studentId))
    .orderBy(payments.date, payments.sequence)
    .all();
  const settlingPayment = history.findLast((_, index) => {
    const { paidAmountByInvoiceId } = allocatePayments({ ...account, payments: history.slice(0, index) });
    return paidAmountByInvoiceId.get(invoice.id) !== invoice.totalAmount;
  });
  return settlingPayment?.date ?? invoice.issueDate;
}

export function getInvoiceReceipt(context: DatabaseContext, invoiceId: string): InvoiceReceipt {
  const invoice = getInvoiceDocument(context, invoiceId);
  if (invoice.status !== 'paid') throw new AppError('receiptNeedsPaidInvoice');
  return { ...invoice, paidDate: getPaidDate(context, invoice) };
}
