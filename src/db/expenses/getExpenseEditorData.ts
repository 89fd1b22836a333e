import { desc } from 'drizzle-orm';

import { removeDuplicateCategories } from '../../core/expenseCategories';
import type { DatabaseContext } from '../context';
import { expenses } from '../schema';
import { type Expense, getExpense } from './getExpense';

export interface ExpenseEditorData {
  /** Null while the editor creates an expense. */
  expense: Expense | null;
  /** Most recently used first. */
  recentCategories: string[];
}

const RECENT_EXPENSE_COUNT = 200;

export function getExpenseEditorData(context: DatabaseContext, expenseId: string | null): ExpenseEditorData {
  const recentExpenses = context.db
    .select({ category: expenses.category })
    .from(expenses)
    .orderBy(desc(expenses.date))
    .limit(RECENT_EXPENSE_COUNT)
    .all();
  return {
    expense: expenseId === null ? null : getExpense(context, expenseId),
    recentCategories: removeDuplicateCategories(recentExpenses.map(({ category }) => category)),
  };
}
