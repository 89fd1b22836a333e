import { asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { SessionStatus } from '../../core/attendance';
import type { LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { classes, sessions } from '../schema';
import { getRosters, type RosterEntry } from './roster';
import { sessionName } from './sessionExpressions';

export interface SessionSummary {
  id: string;
  classId: string | null;
  name: string;
  color: string | null;
  location: string;
  teacherId: string | null;
  startsAt: LocalDateTime;
  durationMinutes: number;
  status: SessionStatus;
  isMakeup: boolean;
  topic: string;
  roster: RosterEntry[];
}

interface SessionListOptions {
  filter: SQL | undefined;
  isNewestFirst?: boolean;
  limit?: number;
}

/** Returns the matching sessions in time order with their rosters, in two statements. */
export function listSessions(
  context: DatabaseContext,
  { filter, isNewestFirst, limit = -1 }: SessionListOptions,
): SessionSummary[] {
  const { id, classId, teacherId, startsAt, durationMinutes, status, isMakeup, topic } = sessions;
  const location = sql<string>`coalesce(${classes.location}, '')`;
  const rows = context.db
    .select({
      id,
      classId,
      teacherId,
      startsAt,
      durationMinutes,
      status,
      isMakeup,
      topic,
      location,
      name: sessionName,
      color: classes.color,
    })
    .from(sessions)
    .leftJoin(classes, eq(classes.id, classId))
    .where(filter)
    .orderBy(isNewestFirst ? desc(startsAt) : asc(startsAt), sql`${sessions}.rowid`)
    .limit(limit)
    .all();
  const rosters = getRosters(
    context,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, roster: rosters.get(row.id) ?? [] }));
}
