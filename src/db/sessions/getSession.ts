import { eq, type SQL, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { isInDateRange } from '../rangeConditions';
import { hasRows } from '../rowCounts';
import { attendances, type Session, sessions } from '../schema';

export function startsWithin(range: DateRange): SQL {
  return isInDateRange(sessions.startsAt, range);
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

export function getSession({ db }: DatabaseContext, sessionId: string): Session {
  return requireRecord(getSessionQuery(db).get({ sessionId }));
}

export function hasMarks(context: DatabaseContext, sessionId: string): boolean {
  return hasRows(context, attendances, eq(attendances.sessionId, sessionId));
}
