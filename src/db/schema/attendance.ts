import { isNotNull, sql } from 'drizzle-orm';
import { check, index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { ABSENCE_STATES, MARKS } from '../../core/attendance';
import { BILLING_SOURCES } from '../../core/lessonBilling';
import { checkEnum, createSparseIndex, idColumn } from './columns';
import { invoiceLines } from './invoices';
import { studentPackages } from './packages';
import { students } from './people';
import { sessions } from './sessions';

export const attendances = sqliteTable(
  'attendances',
  {
    id: idColumn(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    studentId: text()
      .notNull()
      .references(() => students.id),
    mark: text({ enum: MARKS }).notNull(),
    billingSource: text({ enum: BILLING_SOURCES }),
    studentPackageId: text().references(() => studentPackages.id),
    invoiceLineId: text().references(() => invoiceLines.id),
    /** At a make-up: the lesson originally missed, whose terms this mark is billed on. */
    missedSessionId: text().references(() => sessions.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('attendances_session_student').on(table.sessionId, table.studentId),
    index('attendances_session_mark').on(table.sessionId, table.mark),
    index('attendances_student').on(table.studentId),
    createSparseIndex('attendances_package', table.studentPackageId),
    uniqueIndex('attendances_invoice_line').on(table.invoiceLineId).where(isNotNull(table.invoiceLineId)),
    createSparseIndex('attendances_missed_session', table.missedSessionId),
    checkEnum('attendances_mark', table.mark),
    checkEnum('attendances_billing_source', table.billingSource),
    check('attendances_billable', sql`(${table.mark} = 'absent_excused') = (${table.billingSource} is null)`),
    check(
      'attendances_package_source',
      sql`(${table.billingSource} is 'package') = (${table.studentPackageId} is not null)`,
    ),
    check(
      'attendances_line_source',
      sql`(${table.billingSource} is 'invoice_line') = (${table.invoiceLineId} is not null)`,
    ),
  ],
);

export const absences = sqliteTable(
  'absences',
  {
    id: idColumn(),
    attendanceId: text()
      .notNull()
      .references(() => attendances.id),
    studentId: text()
      .notNull()
      .references(() => students.id),
    state: text({ enum: ABSENCE_STATES }).notNull(),
    makeupSessionId: text().references(() => sessions.id),
  },
  (table) => [
    uniqueIndex('absences_attendance').on(table.attendanceId),
    uniqueIndex('absences_makeup_student').on(table.makeupSessionId, table.studentId),
    index('absences_student').on(table.studentId),
    index('absences_state_index').on(table.state),
    checkEnum('absences_state', table.state),
    check(
      'absences_makeup',
      sql`${table.state} = 'waived' or (${table.state} = 'open') = (${table.makeupSessionId} is null)`,
    ),
  ],
);

export type Attendance = typeof attendances.$inferSelect;
export type Absence = typeof absences.$inferSelect;
