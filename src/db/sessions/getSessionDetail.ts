import { and, desc, eq, getTableColumns, lt, ne, sql } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import { type AttendanceEntry, listAttendanceEntries } from '../attendance/listAttendanceEntries';
import type { DatabaseContext } from '../context';
import { classes, daysOff, type Session, sessions, teachers } from '../schema';
import { sessionName } from './sessionExpressions';

export type PreviousLesson = Pick<Session, 'startsAt' | 'topic' | 'homework'>;

export interface SessionDetail extends Session {
  name: string;
  location: string | null;
  /** Null if the class's own teacher gives the session, or nobody is assigned. */
  substituteName: string | null;
  dayOffName: string | null;
  entries: AttendanceEntry[];
  previousLesson: PreviousLesson | null;
}

/** Returns the class's latest earlier lesson that has a topic or homework. Make-ups are not the class's lessons. */
function findPreviousLesson({ db }: DatabaseContext, { classId, startsAt }: Session): PreviousLesson | null {
  if (classId === null) return null;
  const lesson = db
    .select({ startsAt: sessions.startsAt, topic: sessions.topic, homework: sessions.homework })
    .from(sessions)
    .where(
      and(
        eq(sessions.classId, classId),
        lt(sessions.startsAt, startsAt),
        ne(sessions.status, 'cancelled'),
        eq(sessions.isMakeup, false),
        sql`(${sessions.topic} <> '' or ${sessions.homework} <> '')`,
      ),
    )
    .orderBy(desc(sessions.startsAt))
    .limit(1)
    .get();
  return lesson ?? null;
}

export function getSessionDetail(context: DatabaseContext, sessionId: string): SessionDetail {
  const session = requireRecord(
    context.db
      .select({
        ...getTableColumns(sessions),
        name: sessionName,
        location: classes.location,
        substituteName: teachers.name,
        dayOffName: daysOff.name,
      })
      .from(sessions)
      .leftJoin(classes, eq(classes.id, sessions.classId))
      .leftJoin(
        teachers,
        and(eq(teachers.id, sessions.teacherId), sql`${teachers.id} is not ${classes.teacherId}`),
      )
      .leftJoin(daysOff, eq(daysOff.id, sessions.dayOffId))
      .where(eq(sessions.id, sessionId))
      .get(),
  );
  return {
    ...session,
    entries: listAttendanceEntries(context, sessionId),
    previousLesson: findPreviousLesson(context, session),
  };
}
