import { eq, inArray, min, type SQL, sql } from 'drizzle-orm';

import { isAttendedMark, type Mark, MARKS } from '../../core/attendance';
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
  const isAttended = inArray(attendances.mark, MARKS.filter(isAttendedMark));
  // Grouped in index order first, which leaves fewer rows to sort and needs no count of distinct sessions.
  const sessionCounts = db
    .select({
      date: sql<LocalDate>`substr(${sessions.startsAt}, 1, 10)`.as('date'),
      isHeld: sql<number>`max(${isAttended})`.as('is_held'),
      ...mapMarks((mark) => sql<number>`sum(${eq(attendances.mark, mark)})`.as(mark)),
    })
    .from(sessions)
    .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
    .where(isInDateRange(sessions.startsAt, range))
    .groupBy(sessions.startsAt, sessions.id)
    .as('session_counts');
  return db
    .select({
      date: sessionCounts.date,
      heldCount: sql<number>`sum(${sessionCounts.isHeld})`,
      ...mapMarks((mark): SQL<number> => sql`sum(${sessionCounts[mark]})`),
    })
    .from(sessionCounts)
    .groupBy(sql`${sessionCounts.date}`)
    .orderBy(sql`${sessionCounts.date}`)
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
