import type { Mark } from './attendance';
import { type DateRange, DAYS_PER_WEEK, type LocalDate } from './dates';
import { type Money, subtractAmount, sumAmounts } from './money';
import { type BucketUnit, countDays, countMonths } from './periods';

export interface CashFlow {
  income: Money;
  expenses: Money;
  net: Money;
}

interface DailyAmount {
  date: LocalDate;
  amount: Money;
}

export type MarkCounts = Record<Mark, number>;

const MAX_WEEKLY_DAY_COUNT = 42;
const MAX_BUCKET_COUNT = 12;

export function filterByRange<Row extends { date: LocalDate }>(
  rows: readonly Row[],
  { startDate, endDate }: DateRange,
): Row[] {
  return rows.filter(({ date }) => date >= startDate && date <= endDate);
}

export function getCashFlow(
  dailyIncome: readonly DailyAmount[],
  dailyExpenses: readonly DailyAmount[],
  range: DateRange,
): CashFlow {
  const income = sumAmounts(filterByRange(dailyIncome, range).map(({ amount }) => amount));
  const expenses = sumAmounts(filterByRange(dailyExpenses, range).map(({ amount }) => amount));
  return { income, expenses, net: subtractAmount(income, expenses) };
}

export function getCashFlowChange(current: CashFlow, previous: CashFlow): CashFlow {
  return {
    income: subtractAmount(current.income, previous.income),
    expenses: subtractAmount(current.expenses, previous.expenses),
    net: subtractAmount(current.net, previous.net),
  };
}

/** Returns the shortest unit that splits `range` into few enough bars for a phone's width. */
export function getBucketUnit(range: DateRange): BucketUnit {
  if (countDays(range) <= MAX_WEEKLY_DAY_COUNT) return 'week';
  const monthCount = countMonths(range);
  if (monthCount <= MAX_BUCKET_COUNT) return 'month';
  return monthCount <= MAX_BUCKET_COUNT * 3 ? 'quarter' : 'year';
}

/** A range shorter than a week counts as one week, so that a single busy day is not extrapolated. */
export function getWeeklyAverage(sessionCount: number, range: DateRange): number {
  return sessionCount / Math.max(1, countDays(range) / DAYS_PER_WEEK);
}

export function countAttendedMarks({ present, late }: MarkCounts): number {
  return present + late;
}

/** Returns a fraction from 0 to 1, or null if there are no marks. */
export function getAttendanceRate(markCounts: MarkCounts): number | null {
  const attendedCount = countAttendedMarks(markCounts);
  const markCount = attendedCount + markCounts.absent_excused + markCounts.absent_unexcused;
  return markCount === 0 ? null : attendedCount / markCount;
}
