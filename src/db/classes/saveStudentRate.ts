import { and, eq, gt, gte, inArray, max, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { addMonths, getMonthPart, type LocalMonth } from '../../core/dates';
import { AppError } from '../../core/errors';
import { RATE_MODES, requiresAmount, toRateAmounts } from '../../core/studentRates';
import { amountSchema, idSchema, monthSchema, parseInput, withCode } from '../../core/validation';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import {
  type Attendance,
  attendances,
  invoiceLines,
  invoices,
  monthlyFeeCharges,
  sessions,
  studentRates,
} from '../schema';
import { getStudent } from '../students/getStudent';
import { getClass } from './getClass';

export const studentRateSchema = z
  .object({
    classId: idSchema,
    studentId: idSchema,
    mode: z.enum(RATE_MODES),
    /** Per session for `own_price`, per month for `monthly_fee`, and otherwise ignored. */
    amount: amountSchema.nullable().default(null),
    startMonth: monthSchema,
  })
  .refine(({ mode, amount }) => !requiresAmount(mode) || amount !== null, withCode('required', 'amount'));

type RateValues = z.output<typeof studentRateSchema>;

function findLastMarkedMonth(
  { db }: Transaction,
  { classId, studentId, startMonth }: RateValues,
  sources: NonNullable<Attendance['billingSource']>[],
): LocalMonth | null {
  const startsAt = db
    .select({ startsAt: max(sessions.startsAt) })
    .from(attendances)
    // A mark at a make-up belongs to the month of the lesson that was missed.
    .innerJoin(
      sessions,
      eq(sessions.id, sql`coalesce(${attendances.missedSessionId}, ${attendances.sessionId})`),
    )
    .where(
      and(
        eq(attendances.studentId, studentId),
        inArray(attendances.billingSource, sources),
        eq(sessions.classId, classId),
        gte(sessions.startsAt, startMonth),
      ),
    )
    .get()?.startsAt;
  return startsAt ? getMonthPart(startsAt) : null;
}

/** A fee that was waived, removed from its invoice or voided does not count. */
function findLastFeeMonth(
  { db }: Transaction,
  { classId, studentId, startMonth }: RateValues,
): LocalMonth | null {
  const row = db
    .select({ month: max(monthlyFeeCharges.month) })
    .from(monthlyFeeCharges)
    .innerJoin(invoiceLines, eq(invoiceLines.id, monthlyFeeCharges.invoiceLineId))
    .innerJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
    .where(
      and(
        eq(monthlyFeeCharges.studentId, studentId),
        eq(monthlyFeeCharges.classId, classId),
        gte(monthlyFeeCharges.month, startMonth),
        ne(invoices.status, 'void'),
      ),
    )
    .get();
  return row?.month ?? null;
}

/** Throws if a month from `startMonth` was billed in the other mode. The error names the earliest valid date. */
function assertSingleBillingMode(transaction: Transaction, values: RateValues): void {
  const isMonthly = values.mode === 'monthly_fee';
  const months = isMonthly
    ? [findLastMarkedMonth(transaction, values, ['package', 'invoice_line'])]
    : [findLastMarkedMonth(transaction, values, ['monthly_fee']), findLastFeeMonth(transaction, values)];
  const lastMonth = months
    .filter((month) => month !== null)
    .sort()
    .pop();
  if (lastMonth === undefined) return;
  throw new AppError(isMonthly ? 'monthBilledPerSession' : 'monthBilledByFee', {
    field: 'startMonth',
    values: { date: `${addMonths(lastMonth, 1)}-01` },
  });
}

/** Sets a student's terms in a class from the first of `startMonth`, replacing later ones. Existing marks keep their billing. */
export function saveStudentRate(context: DatabaseContext, input: z.input<typeof studentRateSchema>): void {
  const values = parseInput(studentRateSchema, input);
  const { classId, studentId } = values;
  const startDate = `${values.startMonth}-01`;
  const amounts = toRateAmounts(values.mode, values.amount);
  runCommand(context, (transaction) => {
    const { db } = transaction;
    getClass(transaction, classId);
    getStudent(transaction, studentId);
    assertSingleBillingMode(transaction, values);
    db.delete(studentRates)
      .where(
        and(
          eq(studentRates.studentId, studentId),
          eq(studentRates.classId, classId),
          gt(studentRates.startDate, startDate),
        ),
      )
      .run();
    db.insert(studentRates)
      .values({ id: transaction.createId(), classId, studentId, startDate, ...amounts })
      .onConflictDoUpdate({
        target: [studentRates.studentId, studentRates.classId, studentRates.startDate],
        set: amounts,
      })
      .run();
  });
}
