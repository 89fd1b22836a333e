import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { MARKS } from '../../core/attendance';
import { AppError } from '../../core/errors';
import { idSchema, optionalNameSchema, parseInput, textSchema } from '../../core/validation';
import { cancelMakeupIfEmpty } from '../absences/absenceLinks';
import { type DatabaseContext, runCommand } from '../context';
import { sessions } from '../schema';
import { getSession } from '../sessions/getSession';
import { getRoster, refreshSessionStatuses } from '../sessions/roster';
import { changeMark } from './changeMark';

export const attendanceSchema = z.object({
  sessionId: idSchema,
  /** By student id. Null clears a mark; a student who is not listed keeps theirs. */
  marks: z.record(idSchema, z.enum(MARKS).nullable()),
  /** If omitted, the session's text is unchanged. */
  lesson: z.object({ topic: optionalNameSchema, note: textSchema, homework: textSchema }).optional(),
});

/** Saves marks with their deductions, charges and absences. Returns the ids of replacement invoices. */
export function saveAttendance(context: DatabaseContext, input: z.input<typeof attendanceSchema>): string[] {
  const { sessionId, marks, lesson } = parseInput(attendanceSchema, input);
  return runCommand(context, (transaction) => {
    const session = getSession(transaction, sessionId);
    const rosterIds = new Set(getRoster(transaction, sessionId).map(({ studentId }) => studentId));

    const replacementInvoiceIds = Object.entries(marks).flatMap(([studentId, mark]) => {
      if (mark !== null && session.status === 'cancelled') throw new AppError('sessionCancelled');
      if (rosterIds.has(studentId)) return changeMark(transaction, { sessionId, studentId, mark }) ?? [];
      if (mark !== null) throw new AppError('studentNotOnRoster');
      return [];
    });

    if (lesson) transaction.db.update(sessions).set(lesson).where(eq(sessions.id, sessionId)).run();
    refreshSessionStatuses(transaction, eq(sessions.id, sessionId));
    if (session.isMakeup) cancelMakeupIfEmpty(transaction, sessionId);
    return replacementInvoiceIds;
  });
}

/** Marks the unmarked students present. Returns their ids, whose marks an undo clears. */
export function markAllPresent(context: DatabaseContext, sessionId: string): string[] {
  return runCommand(context, (transaction) => {
    const studentIds = getRoster(transaction, sessionId)
      .filter(({ mark }) => mark === null)
      .map(({ studentId }) => studentId);
    saveAttendance(transaction, {
      sessionId,
      marks: Object.fromEntries(studentIds.map((id) => [id, 'present'])),
    });
    return studentIds;
  });
}
