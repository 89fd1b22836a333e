import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { checkAmount, idColumn, moneyColumn, optionalTextColumn } from './columns';
import { teachers } from './people';

export const expenses = sqliteTable(
  'expenses',
  {
    id: idColumn(),
    amount: moneyColumn().notNull(),
    date: text().notNull(),
    category: text().notNull(),
    note: optionalTextColumn(),
    receiptFileName: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('expenses_date').on(table.date, table.amount),
    checkAmount('expenses_amount', table.amount),
  ],
);

/** Records that a teacher's pay for a month became an expense. Deleting the expense allows it again. */
export const teacherPayouts = sqliteTable(
  'teacher_payouts',
  {
    id: idColumn(),
    teacherId: text()
      .notNull()
      .references(() => teachers.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    expenseId: text()
      .notNull()
      .references(() => expenses.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex('teacher_payouts_month').on(table.teacherId, table.month),
    uniqueIndex('teacher_payouts_expense').on(table.expenseId),
  ],
);
