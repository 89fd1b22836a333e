import { inArray, notExists, type SQL, sql } from 'drizzle-orm';

import { isAttendedMark, MARKS } from '../../core/attendance';
import type { DateRange, LocalDate, LocalDateTime } from '../../core/dates';
import { isInDateRange } from '../rangeConditions';
import { attendances, classes, sessions } from '../schema';

// SQL expressions on a row of `sessions`.

/** The class's name, or the title of a session without a class. Requires a left join with classes. */
export const sessionName = sql<string>`coalesce(${classes.name}, ${sessions.title})`;

export const sessionDate = sql<LocalDate>`substr(${sessions.startsAt}, 1, 10)`;

export const sessionEndsAt = sql<LocalDateTime>`strftime('%Y-%m-%dT%H:%M', ${sessions.startsAt}, ${sessions.durationMinutes} || ' minutes')`;

/** Matches the partial index sessions_scheduled_start. */
export const isScheduledSession = sql`${sessions.status} = 'scheduled'`;

/** Requires a join with attendances. */
export const isAttended = inArray(attendances.mark, MARKS.filter(isAttendedMark));

export const isUnmarkedSession = notExists(
  sql`(select 1 from ${attendances} where ${attendances.sessionId} = ${sessions.id})`,
);

/** A session is held, or taught, once someone is marked present or late. */
export const isHeldSession = sql`exists (
  select 1 from ${attendances} where ${attendances.sessionId} = ${sessions.id} and ${isAttended}
)`;

export function startsWithin(range: DateRange): SQL {
  return isInDateRange(sessions.startsAt, range);
}
