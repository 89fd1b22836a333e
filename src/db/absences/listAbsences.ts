import { and, asc, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { AbsenceState } from '../../core/attendance';
import type { LocalDateTime } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Page, toPage } from '../page';
import { absences, attendances, classes, sessions, students } from '../schema';
import { sessionName } from '../sessions/sessionExpressions';
import { isVisibleStudent } from '../students/getStudent';

export const ABSENCE_FILTERS = ['open', 'scheduled', 'history'] as const;
export type AbsenceFilter = (typeof ABSENCE_FILTERS)[number];

export interface AbsenceListItem {
  id: string;
  state: AbsenceState;
  studentId: string;
  studentName: string;
  /** The session that was missed. */
  sessionId: string;
  sessionName: string;
  startsAt: LocalDateTime;
  makeupSessionId: string | null;
  makeupStartsAt: LocalDateTime | null;
}

const makeups = alias(sessions, 'makeups');

const FILTER_CLAUSES = {
  open: { condition: eq(absences.state, 'open'), order: desc(sessions.startsAt) },
  scheduled: { condition: eq(absences.state, 'scheduled'), order: asc(makeups.startsAt) },
  history: { condition: inArray(absences.state, ['completed', 'waived']), order: desc(sessions.startsAt) },
  all: { condition: undefined, order: desc(sessions.startsAt) },
};

function selectAbsences(
  { db }: DatabaseContext,
  condition: SQL | undefined,
  order: SQL,
  limit: number,
): AbsenceListItem[] {
  return db
    .select({
      id: absences.id,
      state: absences.state,
      studentId: absences.studentId,
      studentName: students.name,
      sessionId: sessions.id,
      sessionName,
      startsAt: sessions.startsAt,
      makeupSessionId: absences.makeupSessionId,
      makeupStartsAt: makeups.startsAt,
    })
    .from(absences)
    .innerJoin(attendances, eq(attendances.id, absences.attendanceId))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .innerJoin(students, eq(students.id, absences.studentId))
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .leftJoin(makeups, eq(makeups.id, absences.makeupSessionId))
    .where(and(condition, isVisibleStudent))
    .orderBy(order, absences.id)
    .limit(limit)
    .all();
}

/** Sorting years of history by lesson date would join every row, so a page holds the most recently recorded. */
function isRecentlyRecorded({ db }: DatabaseContext, condition: SQL | undefined, limit: number): SQL {
  const isVisible = exists(
    db
      .select({ id: students.id })
      .from(students)
      .where(and(eq(students.id, absences.studentId), isVisibleStudent)),
  );
  return sql`${absences.id} in (select id from ${absences} not indexed where ${and(condition, isVisible)} order by rowid desc limit ${limit})`;
}

/** Scheduled absences are ordered by the soonest make-up, and the others by the latest missed session. */
export function listAbsences(
  context: DatabaseContext,
  { filter = 'all', studentId, limit }: { filter?: AbsenceFilter | 'all'; studentId?: string; limit: number },
): Page<AbsenceListItem> {
  const { condition, order } = FILTER_CLAUSES[filter];
  const studentCondition = studentId === undefined ? undefined : eq(absences.studentId, studentId);
  const isWholeHistory = filter === 'history' && studentId === undefined;
  const rowFilter = isWholeHistory
    ? isRecentlyRecorded(context, condition, limit + 1)
    : and(condition, studentCondition);
  return toPage(selectAbsences(context, rowFilter, order, limit + 1), limit);
}

/** Throws recordNotFound if the absence or its student has been deleted. */
export function getAbsenceListItem(context: DatabaseContext, absenceId: string): AbsenceListItem {
  return requireRecord(selectAbsences(context, eq(absences.id, absenceId), asc(absences.id), 1)[0]);
}
