import { and, eq, gte, inArray } from 'drizzle-orm';

import { addDays, getDatePart, getLaterDate, getTimePart } from '../../core/dates';
import { type DatabaseContext, getToday } from '../context';
import { absences, sessions } from '../schema';
import { getSession } from '../sessions/getSession';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { type AbsenceListItem, getAbsenceListItem } from './listAbsences';
import type { MakeupInput } from './scheduleMakeup';

const MAX_JOINABLE_MAKEUP_COUNT = 10;

export interface MakeupOptions {
  absence: AbsenceListItem;
  /** The missed lesson's time, length and teacher, on the day after the later of today and that lesson. */
  defaults: MakeupInput;
  /** The soonest make-ups from today that still wait for a mark and do not include the student. */
  joinableMakeups: SessionSummary[];
}

export function getMakeupOptions(context: DatabaseContext, absenceId: string): MakeupOptions {
  const today = getToday(context);
  const absence = getAbsenceListItem(context, absenceId);
  const { startsAt, durationMinutes, teacherId } = getSession(context, absence.sessionId);
  const pendingMakeupIds = context.db
    .select({ id: absences.makeupSessionId })
    .from(absences)
    .where(eq(absences.state, 'scheduled'));
  const joinableMakeups = listSessions(context, {
    filter: and(inArray(sessions.id, pendingMakeupIds), gte(sessions.startsAt, today)),
  })
    .filter(({ roster }) => roster.every(({ studentId }) => studentId !== absence.studentId))
    .slice(0, MAX_JOINABLE_MAKEUP_COUNT);
  const date = addDays(getLaterDate(today, getDatePart(startsAt)), 1);
  return {
    absence,
    joinableMakeups,
    defaults: { absenceId, date, startTime: getTimePart(startsAt), durationMinutes, teacherId },
  };
}
