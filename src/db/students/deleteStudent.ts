import { and, eq, inArray, or, sql } from 'drizzle-orm';

import { getDebtAmount } from '../../core/allocation';
import { getMonthPart } from '../../core/dates';
import { AppError, type ErrorCode } from '../../core/errors';
import { type Money, sumAmounts } from '../../core/money';
import { waiveAbsence } from '../absences/scheduleMakeup';
import { type DatabaseContext, getToday, runCommand, type Transaction } from '../context';
import { unlinkSibling } from '../families/linkSiblings';
import { listInvoiceLines } from '../invoices/getInvoice';
import { setVoidStatus } from '../invoices/voidInvoice';
import { listDueFees } from '../monthEnd/dueFees';
import { getRemainingSessionCount } from '../packages/packageUsage';
import {
  absences,
  enrollments,
  type Invoice,
  invoices,
  plans,
  sessions,
  sessionStudents,
  type Student,
  studentRates,
  students,
} from '../schema';
import { refreshSessionStatuses, rosterStudentIds } from '../sessions/roster';
import { isScheduledSession } from '../sessions/sessionExpressions';
import { getStudent } from './getStudent';

/** The codes with which deleteStudent refuses. Archiving is the alternative. */
export const DELETION_BLOCKERS: readonly ErrorCode[] = [
  'studentHasDebt',
  'studentHasCredit',
  'studentHasDraft',
];

function assertDeletable(transaction: Transaction, { name, balance }: Student, drafts: Invoice[]): void {
  if (balance < 0) throw new AppError('studentHasDebt', { values: { name, amount: getDebtAmount(balance) } });
  if (balance > 0) throw new AppError('studentHasCredit', { values: { name, amount: balance } });
  if (drafts.some(({ id }) => listInvoiceLines(transaction, id).length > 0))
    throw new AppError('studentHasDraft', { values: { name } });
}

function getUnbilledFeeAmount(context: DatabaseContext, studentId: string): Money {
  const fees = listDueFees(context, getMonthPart(getToday(context)));
  return sumAmounts(fees.filter((fee) => fee.studentId === studentId).map(({ amount }) => amount));
}

function discardEmptyDraft(transaction: Transaction, draft: Invoice): void {
  if (draft.number === null) transaction.db.delete(invoices).where(eq(invoices.id, draft.id)).run();
  else setVoidStatus(transaction, draft);
}

function waivePendingAbsences(transaction: Transaction, studentId: string): void {
  const pendingAbsences = transaction.db
    .select({ id: absences.id })
    .from(absences)
    .where(and(eq(absences.studentId, studentId), inArray(absences.state, ['open', 'scheduled'])))
    .all();
  for (const { id } of pendingAbsences) waiveAbsence(transaction, id);
}

/** Takes the student off every unmarked roster, and cancels a one-off session that is left without students. */
function removeFromRosters(transaction: Transaction, studentId: string): void {
  const { db } = transaction;
  db.delete(studentRates).where(eq(studentRates.studentId, studentId)).run();
  const classIds = db
    .delete(enrollments)
    .where(eq(enrollments.studentId, studentId))
    .returning()
    .all()
    .map(({ classId }) => classId);
  const oneOffIds = db
    .delete(sessionStudents)
    .where(eq(sessionStudents.studentId, studentId))
    .returning()
    .all()
    .map(({ sessionId }) => sessionId);

  db.update(sessions)
    .set({ status: 'cancelled' })
    .where(and(inArray(sessions.id, oneOffIds), sql`not exists ${rosterStudentIds}`))
    .run();
  refreshSessionStatuses(
    transaction,
    and(isScheduledSession, or(inArray(sessions.classId, classIds), inArray(sessions.id, oneOffIds))),
  );
}

/** Erases the student's contacts and notes and hides them. Their name, marks, invoices and payments stay. */
export function deleteStudent(context: DatabaseContext, studentId: string): void {
  runCommand(context, (transaction) => {
    const { db, consequences } = transaction;
    const student = getStudent(transaction, studentId);
    const drafts = db
      .select()
      .from(invoices)
      .where(and(eq(invoices.studentId, studentId), eq(invoices.status, 'draft')))
      .all();
    assertDeletable(transaction, student, drafts);

    consequences.push({ code: 'studentErased', values: { name: student.name } });
    const count = getRemainingSessionCount(transaction, studentId);
    if (count > 0) consequences.push({ code: 'studentSessionsForfeited', values: { count } });
    const amount = getUnbilledFeeAmount(transaction, studentId);
    if (amount > 0) consequences.push({ code: 'studentFeesDropped', values: { amount } });

    unlinkSibling(transaction, studentId);
    waivePendingAbsences(transaction, studentId);
    removeFromRosters(transaction, studentId);
    db.update(plans).set({ studentId: null }).where(eq(plans.studentId, studentId)).run();
    db.update(students)
      .set({ isDeleted: true, guardianName: '', phone: '', email: '', notes: '', searchText: '' })
      .where(eq(students.id, studentId))
      .run();
    for (const draft of drafts) discardEmptyDraft(transaction, draft);
  });
}
