import { and, eq, lte } from 'drizzle-orm';

import type { LocalDate } from '../../core/dates';
import { hasNotEndedBefore } from '../classes/enrollments';
import type { DatabaseContext } from '../context';
import { type Class, classes, enrollments, type Session } from '../schema';
import { getSession, hasMarks } from '../sessions/getSession';
import { getRoster } from '../sessions/roster';

export interface SessionEditorData {
  /** Null while a one-off session is being created. */
  session: (Session & { name: string; studentIds: string[]; isMarked: boolean }) | null;
  /** Choosing a class copies its duration, price and teacher. */
  classes: Class[];
}

export function getSessionEditorData(context: DatabaseContext, sessionId: string | null): SessionEditorData {
  const classRecords = context.db.select().from(classes).all();
  if (sessionId === null) return { session: null, classes: classRecords };
  const session = getSession(context, sessionId);
  return {
    session: {
      ...session,
      name: classRecords.find(({ id }) => id === session.classId)?.name ?? session.title,
      studentIds: getRoster(context, sessionId).map(({ studentId }) => studentId),
      isMarked: hasMarks(context, sessionId),
    },
    classes: classRecords,
  };
}

export function listEnrolledStudentIds({ db }: DatabaseContext, classId: string, date: LocalDate): string[] {
  return db
    .select({ studentId: enrollments.studentId })
    .from(enrollments)
    .where(and(eq(enrollments.classId, classId), lte(enrollments.joinDate, date), hasNotEndedBefore(date)))
    .all()
    .map(({ studentId }) => studentId);
}
