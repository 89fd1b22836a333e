import { count, desc, type SQL, sql } from 'drizzle-orm';

import type { DateRange, Weekday } from '../../core/dates';
import { type CategoryTotal, mergeCategoryTotals } from '../../core/expenseCategories';
import type { Money } from '../../core/money';
import { type BucketUnit, shiftRange, splitRange } from '../../core/periods';
import { type CashFlow, getBucketUnit, getCashFlow, getCashFlowChange } from '../../core/statistics';
import type { DatabaseContext } from '../context';
import { isInDateRange } from '../rangeConditions';
import { expenses, payments } from '../schema';

export interface CashFlowStatistics {
  total: CashFlow;
  previousRange: DateRange;
  /** `total` less the total of `previousRange`. */
  change: CashFlow;
  bucketUnit: BucketUnit;
  buckets: (DateRange & CashFlow)[];
}

/** What a row of `payments` adds to income: negative for a refund. */
export const signedPaymentAmount: SQL<Money> = sql`case ${payments.kind} when 'refund' then -${payments.amount} else ${payments.amount} end`;

export function getCashFlowStatistics(
  { db }: DatabaseContext,
  range: DateRange,
  firstWeekday: Weekday,
): CashFlowStatistics {
  const previousRange = shiftRange(range, -1);
  const bothRanges = { startDate: previousRange.startDate, endDate: range.endDate };
  const dailyIncome = db
    .select({ date: payments.date, amount: sql<Money>`sum(${signedPaymentAmount})` })
    .from(payments)
    .where(isInDateRange(payments.date, bothRanges))
    .groupBy(payments.date)
    .all();
  const dailyExpenses = db
    .select({ date: expenses.date, amount: sql<Money>`sum(${expenses.amount})` })
    .from(expenses)
    .where(isInDateRange(expenses.date, bothRanges))
    .groupBy(expenses.date)
    .all();

  const total = getCashFlow(dailyIncome, dailyExpenses, range);
  const bucketUnit = getBucketUnit(range);
  return {
    total,
    previousRange,
    change: getCashFlowChange(total, getCashFlow(dailyIncome, dailyExpenses, previousRange)),
    bucketUnit,
    buckets: splitRange(range, bucketUnit, firstWeekday).map((bucket) => ({
      ...bucket,
      ...getCashFlow(dailyIncome, dailyExpenses, bucket),
    })),
  };
}

/** Largest first. A category is named by its most frequent spelling. */
export function listCategoryTotals({ db }: DatabaseContext, range: DateRange): CategoryTotal[] {
  return mergeCategoryTotals(
    db
      .select({ category: expenses.category, amount: sql<Money>`sum(${expenses.amount})` })
      .from(expenses)
      .where(isInDateRange(expenses.date, range))
      .groupBy(expenses.category)
      .orderBy(desc(count()), expenses.category)
      .all(),
  );
}
