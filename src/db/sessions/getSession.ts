import { and, eq, gte, lte, notExists, type SQL, sql } from 'drizzle-orm';

import { type DateRange, joinDateTime } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { attendances, classes, type Session, sessions } from '../schema';

/** The class's name, or the title of a session without a class. Requires a left join with classes. */
export const sessionName = sql<string>`coalesce(${classes.name}, ${sessions.title})`;

export const isUnmarkedSession = notExists(
  sql`(select 1 from ${attendances} where ${attendances.sessionId} = ${sessions.id})`,
);

export function startsWithin({ startDate, endDate }: DateRange): SQL {
  return sql`${and(gte(sessions.startsAt, startDate), lte(sessions.startsAt, joinDateTime(endDate, '23:59')))}`;
}

export function getSession({ db }: DatabaseContext, sessionId: string): Session {
  return requireRecord(db.select().from(sessions).where(eq(sessions.id, sessionId)).get());
}
