import { and, inArray, ne, type SQL, sql } from 'drizzle-orm';

import { MAX_DURATION_MINUTES } from '../../constants/limits';
import { addMinutes, type LocalDateTime } from '../../core/dates';
import { durationSchema } from '../../core/validation';
import type { DatabaseContext } from '../context';
import { listTeacherOptions } from '../options';
import { sessions } from '../schema';
import { listSessions, type SessionSummary } from './listSessions';
import { sessionEndsAt } from './sessionExpressions';

export interface Booking {
  /** Null or out of range while a form is incomplete, which yields no clashes. */
  durationMinutes: number | null;
  teacherId: string | null;
  studentIds: string[];
}

export interface SessionBooking extends Booking {
  /** The session being edited, which cannot clash with itself. */
  sessionId?: string | null;
  startsAt: LocalDateTime;
}

export interface Clash {
  session: SessionSummary;
  /** The teacher and students who are booked twice. Empty if only the owner is. */
  names: string[];
}

/** A subquery for the ids of the sessions that overlap the `durationMinutes` from any of `startTimes`. */
function selectOverlappingIds(startTimes: LocalDateTime[], durationMinutes: number): SQL {
  const intervals = startTimes.map((startsAt) => ({
    startsAt,
    endsAt: addMinutes(startsAt, durationMinutes),
    // No session that starts earlier can reach `startsAt`. It bounds the index scan.
    scanStart: addMinutes(startsAt, -MAX_DURATION_MINUTES),
  }));
  // A cross join searches the index once per interval. With one OR per interval, SQLite scans every session.
  return sql`(
    select ${sessions.id} from json_each(${JSON.stringify(intervals)}) cross join ${sessions}
    where ${sessions.startsAt} > value ->> 'scanStart' and ${sessions.startsAt} < value ->> 'endsAt'
      and ${sessionEndsAt} > value ->> 'startsAt'
  )`;
}

/**
 * Returns the sessions matching `filter` that overlap `booking` at any of `startTimes` and share a
 * student or the teacher. Two sessions without a teacher share one: the owner.
 */
export function listClashes(
  context: DatabaseContext,
  { durationMinutes, teacherId, studentIds }: Booking,
  startTimes: LocalDateTime[],
  filter: SQL | undefined,
): Clash[] {
  const duration = durationSchema.safeParse(durationMinutes);
  if (!duration.success || startTimes.length === 0) return [];
  const overlappingIds = selectOverlappingIds(startTimes, duration.data);
  const teacher = listTeacherOptions(context).find(({ id }) => id === teacherId);

  return listSessions(context, {
    filter: and(inArray(sessions.id, overlappingIds), ne(sessions.status, 'cancelled'), filter),
  }).flatMap((session) => {
    const studentNames = session.roster
      .filter(({ studentId, mark }) => studentIds.includes(studentId) && mark !== 'absent_excused')
      .map(({ studentName }) => studentName);
    const sharesTeacher = session.teacherId === teacherId;
    if (!sharesTeacher && studentNames.length === 0) return [];
    return { session, names: sharesTeacher && teacher ? [teacher.name, ...studentNames] : studentNames };
  });
}

export function listSessionClashes(context: DatabaseContext, booking: SessionBooking): Clash[] {
  const { sessionId, startsAt } = booking;
  return listClashes(context, booking, [startsAt], sessionId ? ne(sessions.id, sessionId) : undefined);
}
