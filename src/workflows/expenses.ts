import type { z } from 'zod';

import { deleteExpense, type expenseSchema, saveExpense } from '../db/expenses/saveExpense';
import type { WorkflowContext } from './context';
import { deleteUnreferencedImages } from './images';

/** Also deletes the file of a receipt that the save replaced or removed. */
export function saveExpenseWithReceipt(context: WorkflowContext, input: z.input<typeof expenseSchema>): void {
  saveExpense(context, input);
  deleteUnreferencedImages(context);
}

export function deleteExpenseWithReceipt(context: WorkflowContext, expenseId: string): void {
  deleteExpense(context, expenseId);
  deleteUnreferencedImages(context);
}
