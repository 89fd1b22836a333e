import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { getCreditAmount, PAYMENT_KINDS, PAYMENT_METHODS } from '../../core/allocation';
import { AppError, requireRecord } from '../../core/errors';
import { sumAmounts, ZERO_AMOUNT } from '../../core/money';
import {
  dateSchema,
  idSchema,
  optionalIdSchema,
  parseInput,
  positiveAmountSchema,
  textSchema,
} from '../../core/validation';
import { settleAccount } from '../accounts/settleAccount';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { getInvoice } from '../invoices/getInvoice';
import { issueInvoice } from '../invoices/issueInvoice';
import { type Payment, payments } from '../schema';
import { selectNextSequence } from '../sequence';
import { getStudent } from '../students/getStudent';

export const paymentSchema = z.object({
  id: optionalIdSchema,
  studentId: idSchema,
  invoiceId: optionalIdSchema,
  kind: z.enum(PAYMENT_KINDS).default('payment'),
  amount: positiveAmountSchema,
  date: dateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: textSchema,
});

type PaymentValues = Omit<z.output<typeof paymentSchema>, 'id'>;

export function getPayment({ db }: DatabaseContext, paymentId: string): Payment {
  return requireRecord(db.select().from(payments).where(eq(payments.id, paymentId)).get());
}

/** A refund can grow only by the student's credit. */
function assertRefundable(
  transaction: Transaction,
  { studentId, amount }: PaymentValues,
  previousAmount = ZERO_AMOUNT,
): void {
  const limit = sumAmounts([getCreditAmount(getStudent(transaction, studentId).balance), previousAmount]);
  if (amount > limit)
    throw new AppError('refundExceedsCredit', { field: 'amount', values: { amount: limit } });
}

function createPayment(transaction: Transaction, values: PaymentValues): string {
  getStudent(transaction, values.studentId);
  const invoiceId = values.kind === 'refund' ? null : values.invoiceId;
  if (values.kind === 'refund') assertRefundable(transaction, values);
  if (invoiceId !== null) {
    if (getInvoice(transaction, invoiceId).studentId !== values.studentId)
      throw new AppError('recordNotFound');
    issueInvoice(transaction, invoiceId);
  }
  const id = transaction.createId();
  transaction.db
    .insert(payments)
    .values({ ...values, id, invoiceId, sequence: selectNextSequence(payments.sequence) })
    .run();
  settleAccount(transaction, values.studentId);
  return id;
}

/** The student, invoice and kind of a payment are fixed. */
function updatePayment(
  transaction: Transaction,
  id: string,
  { amount, date, method, note }: PaymentValues,
): string {
  const previous = getPayment(transaction, id);
  getStudent(transaction, previous.studentId);
  if (previous.kind === 'refund') assertRefundable(transaction, { ...previous, amount }, previous.amount);
  transaction.db.update(payments).set({ amount, date, method, note }).where(eq(payments.id, id)).run();
  settleAccount(transaction, previous.studentId);
  return id;
}

/** Records a payment or refund, or edits one if `input.id` is set. Paying a draft issues it. Returns the id. */
export function savePayment(context: DatabaseContext, input: z.input<typeof paymentSchema>): string {
  const { id, ...values } = parseInput(paymentSchema, input);
  return runCommand(context, (transaction) =>
    id === null ? createPayment(transaction, values) : updatePayment(transaction, id, values),
  );
}

export function deletePayment(context: DatabaseContext, paymentId: string): void {
  runCommand(context, (transaction) => {
    const { studentId } = getPayment(transaction, paymentId);
    getStudent(transaction, studentId);
    transaction.db.delete(payments).where(eq(payments.id, paymentId)).run();
    settleAccount(transaction, studentId);
  });
}
