import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { AppError } from '../../core/errors';
import { findRateOnDate } from '../../core/lessonBilling';
import { type Money, subtractAmount, ZERO_AMOUNT } from '../../core/money';
import { getClass } from '../classes/getClass';
import { type DatabaseContext, getToday } from '../context';
import { countRows } from '../rowCounts';
import { attendances, type Invoice, type InvoiceLine, type Student, studentRates } from '../schema';
import { simulateCommand } from '../simulateCommand';
import { getStudent } from '../students/getStudent';
import { correctInvoice } from './correctInvoice';
import { findOpenDraft } from './drafts';
import { getInvoice, listInvoiceLines } from './getInvoice';
import { type invoiceSchema, saveInvoice } from './saveInvoice';

export type InvoiceInput = z.input<typeof invoiceSchema>;

export interface EditedInvoice {
  invoice: Invoice;
  lines: InvoiceLine[];
  student: Student;
}

export interface LessonCoverage {
  /** Charged lessons that the newly added packages can pay for. */
  lessonCount: number;
  /** The part of their charges that is on this invoice. */
  amount: Money;
}

/** Without `invoiceId`, returns the open draft of `studentId`, or null if a new invoice has to be created. */
export function getEditedInvoice(
  context: DatabaseContext,
  { invoiceId, studentId }: { invoiceId?: string; studentId?: string },
): EditedInvoice | null {
  const invoice = invoiceId ? getInvoice(context, invoiceId) : studentId && findOpenDraft(context, studentId);
  if (!invoice) return null;
  return {
    invoice,
    lines: listInvoiceLines(context, invoice.id),
    student: getStudent(context, invoice.studentId),
  };
}

/** Saves a draft, or corrects an issued invoice. Returns the resulting id, or null if the invoice was only voided. */
export function saveOrCorrectInvoice(context: DatabaseContext, input: InvoiceInput): string | null {
  const { id } = input;
  if (!id && input.lines.length === 0) throw new AppError('invoiceEmpty');
  if (!id || getInvoice(context, id).status === 'draft') return saveInvoice(context, input);
  return correctInvoice(context, { ...input, id });
}

function simulateSave(
  context: DatabaseContext,
  input: InvoiceInput,
): { chargeCount: number; totalAmount: Money } {
  return simulateCommand(context, (transaction) => {
    const { totalAmount } = getInvoice(transaction, saveOrCorrectInvoice(transaction, input) ?? '');
    const isCharged = and(
      eq(attendances.studentId, input.studentId),
      eq(attendances.billingSource, 'invoice_line'),
    );
    return { chargeCount: countRows(transaction, attendances, isCharged), totalAmount };
  });
}

/** Returns what `coversChargedLessons` would change when `input.lines` are saved. Changes nothing. */
export function previewLessonCoverage(
  context: DatabaseContext,
  input: Pick<InvoiceInput, 'id' | 'studentId' | 'lines'>,
): LessonCoverage {
  if (
    input.studentId === '' ||
    !input.lines.some(({ kind }) => kind === 'package' || kind === 'prepaid_session')
  )
    return { lessonCount: 0, amount: ZERO_AMOUNT };
  const declined = simulateSave(context, { ...input, discountAmount: null, coversChargedLessons: false });
  const accepted = simulateSave(context, { ...input, discountAmount: null, coversChargedLessons: true });
  return {
    lessonCount: declined.chargeCount - accepted.chargeCount,
    amount: subtractAmount(declined.totalAmount, accepted.totalAmount),
  };
}

/** Returns the name of the class and what one session of it costs the student today. */
export function getSingleSessionDefaults(
  context: DatabaseContext,
  classId: string,
  studentId: string,
): { description: string; unitPrice: Money } {
  const { name, pricePerSession } = getClass(context, classId);
  const rates = context.db
    .select()
    .from(studentRates)
    .where(and(eq(studentRates.studentId, studentId), eq(studentRates.classId, classId)))
    .all();
  return {
    description: name,
    unitPrice: findRateOnDate(rates, getToday(context))?.sessionPrice ?? pricePerSession,
  };
}
