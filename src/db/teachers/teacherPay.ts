import { and, count, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { getEarlierDate, getMonthRange, type LocalMonth } from '../../core/dates';
import { AppError } from '../../core/errors';
import type { Money } from '../../core/money';
import { calculateTeacherPay, type Workload } from '../../core/teacherPay';
import { idSchema, monthSchema, nameSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, getToday, runCommand } from '../context';
import { getExpense } from '../expenses/getExpense';
import { saveExpense } from '../expenses/saveExpense';
import { getProfile } from '../profile/profile';
import { expenses, sessions, type Teacher, teacherPayouts } from '../schema';
import { startsWithin } from '../sessions/sessionExpressions';
import { getTeacher } from './getTeacher';
import { isTaughtBy } from './taughtSessions';

export interface TeacherMonth extends Workload {
  month: LocalMonth;
  /** At the teacher's current rate; null without one. */
  pay: Money | null;
  /** The expense that the month's pay was recorded as. */
  payout: { expenseId: string; amount: Money } | null;
}

const payoutSchema = z.object({ teacherId: idSchema, month: monthSchema, category: nameSchema });

/** Returns the months from `firstMonth` to `lastMonth` in which the teacher taught, latest first. */
export function listTeacherMonths(
  context: DatabaseContext,
  teacher: Teacher,
  firstMonth: LocalMonth,
  lastMonth: LocalMonth,
): TeacherMonth[] {
  const { db } = context;
  const { currency } = getProfile(context);
  const payoutRows = db
    .select({ month: teacherPayouts.month, expenseId: expenses.id, amount: expenses.amount })
    .from(teacherPayouts)
    .innerJoin(expenses, eq(expenses.id, teacherPayouts.expenseId))
    .where(eq(teacherPayouts.teacherId, teacher.id))
    .all();
  const payouts = new Map(payoutRows.map(({ month, ...payout }) => [month, payout]));
  const month = sql<LocalMonth>`substr(${sessions.startsAt}, 1, 7)`;
  const range = { startDate: getMonthRange(firstMonth).startDate, endDate: getMonthRange(lastMonth).endDate };
  return db
    .select({ month, sessionCount: count(), minuteCount: sql<number>`sum(${sessions.durationMinutes})` })
    .from(sessions)
    .where(and(isTaughtBy(teacher.id), startsWithin(range)))
    .groupBy(month)
    .orderBy(desc(month))
    .all()
    .map((row) => ({
      ...row,
      pay: calculateTeacherPay(teacher, row, currency),
      payout: payouts.get(row.month) ?? null,
    }));
}

/**
 * Records the month's pay as an expense dated the month's last day, or today if that is earlier.
 * A month has one expense: repeating the command only updates its amount. Returns the expense's id.
 */
export function recordTeacherPay(context: DatabaseContext, input: z.input<typeof payoutSchema>): string {
  const { teacherId, month, category } = parseInput(payoutSchema, input);
  return runCommand(context, (transaction) => {
    const teacher = getTeacher(transaction, teacherId);
    const [teacherMonth] = listTeacherMonths(transaction, teacher, month, month);
    if (!teacherMonth?.pay) throw new AppError('teacherPayIsZero');
    const { pay: amount, payout } = teacherMonth;
    if (payout) return saveExpense(transaction, { ...getExpense(transaction, payout.expenseId), amount });

    const date = getEarlierDate(getMonthRange(month).endDate, getToday(transaction));
    const expenseId = saveExpense(transaction, { amount, date, category, note: teacher.name });
    transaction.db
      .insert(teacherPayouts)
      .values({ id: transaction.createId(), teacherId, month, expenseId })
      .run();
    return expenseId;
  });
}
