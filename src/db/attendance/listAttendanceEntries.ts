import { eq } from 'drizzle-orm';

import type { AbsenceState, Mark } from '../../core/attendance';
import type { LocalDateTime } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { MarkBilling, SavedBilling } from '../../core/markEffect';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import { countUnusedSessions, listEligiblePackages } from '../../core/packages';
import { getMissedSessionIds } from '../absences/absenceLinks';
import type { DatabaseContext } from '../context';
import { getUnusedPackages } from '../packages/packageUsage';
import { absences, type Attendance, attendances, invoiceLines, invoices, sessions } from '../schema';
import { getRoster } from '../sessions/roster';
import { planBilling } from './billingPlan';

export interface AttendanceEntry extends MarkBilling {
  studentId: string;
  studentName: string;
  savedMark: Mark | null;
  /** Set if the saved mark is excused. */
  absence: { state: AbsenceState; makeupStartsAt: LocalDateTime | null } | null;
}

interface SavedMark {
  attendance: Attendance;
  linePrice: Money | null;
  invoiceNumber: string | null;
  absenceState: AbsenceState | null;
  makeupStartsAt: LocalDateTime | null;
}

function getSavedMarks({ db }: DatabaseContext, sessionId: string): Map<string, SavedMark> {
  const rows = db
    .select({
      attendance: attendances,
      linePrice: invoiceLines.unitPrice,
      invoiceNumber: invoices.number,
      absenceState: absences.state,
      makeupStartsAt: sessions.startsAt,
    })
    .from(attendances)
    .leftJoin(invoiceLines, eq(invoiceLines.id, attendances.invoiceLineId))
    .leftJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
    .leftJoin(absences, eq(absences.attendanceId, attendances.id))
    .leftJoin(sessions, eq(sessions.id, absences.makeupSessionId))
    .where(eq(attendances.sessionId, sessionId))
    .all();
  return new Map(rows.map((row) => [row.attendance.studentId, row]));
}

function toSavedBilling(
  { attendance, linePrice, invoiceNumber }: SavedMark,
  remainingSessionCount: number,
): SavedBilling | null {
  const source = attendance.billingSource;
  if (source === 'package') return { source, remainingSessionCount };
  if (source === 'invoice_line') return { source, price: linePrice ?? ZERO_AMOUNT, invoiceNumber };
  return source === null ? null : { source };
}

/** Returns the session's roster, unsorted, with what pays for each saved mark and what would pay for a new one. */
export function listAttendanceEntries(context: DatabaseContext, sessionId: string): AttendanceEntry[] {
  const roster = getRoster(context, sessionId);
  const savedMarks = getSavedMarks(context, sessionId);
  const missedSessionIds = getMissedSessionIds(context, sessionId);
  const packagesByStudentId = getUnusedPackages(
    context,
    roster.map(({ studentId }) => studentId),
  );
  const plans = planBilling(
    context,
    roster.map(({ studentId }) => ({
      sessionId,
      studentId,
      missedSessionId:
        savedMarks.get(studentId)?.attendance.missedSessionId ?? missedSessionIds.get(studentId) ?? null,
    })),
  );

  return roster.map(({ studentId, studentName, mark }, index) => {
    const { decision, classId, lessonDate } = requireRecord(plans[index]);
    const saved = savedMarks.get(studentId);
    const packages = listEligiblePackages(packagesByStudentId.get(studentId) ?? [], classId, lessonDate);
    return {
      studentId,
      studentName,
      savedMark: mark,
      plannedBilling: decision,
      savedBilling: saved ? toSavedBilling(saved, countUnusedSessions(packages)) : null,
      absence: saved?.absenceState
        ? { state: saved.absenceState, makeupStartsAt: saved.makeupStartsAt }
        : null,
    };
  });
}
