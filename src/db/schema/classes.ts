import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '../../constants/limits';
import type { Weekday } from '../../core/dates';
import { checkAmount, checkRange, flagColumn, idColumn, moneyColumn, optionalTextColumn } from './columns';
import { students, teachers } from './people';

export const classes = sqliteTable(
  'classes',
  {
    id: idColumn(),
    name: text().notNull(),
    subject: optionalTextColumn(),
    color: text().notNull(),
    teacherId: text().references(() => teachers.id, { onDelete: 'set null' }),
    durationMinutes: integer().notNull(),
    pricePerSession: moneyColumn().notNull(),
    location: optionalTextColumn(),
    weekdays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
    startTime: text().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    /** Generation resumes on the following day. */
    lastGeneratedDate: text().notNull(),
    isArchived: flagColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('classes_teacher').on(table.teacherId),
    check('classes_name', sql`${table.name} <> ''`),
    check('classes_dates', sql`${table.endDate} >= ${table.startDate}`),
    checkRange('classes_duration', table.durationMinutes, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
    checkAmount('classes_price', table.pricePerSession),
  ],
);

export const enrollments = sqliteTable(
  'enrollments',
  {
    id: idColumn(),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    studentId: text()
      .notNull()
      .references(() => students.id),
    joinDate: text().notNull(),
    /** Inclusive. */
    endDate: text(),
  },
  (table) => [
    index('enrollments_class').on(table.classId),
    index('enrollments_student').on(table.studentId),
    check('enrollments_dates', sql`${table.endDate} >= ${table.joinDate}`),
  ],
);

/** Keyed by class and student, not by enrolment, so that leaving and rejoining keeps the terms. */
export const studentRates = sqliteTable(
  'student_rates',
  {
    id: idColumn(),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    studentId: text()
      .notNull()
      .references(() => students.id),
    startDate: text().notNull(),
    sessionPrice: moneyColumn(),
    monthlyFee: moneyColumn(),
  },
  (table) => [
    uniqueIndex('student_rates_start').on(table.studentId, table.classId, table.startDate),
    index('student_rates_class').on(table.classId),
    check('student_rates_mode', sql`${table.sessionPrice} is null or ${table.monthlyFee} is null`),
    checkAmount('student_rates_session_price', table.sessionPrice),
    checkAmount('student_rates_monthly_fee', table.monthlyFee),
  ],
);

export const daysOff = sqliteTable(
  'days_off',
  {
    id: idColumn(),
    name: optionalTextColumn(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    /** If set, only the classes in dayOffClasses are affected. */
    isClassLimited: flagColumn(),
  },
  (table) => [check('days_off_dates', sql`${table.endDate} >= ${table.startDate}`)],
);

export const dayOffClasses = sqliteTable(
  'day_off_classes',
  {
    dayOffId: text()
      .notNull()
      .references(() => daysOff.id, { onDelete: 'cascade' }),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.dayOffId, table.classId] })],
);

export type Class = typeof classes.$inferSelect;
