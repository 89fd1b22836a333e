import { and, eq, lt, lte, sql } from 'drizzle-orm';

import type { LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { absences, attendances, classes, sessions, students } from '../schema';
import { hasRoster } from '../sessions/roster';
import { isScheduledSession, sessionEndsAt, sessionName } from '../sessions/sessionExpressions';
import { isVisibleStudent } from '../students/getStudent';

export interface UnmarkedSession {
  id: string;
  name: string;
  isMakeup: boolean;
  startsAt: LocalDateTime;
  durationMinutes: number;
  /** The number of matching rows before the limit. */
  totalCount: number;
}

export interface OpenAbsence {
  id: string;
  studentName: string;
  sessionName: string;
  startsAt: LocalDateTime;
  /** The number of matching rows before the limit. */
  totalCount: number;
}

const totalCount = sql<number>`count(*) over ()`;

const getUnmarkedSessionsQuery = definePreparedQuery((db) => {
  const { id, isMakeup, startsAt, durationMinutes } = sessions;
  const now = sql.placeholder('now');
  return db
    .select({ id, isMakeup, startsAt, durationMinutes, totalCount, name: sessionName })
    .from(sessions)
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .where(and(isScheduledSession, lt(startsAt, now), lte(sessionEndsAt, now), hasRoster))
    .orderBy(startsAt)
    .limit(sql.placeholder('limit'));
});

const getOpenAbsencesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: absences.id,
      studentName: students.name,
      sessionName,
      startsAt: sessions.startsAt,
      totalCount,
    })
    .from(absences)
    .innerJoin(students, eq(students.id, absences.studentId))
    .innerJoin(attendances, eq(attendances.id, absences.attendanceId))
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .where(and(eq(absences.state, 'open'), isVisibleStudent))
    .orderBy(sessions.startsAt)
    .limit(sql.placeholder('limit')),
);

/** Returns the ended sessions that have a student left to mark, oldest first. */
export function listUnmarkedSessions(
  { db }: DatabaseContext,
  now: LocalDateTime,
  limit: number,
): UnmarkedSession[] {
  return getUnmarkedSessionsQuery(db).all({ now, limit });
}

/** Returns the absences that have no make-up, oldest first. */
export function listOpenAbsences({ db }: DatabaseContext, limit: number): OpenAbsence[] {
  return getOpenAbsencesQuery(db).all({ limit });
}
