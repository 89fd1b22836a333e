import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '../../constants/limits';
import { SESSION_STATUSES } from '../../core/attendance';
import { classes, daysOff } from './classes';
import {
  checkAmount,
  checkEnum,
  checkRange,
  createSparseIndex,
  flagColumn,
  idColumn,
  moneyColumn,
  optionalTextColumn,
} from './columns';
import { students, teachers } from './people';

export const sessions = sqliteTable(
  'sessions',
  {
    id: idColumn(),
    classId: text().references(() => classes.id, { onDelete: 'cascade' }),
    /** Names a session that has no class. */
    title: optionalTextColumn(),
    /** The date that a generated session was generated for; it does not follow a move. */
    occurrenceDate: text(),
    startsAt: text().notNull(),
    durationMinutes: integer().notNull(),
    price: moneyColumn().notNull(),
    teacherId: text().references(() => teachers.id, { onDelete: 'set null' }),
    status: text({ enum: SESSION_STATUSES }).notNull().default('scheduled'),
    topic: optionalTextColumn(),
    note: optionalTextColumn(),
    homework: optionalTextColumn(),
    isMakeup: flagColumn(),
    /** Edited individually, so recurrence edits leave it unchanged. */
    isEdited: flagColumn(),
    /** The day off that cancelled it. */
    dayOffId: text().references(() => daysOff.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('sessions_occurrence').on(table.classId, table.occurrenceDate),
    // The trailing columns let statistics and teacher pay read the index alone.
    index('sessions_start').on(table.startsAt, table.id),
    index('sessions_class_start').on(table.classId, table.startsAt),
    index('sessions_scheduled_start')
      .on(table.startsAt)
      .where(sql`${table.status} = 'scheduled'`),
    index('sessions_teacher_start').on(table.teacherId, table.startsAt, table.id, table.durationMinutes),
    createSparseIndex('sessions_day_off', table.dayOffId),
    checkEnum('sessions_status', table.status),
    checkRange('sessions_duration', table.durationMinutes, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
    checkAmount('sessions_price', table.price),
  ],
);

/** The roster of a one-off session that has no class. */
export const sessionStudents = sqliteTable(
  'session_students',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    studentId: text()
      .notNull()
      .references(() => students.id),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.studentId] }),
    index('session_students_student').on(table.studentId),
  ],
);

export type Session = typeof sessions.$inferSelect;
