import { eq } from 'drizzle-orm';
import { z } from 'zod';

import {
  amountSchema,
  dateSchema,
  nameSchema,
  optionalIdSchema,
  parseInput,
  textSchema,
} from '../../core/validation';
import { type DatabaseContext, getTimestamp, runCommand } from '../context';
import { expenses } from '../schema';
import { getExpense } from './getExpense';

export const expenseSchema = z.object({
  id: optionalIdSchema,
  amount: amountSchema,
  date: dateSchema,
  category: nameSchema,
  note: textSchema,
  receiptFileName: z.string().nullable().default(null),
});

/** Creates the expense if `input.id` is null. Returns the expense's id. */
export function saveExpense(context: DatabaseContext, input: z.input<typeof expenseSchema>): string {
  const { id, ...values } = parseInput(expenseSchema, input);

  return runCommand(context, (transaction) => {
    if (id !== null) {
      getExpense(transaction, id);
      transaction.db.update(expenses).set(values).where(eq(expenses.id, id)).run();
      return id;
    }
    const newId = transaction.createId();
    transaction.db
      .insert(expenses)
      .values({ ...values, id: newId, createdAt: getTimestamp(transaction) })
      .run();
    return newId;
  });
}

export function deleteExpense(context: DatabaseContext, expenseId: string): void {
  runCommand(context, (transaction) => {
    getExpense(transaction, expenseId);
    transaction.db.delete(expenses).where(eq(expenses.id, expenseId)).run();
  });
}
