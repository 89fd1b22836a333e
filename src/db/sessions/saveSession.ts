import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { getDatePart, joinDateTime } from '../../core/dates';
import { AppError } from '../../core/errors';
import {
  amountSchema,
  dateSchema,
  durationSchema,
  idSchema,
  optionalIdSchema,
  optionalNameSchema,
  parseInput,
  timeSchema,
  withCode,
} from '../../core/validation';
import { getClass } from '../classes/getClass';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { type Session, sessions, sessionStudents } from '../schema';
import { getStudent } from '../students/getStudent';
import { cancelSession, reinstateSession } from './cancelSession';
import { getSession, hasMarks } from './getSession';
import { getRoster, refreshSessionStatuses } from './roster';

export const sessionSchema = z
  .object({
    id: optionalIdSchema,
    /** Fixed once the session exists. */
    classId: optionalIdSchema,
    /** `title` and `studentIds` apply only to a session without a class. */
    title: optionalNameSchema,
    studentIds: z.array(idSchema).default([]),
    date: dateSchema,
    startTime: timeSchema,
    durationMinutes: durationSchema,
    price: amountSchema,
    teacherId: optionalIdSchema,
  })
  .refine(({ classId, title }) => classId !== null || title !== '', withCode('required', 'title'));

export type SessionInput = z.input<typeof sessionSchema>;
type SessionValues = z.output<typeof sessionSchema>;
type SessionFields = Pick<Session, 'title' | 'startsAt' | 'durationMinutes' | 'price' | 'teacherId'>;

function toSessionFields(classId: string | null, values: SessionValues): SessionFields {
  const { title, date, startTime, durationMinutes, price, teacherId } = values;
  return {
    title: classId === null ? title : '',
    startsAt: joinDateTime(date, startTime),
    durationMinutes,
    price,
    teacherId,
  };
}

function replaceStudents(transaction: Transaction, sessionId: string, studentIds: string[]): void {
  const { db } = transaction;
  if (studentIds.length === 0) throw new AppError('sessionNeedsStudent', { field: 'studentIds' });
  const removedEntry = getRoster(transaction, sessionId).find(
    ({ studentId, mark }) => mark !== null && !studentIds.includes(studentId),
  );
  if (removedEntry)
    throw new AppError('markedStudentRemoved', {
      field: 'studentIds',
      values: { name: removedEntry.studentName },
    });

  db.delete(sessionStudents).where(eq(sessionStudents.sessionId, sessionId)).run();
  for (const studentId of new Set(studentIds)) {
    getStudent(transaction, studentId);
    db.insert(sessionStudents).values({ sessionId, studentId }).run();
  }
}

function createSession(transaction: Transaction, values: SessionValues): string {
  const { classId, studentIds } = values;
  if (classId !== null) getClass(transaction, classId);
  const id = transaction.createId();
  transaction.db
    .insert(sessions)
    .values({ id, classId, ...toSessionFields(classId, values) })
    .run();
  if (classId === null) replaceStudents(transaction, id, studentIds);
  return id;
}

function updateSession(transaction: Transaction, sessionId: string, values: SessionValues): string {
  const previous = getSession(transaction, sessionId);
  const fields = toSessionFields(previous.classId, values);
  const isDateChanged = values.date !== getDatePart(previous.startsAt);
  // Its marks were billed on this date's packages and at this price.
  if (hasMarks(transaction, sessionId)) {
    if (isDateChanged) throw new AppError('markedSessionMoved', { field: 'date' });
    if (fields.price !== previous.price) throw new AppError('markedSessionRepriced', { field: 'price' });
  }

  if (isDateChanged && previous.status === 'cancelled') {
    reinstateSession(transaction, sessionId);
    transaction.consequences.push({ code: 'movedSessionReinstated', values: { date: values.date } });
  }
  const isChanged = Object.entries(fields).some(
    ([name, value]) => previous[name as keyof SessionFields] !== value,
  );
  if (isChanged)
    transaction.db
      .update(sessions)
      .set({ ...fields, isEdited: true })
      .where(eq(sessions.id, sessionId))
      .run();
  if (previous.classId === null && !previous.isMakeup)
    replaceStudents(transaction, sessionId, values.studentIds);
  refreshSessionStatuses(transaction, eq(sessions.id, sessionId));
  return sessionId;
}

/** Creates a one-off session if `input.id` is null, and otherwise edits that session alone. Returns its id. */
export function saveSession(context: DatabaseContext, input: SessionInput): string {
  const values = parseInput(sessionSchema, input);
  return runCommand(context, (transaction) =>
    values.id === null ? createSession(transaction, values) : updateSession(transaction, values.id, values),
  );
}

/** Deletes an unmarked session that no recurrence generated. Deleting a make-up reopens its absences. */
export function deleteOneOffSession(context: DatabaseContext, sessionId: string): void {
  runCommand(context, (transaction) => {
    // The row of an occurrence is what stops it from being generated again.
    if (getSession(transaction, sessionId).occurrenceDate !== null)
      throw new AppError('recurringSessionDeleted');
    if (hasMarks(transaction, sessionId)) throw new AppError('markedSessionDeleted');
    cancelSession(transaction, sessionId);
    transaction.db.delete(sessions).where(eq(sessions.id, sessionId)).run();
  });
}
