import { and, gt, sql } from 'drizzle-orm';

import type { LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { sessions } from '../schema';
import { listSessions, type SessionSummary } from './listSessions';
import { isHeldSession } from './sessionExpressions';

// A future session is `done` once its whole roster is marked, which usually means that everyone gave notice.
const isTakingPlace = sql`case ${sessions.status} when 'done' then ${isHeldSession} else ${sessions.status} = 'scheduled' end`;

/** Returns the first sessions that start after `dateTime`, except those cancelled or with every student absent. */
export function listUpcomingSessions(
  context: DatabaseContext,
  dateTime: LocalDateTime,
  limit: number,
): SessionSummary[] {
  return listSessions(context, { filter: and(gt(sessions.startsAt, dateTime), isTakingPlace), limit });
}
