import { eq, sql } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { hasRows } from '../rowCounts';
import { attendances, type Session, sessions } from '../schema';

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
