import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT, ZERO_AMOUNT } from '../../core/money';
import { PAY_RATE_UNITS } from '../../core/teacherPay';
import {
  checkAmount,
  checkEnum,
  checkRange,
  flagColumn,
  idColumn,
  moneyColumn,
  optionalTextColumn,
} from './columns';

export const families = sqliteTable('families', {
  id: idColumn(),
  name: text().notNull(),
});

export const students = sqliteTable(
  'students',
  {
    id: idColumn(),
    name: text().notNull(),
    guardianName: optionalTextColumn(),
    phone: optionalTextColumn(),
    email: optionalTextColumn(),
    notes: optionalTextColumn(),
    /** Derived by buildStudentSearchText. */
    searchText: text().notNull(),
    familyId: text().references(() => families.id, { onDelete: 'set null' }),
    openingBalance: moneyColumn().notNull().default(ZERO_AMOUNT),
    /** Derived by settleAccount. */
    balance: moneyColumn().notNull().default(ZERO_AMOUNT),
    isArchived: flagColumn(),
    /** The row stays, without contacts, so that issued invoices and statistics do too. */
    isDeleted: flagColumn(),
    isPackageAlertDismissed: flagColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('students_family').on(table.familyId),
    check('students_name', sql`${table.name} <> ''`),
    checkRange('students_opening_balance', table.openingBalance, -MAX_AMOUNT, MAX_AMOUNT),
  ],
);

export const teachers = sqliteTable(
  'teachers',
  {
    id: idColumn(),
    name: text().notNull(),
    phone: optionalTextColumn(),
    email: optionalTextColumn(),
    notes: optionalTextColumn(),
    payRate: moneyColumn(),
    payRateUnit: text({ enum: PAY_RATE_UNITS }).notNull().default('hour'),
    isArchived: flagColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    check('teachers_name', sql`${table.name} <> ''`),
    checkAmount('teachers_pay_rate', table.payRate),
    checkEnum('teachers_pay_rate_unit', table.payRateUnit),
  ],
);

export type Student = typeof students.$inferSelect;
export type Teacher = typeof teachers.$inferSelect;
