import { eq, notExists, type SQL, sql } from 'drizzle-orm';

import { isAttendedMark, MARKS } from '../../core/attendance';
import type { DateRange } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { isInDateRange } from '../rangeConditions';
import { attendances, classes, type Session, sessions } from '../schema';

/** The class's name, or the title of a session without a class. Requires a left join with classes. */
export const sessionName = sql<string>`coalesce(${classes.name}, ${sessions.title})`;

export const isUnmarkedSession = notExists(
  sql`(select 1 from ${attendances} where ${attendances.sessionId} = ${sessions.id})`,
);

/** A session is held, or taught, once someone is marked present or late. */
export const isHeldSession = sql`exists (
  select 1 from ${attendances} where ${attendances.sessionId} = ${sessions.id} and ${attendances.mark} in ${MARKS.filter(isAttendedMark)}
)`;

export function startsWithin(range: DateRange): SQL {
  return isInDateRange(sessions.startsAt, range);
}

export function getSession({ db }: DatabaseContext, sessionId: string): Session {
  return requireRecord(db.select().from(sessions).where(eq(sessions.id, sessionId)).get());
}
