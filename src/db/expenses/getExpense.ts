import { eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { expenses } from '../schema';

export type Expense = typeof expenses.$inferSelect;

export function getExpense({ db }: DatabaseContext, expenseId: string): Expense {
  return requireRecord(db.select().from(expenses).where(eq(expenses.id, expenseId)).get());
}
