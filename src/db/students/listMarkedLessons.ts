import { desc, eq, type SQL } from 'drizzle-orm';

import type { Mark } from '../../core/attendance';
import type { LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { attendances, classes, sessions } from '../schema';
import { sessionName } from '../sessions/sessionExpressions';

export interface MarkedLesson {
  /** The id of the mark. */
  id: string;
  sessionId: string;
  name: string;
  isMakeup: boolean;
  startsAt: LocalDateTime;
  topic: string;
  mark: Mark;
}

/** Returns the lessons whose marks match `attendanceFilter`, newest first. */
export function listMarkedLessons(
  { db }: DatabaseContext,
  attendanceFilter: SQL,
  limit: number,
): MarkedLesson[] {
  const { id, sessionId, mark } = attendances;
  const { isMakeup, startsAt, topic } = sessions;
  return db
    .select({ id, sessionId, mark, isMakeup, startsAt, topic, name: sessionName })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .leftJoin(classes, eq(classes.id, sessions.classId))
    .where(attendanceFilter)
    .orderBy(desc(startsAt))
    .limit(limit)
    .all();
}
