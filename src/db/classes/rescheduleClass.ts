import { and, eq, gt, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import { addDays, getEarlierDate, joinDateTime } from '../../core/dates';
import {
  getGenerationEndDate,
  isOccurrenceDate,
  listOccurrenceDates,
  listUpcomingOccurrenceDates,
} from '../../core/recurrence';
import { getNow, getToday, type Transaction } from '../context';
import { type Class, classes, type Session, sessions } from '../schema';
import { isUnmarkedSession } from '../sessions/sessionExpressions';
import { insertOccurrences } from './generateSessions';

export function isFutureUnmarked(transaction: Transaction, classId: string): SQL | undefined {
  return and(eq(sessions.classId, classId), gt(sessions.startsAt, getNow(transaction)), isUnmarkedSession);
}

export function hasTypedText({ topic, note, homework }: Session): boolean {
  return topic !== '' || note !== '' || homework !== '';
}

/** A session with its own price or a substitute teacher keeps it. */
function updatePriceAndTeacher(transaction: Transaction, previous: Class, current: Class): void {
  const { db } = transaction;
  const isAffected = isFutureUnmarked(transaction, current.id);
  db.update(sessions)
    .set({ price: current.pricePerSession })
    .where(and(isAffected, eq(sessions.price, previous.pricePerSession)))
    .run();
  db.update(sessions)
    .set({ teacherId: current.teacherId })
    .where(and(isAffected, sql`${sessions.teacherId} is ${previous.teacherId}`))
    .run();
}

function updateGeneratedSessions(transaction: Transaction, current: Class): void {
  const { db } = transaction;
  const isReplaceable = and(
    isFutureUnmarked(transaction, current.id),
    isNotNull(sessions.occurrenceDate),
    eq(sessions.isEdited, false),
  );
  const obsoleteSessions = db
    .select()
    .from(sessions)
    .where(isReplaceable)
    .all()
    .filter(({ occurrenceDate }) => occurrenceDate !== null && !isOccurrenceDate(current, occurrenceDate));

  const retainedIds = obsoleteSessions.filter(hasTypedText).map(({ id }) => id);
  const deletedIds = obsoleteSessions.filter((session) => !hasTypedText(session)).map(({ id }) => id);
  db.update(sessions).set({ isEdited: true }).where(inArray(sessions.id, retainedIds)).run();
  db.delete(sessions).where(inArray(sessions.id, deletedIds)).run();
  db.update(sessions)
    .set({
      startsAt: sql`${sessions.occurrenceDate} || 'T' || ${current.startTime}`,
      durationMinutes: current.durationMinutes,
    })
    .where(isReplaceable)
    .run();
}

/** Inserts the occurrences of the rolling window that have not started yet. */
export function insertUpcomingSessions(transaction: Transaction, classRecord: Class): void {
  const today = getToday(transaction);
  const dates = listUpcomingOccurrenceDates(classRecord, today).filter(
    (date) => joinDateTime(date, classRecord.startTime) > getNow(transaction),
  );
  insertOccurrences(transaction, classRecord, dates);
  transaction.db
    .update(classes)
    .set({ lastGeneratedDate: getGenerationEndDate(classRecord, today) })
    .where(eq(classes.id, classRecord.id))
    .run();
}

/** Applies an edit of the class to its future sessions. */
export function rescheduleClass(transaction: Transaction, previous: Class, current: Class): void {
  updatePriceAndTeacher(transaction, previous, current);
  updateGeneratedSessions(transaction, current);
  if (!current.isArchived) insertUpcomingSessions(transaction, current);
}

/** Inserts the past occurrences that an earlier `startDate` added to the class. */
export function insertEarlierSessions(transaction: Transaction, previous: Class, current: Class): void {
  const endDate = getEarlierDate(addDays(previous.startDate, -1), getToday(transaction));
  insertOccurrences(
    transaction,
    current,
    listOccurrenceDates(current, { startDate: current.startDate, endDate }),
  );
}
