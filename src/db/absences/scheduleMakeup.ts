import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { joinDateTime } from '../../core/dates';
import { AppError, requireRecord } from '../../core/errors';
import {
  dateSchema,
  durationSchema,
  idSchema,
  optionalIdSchema,
  parseInput,
  timeSchema,
} from '../../core/validation';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { type Absence, absences, attendances, sessions } from '../schema';
import { getSession } from '../sessions/getSession';
import { getRoster, refreshSessionStatuses } from '../sessions/roster';
import { refreshMakeup } from './absenceLinks';

export const makeupSchema = z.object({
  absenceId: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  durationMinutes: durationSchema,
  teacherId: optionalIdSchema,
});

export type MakeupInput = z.input<typeof makeupSchema>;

/** Sets the state and make-up of an absence that has no mark at a make-up. */
function relinkAbsence(
  transaction: Transaction,
  absenceId: string,
  values: Pick<Absence, 'state' | 'makeupSessionId'>,
): void {
  const { state, makeupSessionId } = getAbsence(transaction, absenceId);
  if (makeupSessionId !== null && state !== 'scheduled') throw new AppError('makeupAlreadyMarked');
  transaction.db.update(absences).set(values).where(eq(absences.id, absenceId)).run();
  if (makeupSessionId !== null) refreshMakeup(transaction, makeupSessionId);
}

export function getAbsence({ db }: DatabaseContext, absenceId: string): Absence {
  return requireRecord(db.select().from(absences).where(eq(absences.id, absenceId)).get());
}

/** Returns the id of the absence that the student's excused mark at `sessionId` opened. */
export function getAbsenceIdOfMark({ db }: DatabaseContext, sessionId: string, studentId: string): string {
  return requireRecord(
    db
      .select({ id: absences.id })
      .from(attendances)
      .innerJoin(absences, eq(absences.attendanceId, attendances.id))
      .where(and(eq(attendances.sessionId, sessionId), eq(attendances.studentId, studentId)))
      .get(),
  ).id;
}

/** Adds the absence's student to an existing make-up. */
export function joinMakeup(context: DatabaseContext, absenceId: string, makeupSessionId: string): void {
  runCommand(context, (transaction) => {
    const absence = getAbsence(transaction, absenceId);
    if (absence.makeupSessionId === makeupSessionId) return;
    const makeup = getSession(transaction, makeupSessionId);
    if (!makeup.isMakeup || makeup.status === 'cancelled') throw new AppError('makeupUnavailable');
    if (getRoster(transaction, makeupSessionId).some(({ studentId }) => studentId === absence.studentId)) {
      throw new AppError('studentAlreadyInMakeup');
    }
    relinkAbsence(transaction, absenceId, { state: 'scheduled', makeupSessionId });
    refreshSessionStatuses(transaction, eq(sessions.id, makeupSessionId));
  });
}

/** Creates a make-up session for the absence. Returns the session's id. */
export function scheduleMakeup(context: DatabaseContext, input: MakeupInput): string {
  const { absenceId, date, startTime, durationMinutes, teacherId } = parseInput(makeupSchema, input);
  return runCommand(context, (transaction) => {
    const { db } = transaction;
    const { attendanceId } = getAbsence(transaction, absenceId);
    const { sessionId } = requireRecord(
      db.select().from(attendances).where(eq(attendances.id, attendanceId)).get(),
    );
    const { classId, title, price } = getSession(transaction, sessionId);
    const id = transaction.createId();
    db.insert(sessions)
      .values({
        id,
        classId,
        title,
        price,
        teacherId,
        durationMinutes,
        startsAt: joinDateTime(date, startTime),
        isMakeup: true,
      })
      .run();
    joinMakeup(transaction, absenceId, id);
    return id;
  });
}

/** Records that no make-up is needed. */
export function waiveAbsence(context: DatabaseContext, absenceId: string): void {
  runCommand(context, (transaction) =>
    relinkAbsence(transaction, absenceId, { state: 'waived', makeupSessionId: null }),
  );
}

/** Reverses waiveAbsence, or takes the student off an unmarked make-up. */
export function reopenAbsence(context: DatabaseContext, absenceId: string): void {
  runCommand(context, (transaction) =>
    relinkAbsence(transaction, absenceId, { state: 'open', makeupSessionId: null }),
  );
}
