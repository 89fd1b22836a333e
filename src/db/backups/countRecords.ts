import { eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { listReferencedImageNames } from '../images';
import { countRows } from '../rowCounts';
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
  return {
    studentCount: countRows(context, students, eq(students.isDeleted, false)),
    classCount: countRows(context, classes),
    sessionCount: countRows(context, sessions),
    invoiceCount: countRows(context, invoices),
    paymentCount: countRows(context, payments),
    imageCount: listReferencedImageNames(context).length,
  };
}
