import { and, eq } from 'drizzle-orm';

import { getAbsenceStateAtMakeup, isBillableMark, type Mark } from '../../core/attendance';
import { requireRecord } from '../../core/errors';
import { getMissedSessionIds, removeAbsence } from '../absences/absenceLinks';
import type { Transaction } from '../context';
import { replaceInvoice } from '../invoices/correctInvoice';
import { removeDraftLines } from '../invoices/drafts';
import { getInvoice, listInvoiceLines } from '../invoices/getInvoice';
import { refreshPackageUsage } from '../packages/packageUsage';
import { absences, type Attendance, attendances, invoiceLines } from '../schema';
import { billMarks, WAIVED_BILLING } from './billMark';

interface MarkChange {
  sessionId: string;
  studentId: string;
  /** Null clears the mark. */
  mark: Mark | null;
}

/** Removes a charge from its draft, or replaces its issued invoice. Returns the replacement's id, if any. */
function removeCharge(transaction: Transaction, lineId: string): string | null {
  const line = requireRecord(
    transaction.db.select().from(invoiceLines).where(eq(invoiceLines.id, lineId)).get(),
  );
  const invoice = getInvoice(transaction, line.invoiceId);
  if (invoice.status === 'draft') {
    removeDraftLines(transaction, invoice.id, [lineId]);
    return null;
  }

  const lines = listInvoiceLines(transaction, invoice.id).filter(({ id }) => id !== lineId);
  if (lines.length > 0) {
    const values = { number: invoice.number ?? '', name: invoice.billedStudentName, amount: line.unitPrice };
    transaction.consequences.push({ code: 'invoiceReplaced', values });
  }
  const { discountAmount, notes, issueDate, dueDate } = invoice;
  return replaceInvoice(transaction, invoice, {
    lines,
    discountAmount,
    notes,
    issueDate,
    dueDate,
    coversChargedLessons: false,
  });
}

function deleteMark(transaction: Transaction, attendance: Attendance): string | null {
  if (attendance.mark === 'absent_excused') removeAbsence(transaction, attendance.id);
  transaction.db.delete(attendances).where(eq(attendances.id, attendance.id)).run();
  if (attendance.studentPackageId !== null) refreshPackageUsage(transaction, attendance.studentPackageId);
  return attendance.invoiceLineId === null ? null : removeCharge(transaction, attendance.invoiceLineId);
}

function insertMark(
  transaction: Transaction,
  values: Pick<Attendance, 'sessionId' | 'studentId' | 'mark' | 'missedSessionId'>,
): void {
  const { db, createId } = transaction;
  const attendance = { ...values, id: createId() };
  if (isBillableMark(values.mark)) {
    db.insert(attendances)
      .values({ ...attendance, ...WAIVED_BILLING })
      .run();
    billMarks(transaction, [attendance]);
  } else {
    db.insert(attendances).values(attendance).run();
    db.insert(absences)
      .values({ id: createId(), attendanceId: attendance.id, studentId: values.studentId, state: 'open' })
      .run();
  }
}

/** Sets one mark with its billing and absence. Returns the id of a replacement invoice, if one was issued. */
export function changeMark(
  transaction: Transaction,
  { sessionId, studentId, mark }: MarkChange,
): string | null {
  const { db } = transaction;
  const previous = db
    .select()
    .from(attendances)
    .where(and(eq(attendances.sessionId, sessionId), eq(attendances.studentId, studentId)))
    .get();
  if ((previous?.mark ?? null) === mark) return null;

  db.update(absences)
    .set({ state: getAbsenceStateAtMakeup(mark) })
    .where(and(eq(absences.makeupSessionId, sessionId), eq(absences.studentId, studentId)))
    .run();

  if (previous && mark !== null && isBillableMark(previous.mark) && isBillableMark(mark)) {
    db.update(attendances).set({ mark }).where(eq(attendances.id, previous.id)).run();
    return null;
  }

  const replacementInvoiceId = previous ? deleteMark(transaction, previous) : null;
  if (mark !== null) {
    const missedSessionId =
      previous?.missedSessionId ?? getMissedSessionIds(transaction, sessionId).get(studentId) ?? null;
    insertMark(transaction, { sessionId, studentId, mark, missedSessionId });
  }
  return replacementInvoiceId;
}
