import { sql } from 'drizzle-orm';

import { joinDateTime, type LocalTime } from '../../core/dates';
import { listUpcomingOccurrenceDates, type Recurrence } from '../../core/recurrence';
import { type DatabaseContext, getToday } from '../context';
import { sessions } from '../schema';
import { type Booking, type Clash, listClashes } from '../sessions/clashes';

export interface ClassBooking extends Booking, Recurrence {
  /** Null while the class is being created. */
  classId: string | null;
  startTime: LocalTime;
}

/** Returns the sessions of other classes that clash with an occurrence in the rolling window. */
export function listClassClashes(context: DatabaseContext, booking: ClassBooking): Clash[] {
  const { classId, startTime } = booking;
  const startTimes = listUpcomingOccurrenceDates(booking, getToday(context)).map((date) =>
    joinDateTime(date, startTime),
  );
  return listClashes(
    context,
    booking,
    startTimes,
    classId === null ? undefined : sql`${sessions.classId} is not ${classId}`,
  );
}
