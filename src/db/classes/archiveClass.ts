import { and, eq, inArray, max, ne } from 'drizzle-orm';

import { addDays, addMonths, getMonthPart } from '../../core/dates';
import type { Consequence } from '../../core/errors';
import { type DatabaseContext, getToday, runCommand, type Transaction } from '../context';
import { type Class, classes, type Session, sessions } from '../schema';
import { cancelMakeups } from '../sessions/cancelMakeups';
import { cancelSession } from '../sessions/cancelSession';
import { simulateCommand } from '../simulateCommand';
import { interruptEnrollments } from './enrollments';
import { generateClassSessions } from './generateSessions';
import { getClass } from './getClass';
import { hasTypedText, insertUpcomingSessions, isFutureUnmarked } from './rescheduleClass';

/** Deleting it would lose typed text, or let a restore generate a moved or cancelled occurrence again. */
function mustRetainRow(session: Session): boolean {
  return hasTypedText(session) || (session.isEdited && session.occurrenceDate !== null);
}

/** Stops generation and removes the future unmarked sessions. Those whose row must be retained are cancelled. */
export function archiveClass(context: DatabaseContext, classId: string): void {
  runCommand(context, (transaction) => {
    const { db, consequences } = transaction;
    const classRecord = getClass(transaction, classId);
    if (classRecord.isArchived) return;
    generateClassSessions(transaction, classRecord);
    const isRemoved = isFutureUnmarked(transaction, classId);
    const removedSessions = db.select().from(sessions).where(isRemoved).all();

    const count = removedSessions.filter(({ status }) => status === 'scheduled').length;
    if (count > 0) consequences.push({ code: 'classSessionsRemoved', values: { count } });
    cancelMakeups(transaction, isRemoved);
    consequences.push({ code: 'classArchived', values: {} });

    for (const { id } of removedSessions.filter(mustRetainRow)) cancelSession(transaction, id);
    const deletedIds = removedSessions.filter((session) => !mustRetainRow(session)).map(({ id }) => id);
    db.delete(sessions).where(inArray(sessions.id, deletedIds)).run();
    db.update(classes).set({ isArchived: true }).where(eq(classes.id, classId)).run();
  });
}

/** A monthly fee is due for every month of an enrolment, so the whole months since the last session are taken out. */
function excludeArchivedMonths(transaction: Transaction, { id, startDate }: Class): void {
  const lastStart = transaction.db
    .select({ startsAt: max(sessions.startsAt) })
    .from(sessions)
    .where(and(eq(sessions.classId, id), ne(sessions.status, 'cancelled')))
    .get()?.startsAt;
  const gap = {
    startDate: lastStart ? `${addMonths(getMonthPart(lastStart), 1)}-01` : startDate,
    endDate: addDays(`${getMonthPart(getToday(transaction))}-01`, -1),
  };
  if (gap.startDate <= gap.endDate) interruptEnrollments(transaction, id, gap);
}

/** Resumes generation from now. The archived period gets no sessions and no monthly fees. */
export function restoreClass(context: DatabaseContext, classId: string): void {
  runCommand(context, (transaction) => {
    const classRecord = getClass(transaction, classId);
    if (!classRecord.isArchived) return;
    transaction.db.update(classes).set({ isArchived: false }).where(eq(classes.id, classId)).run();
    excludeArchivedMonths(transaction, classRecord);
    insertUpcomingSessions(transaction, classRecord);
  });
}

/** Writes nothing. */
export function listArchiveConsequences(context: DatabaseContext, classId: string): Consequence[] {
  return simulateCommand(context, (transaction) => {
    archiveClass(transaction, classId);
    return transaction.consequences;
  });
}
