import { and, eq, gt, inArray, or } from 'drizzle-orm';

import { getCreditAmount, getDebtAmount, type PaymentKind } from '../../core/allocation';
import { getOutstandingAmount, UNPAID_STATUSES } from '../../core/invoices';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import { type DatabaseContext, getToday } from '../context';
import { getInvoiceDocument } from '../documents/invoiceDocument';
import { getInvoice } from '../invoices/getInvoice';
import { type Invoice, invoices, type Payment, type Student } from '../schema';
import { getStudent } from '../students/getStudent';
import { getLastPaymentMethod } from './listPayments';
import { getPayment } from './savePayment';

export interface PaymentRequest {
  paymentId?: string;
  studentId?: string;
  invoiceId?: string;
  kind?: PaymentKind;
}

export interface PaymentFormData {
  /** Null until a student is chosen. */
  student: Student | null;
  values: Pick<Payment, 'kind' | 'invoiceId' | 'date' | 'method' | 'note'> & {
    id?: string;
    studentId?: string;
    amount?: Money;
  };
  /** The unpaid invoices and drafts that the payment can be recorded on, and the one that it is on. */
  invoices: Invoice[];
}

function listPayableInvoices(
  { db }: DatabaseContext,
  studentId: string,
  invoiceId: string | null,
): Invoice[] {
  const isPayable = and(
    inArray(invoices.status, ['draft', ...UNPAID_STATUSES]),
    gt(invoices.totalAmount, ZERO_AMOUNT),
  );
  return db
    .select()
    .from(invoices)
    .where(
      and(
        eq(invoices.studentId, studentId),
        or(isPayable, invoiceId === null ? undefined : eq(invoices.id, invoiceId)),
      ),
    )
    .orderBy(invoices.sequence)
    .all();
}

/** Returns the invoice that is the whole debt or, if nothing is owed, the only draft. */
function findDefaultInvoice({ balance }: Student, payableInvoices: Invoice[]): Invoice | undefined {
  const debt = getDebtAmount(balance);
  if (debt > 0) return payableInvoices.find((invoice) => getOutstandingAmount(invoice) === debt);
  return payableInvoices.length === 1 ? payableInvoices[0] : undefined;
}

/** Returns what is due on `invoiceId`, counting a draft as issued, or else the student's whole debt. */
export function getAmountDue(context: DatabaseContext, student: Student, invoiceId: string | null): Money {
  return invoiceId === null
    ? getDebtAmount(student.balance)
    : getInvoiceDocument(context, invoiceId).dueAmount;
}

/** Returns a saved payment, or a new one that is prefilled so that it can be saved as it is. */
export function getPaymentForm(context: DatabaseContext, request: PaymentRequest): PaymentFormData {
  if (request.paymentId !== undefined) {
    const payment = getPayment(context, request.paymentId);
    const student = getStudent(context, payment.studentId);
    return {
      student,
      values: payment,
      invoices: listPayableInvoices(context, student.id, payment.invoiceId),
    };
  }

  const { kind = 'payment', invoiceId: requestedId = null } = request;
  const defaults = {
    kind,
    invoiceId: null,
    date: getToday(context),
    method: getLastPaymentMethod(context),
    note: '',
  };
  const studentId = requestedId === null ? request.studentId : getInvoice(context, requestedId).studentId;
  if (studentId === undefined) return { student: null, values: defaults, invoices: [] };

  const student = getStudent(context, studentId);
  const payableInvoices = kind === 'refund' ? [] : listPayableInvoices(context, studentId, requestedId);
  const invoiceId =
    kind === 'refund' ? null : (requestedId ?? findDefaultInvoice(student, payableInvoices)?.id ?? null);
  const amount =
    kind === 'refund' ? getCreditAmount(student.balance) : getAmountDue(context, student, invoiceId);
  return {
    student,
    values: { ...defaults, studentId, invoiceId, amount: amount > 0 ? amount : undefined },
    invoices: payableInvoices,
  };
}
