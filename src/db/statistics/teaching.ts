import { and, count, eq, exists, inArray, min, sql } from 'drizzle-orm';

import { isAttendedMark, MARKS } from '../../core/attendance';
import {
  type DateRange,
  getDatePart,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
  type Weekday,
} from '../../core/dates';
import { splitRange } from '../../core/periods';
import { filterByRange, getWeeklyAverage, type MarkCounts } from '../../core/statistics';
import { type DatabaseContext, getToday } from '../context';
import { isInDateRange } from '../rangeConditions';
import { attendances, sessions } from '../schema';

export interface SessionStatistics {
  heldCount: number;
  weeklyAverage: number;
  /** Empty if no session was held. */
  weeks: (DateRange & { heldCount: number })[];
}

interface DailyCount {
  date: LocalDate;
  heldCount: number;
}

function sumHeldCounts(days: readonly DailyCount[]): number {
  return days.reduce((sum, { heldCount }) => sum + heldCount, 0);
}

/** A session is held when someone was present or late. */
function listDailyHeldCounts({ db }: DatabaseContext, range: DateRange): DailyCount[] {
  const date = sql<LocalDate>`substr(${sessions.startsAt}, 1, 10)`;
  const attendedMarks = db
    .select({ sessionId: attendances.sessionId })
    .from(attendances)
    .where(
      and(eq(attendances.sessionId, sessions.id), inArray(attendances.mark, MARKS.filter(isAttendedMark))),
    );
  return db
    .select({ date, heldCount: count() })
    .from(sessions)
    .where(and(isInDateRange(sessions.startsAt, range), exists(attendedMarks)))
    .groupBy(date)
    .orderBy(date)
    .all();
}

export function getSessionStatistics(
  context: DatabaseContext,
  range: DateRange,
  firstWeekday: Weekday,
): SessionStatistics {
  const days = listDailyHeldCounts(context, range);
  const firstStart = context.db
    .select({ startsAt: min(sessions.startsAt) })
    .from(sessions)
    .get()?.startsAt;
  const lastDay = days[days.length - 1];
  if (!lastDay || !firstStart) return { heldCount: 0, weeklyAverage: 0, weeks: [] };

  // Weeks before the notebook's first session and weeks still to come would lower the average.
  const elapsedRange = {
    startDate: getLaterDate(range.startDate, getDatePart(firstStart)),
    endDate: getEarlierDate(range.endDate, getLaterDate(getToday(context), lastDay.date)),
  };
  const heldCount = sumHeldCounts(days);
  return {
    heldCount,
    weeklyAverage: getWeeklyAverage(heldCount, elapsedRange),
    weeks: splitRange(elapsedRange, 'week', firstWeekday).map((week) => ({
      ...week,
      heldCount: sumHeldCounts(filterByRange(days, week)),
    })),
  };
}

export function countMarks({ db }: DatabaseContext, range: DateRange): MarkCounts {
  const rows = db
    .select({ mark: attendances.mark, markCount: count() })
    .from(sessions)
    .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
    .where(isInDateRange(sessions.startsAt, range))
    .groupBy(attendances.mark)
    .all();
  const markCounts: MarkCounts = { present: 0, late: 0, absent_excused: 0, absent_unexcused: 0 };
  for (const { mark, markCount } of rows) markCounts[mark] = markCount;
  return markCounts;
}
