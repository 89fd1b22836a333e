import { count, gte, isNotNull } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import type { LocalDate } from '../../core/dates';
import type { DayOff } from '../../core/daysOff';
import type { DatabaseContext } from '../context';
import { listClassOptions } from '../options';
import { dayOffClasses, daysOff, sessions } from '../schema';

export interface DayOffSummary extends DayOff {
  classNames: string[];
  cancelledSessionCount: number;
}

/** Returns days off in date order, leaving out those that end before `firstDate`. */
export function listDaysOff({ db }: DatabaseContext, firstDate?: LocalDate): DayOff[] {
  const limits = groupBy(db.select().from(dayOffClasses).all(), ({ dayOffId }) => dayOffId);
  return db
    .select()
    .from(daysOff)
    .where(firstDate === undefined ? undefined : gte(daysOff.endDate, firstDate))
    .orderBy(daysOff.startDate)
    .all()
    .map(({ isClassLimited, ...dayOff }) => ({
      ...dayOff,
      classIds: isClassLimited ? (limits.get(dayOff.id) ?? []).map(({ classId }) => classId) : null,
    }));
}

export function listDayOffSummaries(context: DatabaseContext): DayOffSummary[] {
  const classOptions = listClassOptions(context);
  const sessionCounts = context.db
    .select({ dayOffId: sessions.dayOffId, sessionCount: count() })
    .from(sessions)
    .where(isNotNull(sessions.dayOffId))
    .groupBy(sessions.dayOffId)
    .all();
  return listDaysOff(context).map((dayOff) => ({
    ...dayOff,
    classNames: classOptions.filter(({ id }) => dayOff.classIds?.includes(id)).map(({ name }) => name),
    cancelledSessionCount: sessionCounts.find(({ dayOffId }) => dayOffId === dayOff.id)?.sessionCount ?? 0,
  }));
}
