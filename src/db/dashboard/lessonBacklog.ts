import { and, eq, lt, sql } from 'drizzle-orm';

import type { LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { absences, attendances, classes, sessions, students } from '../schema';
import { sessionName } from '../sessions/getSession';
import { hasRoster } from '../sessions/roster';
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

/** Returns the ended sessions that have a student left to mark, oldest first. */
export function listUnmarkedSessions(
  { db }: DatabaseContext,
  now: LocalDateTime,
  limit: number,
): UnmarkedSession[] {
  const { id, isMakeup, startsAt, durationMinutes } = sessions;
  const hasEnded = sql`strftime('%Y-%m-%dT%H:%M', ${startsAt}, ${durationMinutes} || ' minutes') <= ${now}`;
  return db
    .select({ id, isMakeup, startsAt, durationMinutes, totalCount, name: sessionName })
    .from(sessions)
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .where(and(eq(sessions.status, 'scheduled'), lt(startsAt, now), hasEnded, hasRoster))
    .orderBy(startsAt)
    .limit(limit)
    .all();
}

/** Returns the absences that have no make-up, oldest first. */
export function listOpenAbsences({ db }: DatabaseContext, limit: number): OpenAbsence[] {
  return db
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
    .limit(limit)
    .all();
}
