import { and, eq } from 'drizzle-orm';

import { addDays, type LocalDate } from '../../core/dates';
import type { DayOff } from '../../core/daysOff';
import type { DatabaseContext } from '../context';
import { listDaysOff } from '../daysOff/listDaysOff';
import { listTeacherOptions, type RecordOption } from '../options';
import { sessions } from '../schema';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { startsWithin } from '../sessions/sessionExpressions';

export interface CalendarWeek {
  sessions: SessionSummary[];
  /** Includes those of the adjacent weeks, which a swipe reveals. */
  daysOff: DayOff[];
  teachers: RecordOption[];
  /** The teacher whose sessions are listed; null for all. */
  filterTeacher: RecordOption | null;
}

export function listWeekSessions(
  context: DatabaseContext,
  startDate: LocalDate,
  teacherId: string | null,
): SessionSummary[] {
  return listSessions(context, {
    filter: and(
      startsWithin({ startDate, endDate: addDays(startDate, 6) }),
      teacherId === null ? undefined : eq(sessions.teacherId, teacherId),
    ),
  });
}

/** A `teacherId` that has been archived or deleted since it was chosen filters nothing. */
export function getCalendarWeek(
  context: DatabaseContext,
  startDate: LocalDate,
  teacherId: string | null,
): CalendarWeek {
  const teachers = listTeacherOptions(context).filter(({ isArchived }) => !isArchived);
  const filterTeacher = teachers.find(({ id }) => id === teacherId) ?? null;
  return {
    sessions: listWeekSessions(context, startDate, filterTeacher?.id ?? null),
    daysOff: listDaysOff(context, addDays(startDate, -7)),
    teachers,
    filterTeacher,
  };
}
