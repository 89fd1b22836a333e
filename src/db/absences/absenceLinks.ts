import { eq, sql } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext, Transaction } from '../context';
import { hasRows } from '../rowCounts';
import { absences, attendances, sessions } from '../schema';
import { hasMarks } from '../sessions/getSession';
import { getRoster, refreshSessionStatuses } from '../sessions/roster';

/** Returns, by student id, the lesson that each student makes up for at `makeupSessionId`. */
export function getMissedSessionIds({ db }: DatabaseContext, makeupSessionId: string): Map<string, string> {
  const rows = db
    .select({
      studentId: absences.studentId,
      // An absence from an earlier make-up still refers to the lesson originally missed.
      missedSessionId: sql<string>`coalesce(${attendances.missedSessionId}, ${attendances.sessionId})`,
    })
    .from(absences)
    .innerJoin(attendances, eq(attendances.id, absences.attendanceId))
    .where(eq(absences.makeupSessionId, makeupSessionId))
    .all();
  return new Map(rows.map(({ studentId, missedSessionId }) => [studentId, missedSessionId]));
}

export function cancelMakeupIfEmpty(transaction: Transaction, makeupSessionId: string): void {
  const hasAbsences = hasRows(transaction, absences, eq(absences.makeupSessionId, makeupSessionId));
  if (hasAbsences || hasMarks(transaction, makeupSessionId)) return;
  transaction.db.update(sessions).set({ status: 'cancelled' }).where(eq(sessions.id, makeupSessionId)).run();
}

/** Updates a make-up after an absence was taken off it. */
export function refreshMakeup(transaction: Transaction, makeupSessionId: string): void {
  refreshSessionStatuses(transaction, eq(sessions.id, makeupSessionId));
  cancelMakeupIfEmpty(transaction, makeupSessionId);
}

/** Deletes the absence of a mark that is no longer excused. A make-up that was already marked stays. */
export function removeAbsence(transaction: Transaction, attendanceId: string): void {
  const { studentId, makeupSessionId } = requireRecord(
    transaction.db.delete(absences).where(eq(absences.attendanceId, attendanceId)).returning().get(),
  );
  if (makeupSessionId === null) return;
  const markedEntry = getRoster(transaction, makeupSessionId).find((entry) => entry.studentId === studentId);
  if (markedEntry)
    transaction.consequences.push({ code: 'makeupKept', values: { name: markedEntry.studentName } });
  refreshMakeup(transaction, makeupSessionId);
}
