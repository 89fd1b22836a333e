import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMinuteOfDay,
  getTimePart,
  getWeekRange,
  type LocalDate,
  type LocalDateTime,
  MINUTES_PER_DAY,
  type Weekday,
} from './dates';

const SLOT_MINUTES = 30;
/** A shorter session is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;
/** The span of the day that fits on a small phone. */
const VISIBLE_MINUTES = 360;
const DEFAULT_FIRST_MINUTE = 9 * 60;
const EPOCH_DATE = '2000-01-01';

interface TimedSession {
  startsAt: LocalDateTime;
  durationMinutes: number;
}

export interface SessionBlock<Session> {
  session: Session;
  startMinute: number;
  endMinute: number;
  /** Overlapping sessions divide their day's width into `columnCount` columns. */
  columnIndex: number;
  columnCount: number;
  /** Equal for the blocks of a day that overlap, directly or through one another. */
  clusterIndex: number;
}

function getStartMinute({ startsAt }: TimedSession): number {
  return getMinuteOfDay(getTimePart(startsAt));
}

/** Lays out the sessions of one day, which must be in time order. A block ends at midnight at the latest. */
export function layOutDay<Session extends TimedSession>(
  sessions: readonly Session[],
): SessionBlock<Session>[] {
  const blocks: SessionBlock<Session>[] = [];
  let overlappingBlocks: SessionBlock<Session>[] = [];
  let columnEndMinutes: number[] = [];
  let clusterIndex = -1;

  for (const session of sessions) {
    const startMinute = Math.min(getStartMinute(session), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    const endMinute = Math.min(
      startMinute + Math.max(session.durationMinutes, MIN_BLOCK_MINUTES),
      MINUTES_PER_DAY,
    );
    if (columnEndMinutes.every((minute) => minute <= startMinute)) {
      overlappingBlocks = [];
      columnEndMinutes = [];
      clusterIndex += 1;
    }
    const freeIndex = columnEndMinutes.findIndex((minute) => minute <= startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = endMinute;

    const block = { session, startMinute, endMinute, columnIndex, columnCount: 1, clusterIndex };
    blocks.push(block);
    overlappingBlocks.push(block);
    for (const overlappingBlock of overlappingBlocks) overlappingBlock.columnCount = columnEndMinutes.length;
  }
  return blocks;
}

/** Returns the earliest start time from which the most sessions are visible, as a minute of the day. */
export function getFirstVisibleMinute(sessions: readonly TimedSession[]): number {
  const startMinutes = sessions.map(getStartMinute).sort((left, right) => left - right);
  const visibleCounts = startMinutes.map(
    (firstMinute) =>
      startMinutes.filter((minute) => minute >= firstMinute && minute < firstMinute + VISIBLE_MINUTES).length,
  );
  return startMinutes[visibleCounts.indexOf(Math.max(...visibleCounts))] ?? DEFAULT_FIRST_MINUTE;
}

/** Returns the start of the half-hour slot that contains `minuteOfDay`, clamped to the day. */
export function getSlotMinute(minuteOfDay: number): number {
  const slotMinute = Math.floor(minuteOfDay / SLOT_MINUTES) * SLOT_MINUTES;
  return Math.min(Math.max(slotMinute, 0), MINUTES_PER_DAY - SLOT_MINUTES);
}

/** Numbers weeks consecutively, so that a pager can address them. getWeekStartDate is the inverse. */
export function getWeekIndex(date: LocalDate, firstWeekday: Weekday): number {
  return Math.floor(countDaysBetween(getWeekStartDate(0, firstWeekday), date) / DAYS_PER_WEEK);
}

export function getWeekStartDate(weekIndex: number, firstWeekday: Weekday): LocalDate {
  return addDays(getWeekRange(EPOCH_DATE, firstWeekday).startDate, weekIndex * DAYS_PER_WEEK);
}
