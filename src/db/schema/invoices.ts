import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '../../core/allocation';
import { INVOICE_STATUSES, LINE_KINDS } from '../../core/invoices';
import { MAX_AMOUNT, ZERO_AMOUNT } from '../../core/money';
import { classes } from './classes';
import {
  checkAmount,
  checkEnum,
  checkRange,
  createSparseIndex,
  idColumn,
  moneyColumn,
  optionalTextColumn,
} from './columns';
import { packageTemplates } from './packageTemplates';
import { students } from './people';

export const invoices = sqliteTable(
  'invoices',
  {
    id: idColumn(),
    number: text(),
    studentId: text()
      .notNull()
      .references(() => students.id),
    /** Creation order within the student. */
    sequence: integer().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull().default('draft'),
    /** Null on a draft unless the user set it; likewise dueDate. */
    issueDate: text(),
    dueDate: text(),
    discountAmount: moneyColumn().notNull().default(ZERO_AMOUNT),
    /** Derived by refreshDraftTotal. */
    totalAmount: moneyColumn().notNull().default(ZERO_AMOUNT),
    /** Derived by settleAccount. */
    paidAmount: moneyColumn().notNull().default(ZERO_AMOUNT),
    notes: optionalTextColumn(),
    /** The names at the time of issue; empty on a draft. */
    billedStudentName: optionalTextColumn(),
    billedGuardianName: optionalTextColumn(),
    replacedInvoiceId: text().references((): AnySQLiteColumn => invoices.id),
    /** The month that month-end billing prepared this invoice for. */
    billingMonth: text(),
  },
  (table) => [
    uniqueIndex('invoices_number').on(table.number),
    index('invoices_student').on(table.studentId, table.sequence),
    // The trailing columns let a search reject an invoice without reading its row.
    index('invoices_issue_date').on(table.issueDate, table.number, table.studentId, table.status),
    index('invoices_status_issue_date').on(table.status, table.issueDate, table.number),
    index('invoices_billing_month').on(table.billingMonth, table.status),
    createSparseIndex('invoices_replaced', table.replacedInvoiceId),
    checkEnum('invoices_status', table.status),
    check('invoices_dates', sql`${table.dueDate} >= ${table.issueDate}`),
    check(
      'invoices_issued',
      sql`${table.status} = 'draft' or (${table.number} is not null and ${table.issueDate} is not null and ${table.dueDate} is not null)`,
    ),
    check('invoices_paid', sql`${table.paidAmount} between 0 and ${table.totalAmount}`),
    checkAmount('invoices_discount', table.discountAmount),
    checkAmount('invoices_total', table.totalAmount),
  ],
);

export const invoiceLines = sqliteTable(
  'invoice_lines',
  {
    id: idColumn(),
    invoiceId: text()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    /** See mergeLines. */
    refId: text(),
    description: text().notNull(),
    quantity: integer().notNull(),
    unitPrice: moneyColumn().notNull(),
    /** Sessions credited by one unit; null unless the line sells packages. */
    sessionCount: integer(),
    templateId: text().references(() => packageTemplates.id),
    classId: text().references(() => classes.id, { onDelete: 'set null' }),
    /** The lesson's date for a session charge; the first of the month for a monthly fee. */
    serviceDate: text(),
  },
  (table) => [
    index('invoice_lines_invoice').on(table.invoiceId, table.position),
    createSparseIndex('invoice_lines_class', table.classId),
    checkEnum('invoice_lines_kind', table.kind),
    checkRange('invoice_lines_quantity', table.quantity, 1, MAX_LINE_QUANTITY),
    checkAmount('invoice_lines_unit_price', table.unitPrice),
  ],
);

/** Records that a month's fee was billed. The row outlives its line, so that a waived fee is not billed again. */
export const monthlyFeeCharges = sqliteTable(
  'monthly_fee_charges',
  {
    id: idColumn(),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    studentId: text()
      .notNull()
      .references(() => students.id),
    month: text().notNull(),
    invoiceLineId: text().references(() => invoiceLines.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('monthly_fee_charges_month').on(table.studentId, table.classId, table.month),
    index('monthly_fee_charges_invoice_line').on(table.invoiceLineId),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    id: idColumn(),
    studentId: text()
      .notNull()
      .references(() => students.id),
    invoiceId: text().references(() => invoices.id),
    /** Creation order among all payments. */
    sequence: integer().notNull(),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    amount: moneyColumn().notNull(),
    date: text().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    note: optionalTextColumn(),
  },
  (table) => [
    index('payments_student').on(table.studentId, table.date),
    index('payments_invoice').on(table.invoiceId),
    index('payments_date').on(table.date, table.kind, table.amount),
    uniqueIndex('payments_sequence').on(table.sequence),
    checkEnum('payments_kind', table.kind),
    checkEnum('payments_method', table.method),
    checkRange('payments_amount', table.amount, 1, MAX_AMOUNT),
    check('payments_refund', sql`${table.kind} = 'payment' or ${table.invoiceId} is null`),
  ],
);

export type Invoice = typeof invoices.$inferSelect;
export type InvoiceLine = typeof invoiceLines.$inferSelect;
export type Payment = typeof payments.$inferSelect;
