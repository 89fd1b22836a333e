import { and, eq, isNull, lt, or } from 'drizzle-orm';

import { splitIntoBatches } from '../../core/collections';
import { addDays, joinDateTime, type LocalDate } from '../../core/dates';
import { findCoveringDayOff } from '../../core/daysOff';
import { getGenerationEndDate, listOccurrenceDates } from '../../core/recurrence';
import { type DatabaseContext, getToday, runTransaction, type Transaction } from '../context';
import { listDaysOff } from '../daysOff/listDaysOff';
import { INSERT_BATCH_SIZE } from '../insertRows';
import { type Class, classes, sessions } from '../schema';

/** Inserts a session for each of the ascending `dates` that never had one. Those on a day off start cancelled. */
export function insertOccurrences(transaction: Transaction, classRecord: Class, dates: LocalDate[]): void {
  const [firstDate] = dates;
  if (firstDate === undefined) return;
  const daysOff = listDaysOff(transaction, firstDate);

  const rows = dates.map((date): typeof sessions.$inferInsert => {
    const dayOff = findCoveringDayOff(daysOff, classRecord.id, date);
    return {
      id: transaction.createId(),
      classId: classRecord.id,
      occurrenceDate: date,
      startsAt: joinDateTime(date, classRecord.startTime),
      durationMinutes: classRecord.durationMinutes,
      price: classRecord.pricePerSession,
      teacherId: classRecord.teacherId,
      status: dayOff ? 'cancelled' : 'scheduled',
      dayOffId: dayOff?.id ?? null,
    };
  });
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
    transaction.db.insert(sessions).values(batch).onConflictDoNothing().run();
  }
}

/** Extends the class's sessions from `lastGeneratedDate` to the end of the rolling window. */
export function generateClassSessions(transaction: Transaction, classRecord: Class): void {
  const endDate = getGenerationEndDate(classRecord, getToday(transaction));
  if (classRecord.isArchived || endDate <= classRecord.lastGeneratedDate) return;
  const startDate = addDays(classRecord.lastGeneratedDate, 1);
  insertOccurrences(transaction, classRecord, listOccurrenceDates(classRecord, { startDate, endDate }));
  transaction.db
    .update(classes)
    .set({ lastGeneratedDate: endDate })
    .where(eq(classes.id, classRecord.id))
    .run();
}

export function generateSessions(context: DatabaseContext): void {
  runTransaction(context, (transaction) => {
    const hasDatesLeft = or(isNull(classes.endDate), lt(classes.lastGeneratedDate, classes.endDate));
    const runningClasses = transaction.db
      .select()
      .from(classes)
      .where(and(eq(classes.isArchived, false), hasDatesLeft))
      .all();
    for (const classRecord of runningClasses) generateClassSessions(transaction, classRecord);
  });
}
