import { count, eq, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { listReferencedImageNames } from '../images';
import { classes, invoices, payments, sessions, students } from '../schema';

/** The figures by which a user recognises a backup. */
export interface RecordCounts {
  studentCount: number;
  classCount: number;
  sessionCount: number;
  invoiceCount: number;
  paymentCount: number;
  imageCount: number;
}

export function countRecords(context: DatabaseContext): RecordCounts {
  const countRows = (table: SQLiteTable, filter?: SQL): number =>
    requireRecord(context.db.select({ rowCount: count() }).from(table).where(filter).get()).rowCount;
  return {
    studentCount: countRows(students, eq(students.isDeleted, false)),
    classCount: countRows(classes),
    sessionCount: countRows(sessions),
    invoiceCount: countRows(invoices),
    paymentCount: countRows(payments),
    imageCount: listReferencedImageNames(context).length,
  };
}
