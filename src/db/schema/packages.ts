import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_PACKAGE_SESSION_COUNT } from '../../constants/limits';
import { PACKAGE_KINDS } from '../../core/packages';
import { classes } from './classes';
import {
  checkAmount,
  checkEnum,
  checkRange,
  flagColumn,
  idColumn,
  moneyColumn,
  optionalTextColumn,
} from './columns';
import { invoiceLines } from './invoices';
import { packageTemplates } from './packageTemplates';
import { students } from './people';

export const studentPackages = sqliteTable(
  'student_packages',
  {
    id: idColumn(),
    studentId: text()
      .notNull()
      .references(() => students.id),
    /** Creation order within the student. */
    sequence: integer().notNull(),
    kind: text({ enum: PACKAGE_KINDS }).notNull(),
    /** Empty for an opening package. */
    name: optionalTextColumn(),
    templateId: text().references(() => packageTemplates.id),
    invoiceLineId: text().references(() => invoiceLines.id),
    sessionCount: integer().notNull(),
    /** Derived by refreshPackageUsage. */
    usedSessionCount: integer().notNull().default(0),
    price: moneyColumn().notNull(),
    purchaseDate: text().notNull(),
    expiryDate: text(),
    /** If set, it covers only the classes in studentPackageClasses. */
    isClassLimited: flagColumn(),
  },
  (table) => [
    index('student_packages_student').on(table.studentId, table.sequence),
    index('student_packages_unused')
      .on(table.studentId)
      .where(sql`${table.usedSessionCount} < ${table.sessionCount}`),
    index('student_packages_invoice_line').on(table.invoiceLineId),
    checkEnum('student_packages_kind', table.kind),
    checkRange('student_packages_session_count', table.sessionCount, 1, MAX_PACKAGE_SESSION_COUNT),
    check('student_packages_usage', sql`${table.usedSessionCount} between 0 and ${table.sessionCount}`),
    check('student_packages_origin', sql`(${table.kind} = 'opening') = (${table.invoiceLineId} is null)`),
    checkAmount('student_packages_price', table.price),
  ],
);

export const studentPackageClasses = sqliteTable(
  'student_package_classes',
  {
    studentPackageId: text()
      .notNull()
      .references(() => studentPackages.id, { onDelete: 'cascade' }),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.studentPackageId, table.classId] })],
);

export type StudentPackage = typeof studentPackages.$inferSelect;
