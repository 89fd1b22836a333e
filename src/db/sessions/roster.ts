import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { Mark } from '../../core/attendance';
import { groupBy } from '../../core/collections';
import type { DatabaseContext, Transaction } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { absences, attendances, enrollments, sessions, sessionStudents, students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';
import { sessionDate } from './sessionExpressions';

export interface RosterEntry {
  sessionId: string;
  studentId: string;
  studentName: string;
  mark: Mark | null;
}

/**
 * A subquery, correlated with `sessions`, for the ids on a session's roster: those enrolled on its
 * date (unless it is a make-up), those invited to a one-off, those making up, and those marked.
 */
export const rosterStudentIds = sql`(
  select ${enrollments.studentId} from ${enrollments}
    where ${enrollments.classId} = ${sessions.classId} and not ${sessions.isMakeup}
      and ${sessionDate} between ${enrollments.joinDate} and coalesce(${enrollments.endDate}, '9999')
  union all select ${sessionStudents.studentId} from ${sessionStudents} where ${sessionStudents.sessionId} = ${sessions.id}
  union all select ${absences.studentId} from ${absences} where ${absences.makeupSessionId} = ${sessions.id}
  union all select ${attendances.studentId} from ${attendances} where ${attendances.sessionId} = ${sessions.id}
)`;

export const hasRoster = sql`exists (select 1 from ${students} where ${students.id} in ${rosterStudentIds} and not ${students.isDeleted})`;

const getRosterQuery = definePreparedQuery((db) =>
  db
    .select({
      sessionId: sessions.id,
      studentId: students.id,
      studentName: students.name,
      mark: attendances.mark,
    })
    .from(sessions)
    // A cross join fixes SQLite's join order, so that it starts from the sessions.
    .crossJoin(students)
    .leftJoin(
      attendances,
      and(eq(attendances.sessionId, sessions.id), eq(attendances.studentId, students.id)),
    )
    .where(
      and(
        inArray(sessions.id, sql`(select value from json_each(${sql.placeholder('sessionIdsJson')}))`),
        sql`${students.id} in ${rosterStudentIds}`,
        isVisibleStudent,
      ),
    ),
);

/** Returns the rosters by session id, in one statement. */
export function getRosters({ db }: DatabaseContext, sessionIds: string[]): Map<string, RosterEntry[]> {
  const entries = getRosterQuery(db).all({ sessionIdsJson: JSON.stringify(sessionIds) });
  return groupBy(entries, (entry) => entry.sessionId);
}

export function getRoster(context: DatabaseContext, sessionId: string): RosterEntry[] {
  return getRosters(context, [sessionId]).get(sessionId) ?? [];
}

/** Sets `done` on the matching sessions that have a mark and a fully marked roster, and `scheduled` on the rest. */
export function refreshSessionStatuses({ db }: Transaction, sessionFilter: SQL | undefined): void {
  const markedStudentIds = sql`(select ${attendances.studentId} from ${attendances} where ${attendances.sessionId} = ${sessions.id})`;
  const hasUnmarkedStudent = sql`exists (
    select 1 from ${students}
    where ${students.id} in ${rosterStudentIds} and not ${students.isDeleted} and ${students.id} not in ${markedStudentIds}
  )`;
  const status = sql`case when exists ${markedStudentIds} and not ${hasUnmarkedStudent} then 'done' else 'scheduled' end`;
  db.update(sessions)
    .set({ status })
    .where(and(sessionFilter, ne(sessions.status, 'cancelled'), ne(sessions.status, status)))
    .run();
}
