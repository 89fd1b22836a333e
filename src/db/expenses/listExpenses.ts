import { count, desc, sql } from 'drizzle-orm';

import { getMonthRange, type LocalMonth } from '../../core/dates';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext } from '../context';
import { type Page, toPage } from '../page';
import { isInDateRange } from '../rangeConditions';
import { expenses } from '../schema';
import type { Expense } from './getExpense';

/** The total and count cover the whole month, not only the page. */
export interface MonthExpenses extends Page<Expense> {
  totalAmount: Money;
  expenseCount: number;
}

/** Newest first. */
export function listExpenses({ db }: DatabaseContext, month: LocalMonth, limit: number): MonthExpenses {
  const isInMonth = isInDateRange(expenses.date, getMonthRange(month));
  const rows = db
    .select()
    .from(expenses)
    .where(isInMonth)
    .orderBy(desc(expenses.date), desc(expenses.createdAt))
    .limit(limit + 1)
    .all();
  const summary = db
    .select({ totalAmount: sql<Money | null>`sum(${expenses.amount})`, expenseCount: count() })
    .from(expenses)
    .where(isInMonth)
    .get();
  return {
    ...toPage(rows, limit),
    totalAmount: summary?.totalAmount ?? ZERO_AMOUNT,
    expenseCount: summary?.expenseCount ?? 0,
  };
}
