import { and, count, eq, ne, type SQL } from 'drizzle-orm';

import type { Mark } from '../../core/attendance';
import type { DateRange, LocalDateTime } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import type { Expense } from '../expenses/getExpense';
import { INVOICE_NUMBER_ORDER } from '../invoices/numberOrder';
import { isInDateRange } from '../rangeConditions';
import { countRows } from '../rowCounts';
import {
  attendances,
  classes,
  expenses,
  families,
  type Invoice,
  invoices,
  type Payment,
  payments,
  sessions,
  type Student,
  students,
  teachers,
} from '../schema';
import { sessionName, startsWithin } from '../sessions/sessionExpressions';
import { signedPaymentAmount } from '../statistics/cashFlow';
import { isVisibleStudent } from '../students/getStudent';

export const DATED_EXPORT_KINDS = ['payments', 'invoices', 'expenses', 'attendance'] as const;
export type ExportKind = (typeof DATED_EXPORT_KINDS)[number] | 'students';

interface PaymentExportRow extends Pick<Payment, 'date' | 'kind' | 'method' | 'amount' | 'note'> {
  studentName: string;
  invoiceNumber: string | null;
}

interface AttendanceExportRow {
  startsAt: LocalDateTime;
  durationMinutes: number;
  name: string;
  isMakeup: boolean;
  teacherName: string | null;
  studentName: string;
  mark: Mark;
}

/** A draft may have an issue date, but has not been billed. */
function isExportedInvoice(range: DateRange): SQL | undefined {
  return and(isInDateRange(invoices.issueDate, range), ne(invoices.status, 'draft'));
}

/** A refund has a negative amount, so that the rows add up to the period's income. */
export function listPaymentExportRows({ db }: DatabaseContext, range: DateRange): PaymentExportRow[] {
  const { date, kind, method, note } = payments;
  return db
    .select({
      date,
      kind,
      method,
      note,
      amount: signedPaymentAmount,
      studentName: students.name,
      invoiceNumber: invoices.number,
    })
    .from(payments)
    .innerJoin(students, eq(students.id, payments.studentId))
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(isInDateRange(date, range))
    .orderBy(date, payments.sequence)
    .all();
}

export function listInvoiceExportRows({ db }: DatabaseContext, range: DateRange): Invoice[] {
  return db
    .select()
    .from(invoices)
    .where(isExportedInvoice(range))
    .orderBy(invoices.issueDate, ...INVOICE_NUMBER_ORDER)
    .all();
}

export function listExpenseExportRows({ db }: DatabaseContext, range: DateRange): Expense[] {
  return db
    .select()
    .from(expenses)
    .where(isInDateRange(expenses.date, range))
    .orderBy(expenses.date, expenses.createdAt)
    .all();
}

export function listAttendanceExportRows({ db }: DatabaseContext, range: DateRange): AttendanceExportRow[] {
  const { startsAt, durationMinutes, isMakeup } = sessions;
  return db
    .select({
      startsAt,
      durationMinutes,
      isMakeup,
      name: sessionName,
      teacherName: teachers.name,
      studentName: students.name,
      mark: attendances.mark,
    })
    .from(sessions)
    .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
    .innerJoin(students, eq(students.id, attendances.studentId))
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .leftJoin(teachers, eq(teachers.id, sessions.teacherId))
    .where(startsWithin(range))
    .orderBy(startsAt, sessions.id, students.name)
    .all();
}

/** Unsorted, and including archived students. */
export function listStudentExportRows({ db }: DatabaseContext): (Student & { familyName: string | null })[] {
  return db
    .select({ student: students, familyName: families.name })
    .from(students)
    .leftJoin(families, eq(families.id, students.familyId))
    .where(isVisibleStudent)
    .all()
    .map(({ student, familyName }) => ({ ...student, familyName }));
}

function countMarks({ db }: DatabaseContext, range: DateRange): number {
  const query = db
    .select({ markCount: count() })
    .from(sessions)
    .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
    .where(startsWithin(range));
  return requireRecord(query.get()).markCount;
}

export function countExportRows(context: DatabaseContext, range: DateRange): Record<ExportKind, number> {
  return {
    payments: countRows(context, payments, isInDateRange(payments.date, range)),
    invoices: countRows(context, invoices, isExportedInvoice(range)),
    expenses: countRows(context, expenses, isInDateRange(expenses.date, range)),
    attendance: countMarks(context, range),
    students: countRows(context, students, isVisibleStudent),
  };
}
