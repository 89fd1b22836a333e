import { eq, min, type SQL, sql } from 'drizzle-orm';

import { type Mark, MARKS } from '../../core/attendance';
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
import { attendances, sessions } from '../schema';
import { isAttended, sessionDate, startsWithin } from '../sessions/sessionExpressions';

export interface SessionStatistics {
  heldCount: number;
  weeklyAverage: number;
  /** Empty if no session was held. */
  weeks: (DateRange & { heldCount: number })[];
}

export interface TeachingStatistics {
  sessions: SessionStatistics;
  markCounts: MarkCounts;
}

interface DailyCounts extends MarkCounts {
  date: LocalDate;
  heldCount: number;
}

function mapMarks<Value>(getValue: (mark: Mark) => Value): Record<Mark, Value> {
  return Object.fromEntries(MARKS.map((mark) => [mark, getValue(mark)])) as Record<Mark, Value>;
}

function sumCounts(days: readonly DailyCounts[], key: Mark | 'heldCount'): number {
  return days.reduce((sum, day) => sum + day[key], 0);
}

/** Counts sessions and marks in one statement, because looking up the marks dominates the time. */
function listDailyCounts({ db }: DatabaseContext, range: DateRange): DailyCounts[] {
  return db
    .select({
      date: sessionDate,
      heldCount: sql<number>`count(distinct ${sessions}.rowid) filter (where ${isAttended})`,
      ...mapMarks((mark): SQL<number> => sql`count(*) filter (where ${eq(attendances.mark, mark)})`),
    })
    .from(sessions)
    .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
    .where(startsWithin(range))
    .groupBy(sessionDate)
    .orderBy(sessionDate)
    .all();
}

/** Excludes days before the notebook's first session and days still to come, which would lower the average. */
function getElapsedRange(context: DatabaseContext, range: DateRange, lastHeldDate: LocalDate): DateRange {
  const firstSession = context.db
    .select({ startsAt: min(sessions.startsAt) })
    .from(sessions)
    .get();
  return {
    startDate: getLaterDate(range.startDate, getDatePart(firstSession?.startsAt ?? range.startDate)),
    endDate: getEarlierDate(range.endDate, getLaterDate(getToday(context), lastHeldDate)),
  };
}

export function getTeachingStatistics(
  context: DatabaseContext,
  range: DateRange,
  firstWeekday: Weekday,
): TeachingStatistics {
  const days = listDailyCounts(context, range);
  const markCounts = mapMarks((mark) => sumCounts(days, mark));
  const heldCount = sumCounts(days, 'heldCount');
  const lastHeldDate = days.filter((day) => day.heldCount > 0).pop()?.date;
  const elapsedRange = getElapsedRange(context, range, lastHeldDate ?? range.startDate);
  const weekRanges = heldCount === 0 ? [] : splitRange(elapsedRange, 'week', firstWeekday);
  const weeks = weekRanges.map((week) => ({
    ...week,
    heldCount: sumCounts(filterByRange(days, week), 'heldCount'),
  }));
  return {
    markCounts,
    sessions: { heldCount, weeklyAverage: getWeeklyAverage(heldCount, elapsedRange), weeks },
  };
}
