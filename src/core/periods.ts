import { z } from 'zod';

import {
  addDays,
  addMonths,
  countDaysBetween,
  type DateRange,
  getEarlierDate,
  getMonthPart,
  getMonthRange,
  getWeekRange,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from './dates';
import { dateSchema, withCode } from './validation';

export const CALENDAR_UNITS = ['month', 'quarter', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];
export type BucketUnit = 'week' | CalendarUnit;

const MONTH_COUNTS: Record<CalendarUnit, number> = { month: 1, quarter: 3, year: 12 };

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, withCode('endBeforeStart', 'endDate'));

/** January of year 0 is 0. */
function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function createMonthsRange(firstMonth: LocalMonth, monthCount: number): DateRange {
  return {
    startDate: `${firstMonth}-01`,
    endDate: getMonthRange(addMonths(firstMonth, monthCount - 1)).endDate,
  };
}

export function countMonths({ startDate, endDate }: DateRange): number {
  return getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

export function isWholeMonths({ startDate, endDate }: DateRange): boolean {
  return startDate.endsWith('-01') && addDays(endDate, 1).endsWith('-01');
}

/** Returns 1 to 4. */
export function getQuarterNumber(date: LocalDate): number {
  return Math.ceil(Number(date.slice(5, 7)) / MONTH_COUNTS.quarter);
}

/** Returns the month, quarter or year that contains `date`. */
export function getCalendarRange(unit: CalendarUnit, date: LocalDate): DateRange {
  const monthCount = MONTH_COUNTS[unit];
  return createMonthsRange(addMonths(getMonthPart(date), -(getMonthIndex(date) % monthCount)), monthCount);
}

/** Moves `range` by `stepCount` times its own length: in months if it consists of whole months, otherwise in days. */
export function shiftRange(range: DateRange, stepCount: number): DateRange {
  if (isWholeMonths(range)) {
    const monthCount = countMonths(range);
    return createMonthsRange(addMonths(getMonthPart(range.startDate), stepCount * monthCount), monthCount);
  }
  const dayCount = stepCount * countDays(range);
  return { startDate: addDays(range.startDate, dayCount), endDate: addDays(range.endDate, dayCount) };
}

/** Splits `range` at the boundaries of `unit`. The first and last parts may be shorter than the unit. */
export function splitRange(range: DateRange, unit: BucketUnit, firstWeekday: Weekday): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const unitRange =
      unit === 'week' ? getWeekRange(startDate, firstWeekday) : getCalendarRange(unit, startDate);
    parts.push({ startDate, endDate: getEarlierDate(unitRange.endDate, range.endDate) });
    startDate = addDays(unitRange.endDate, 1);
  }
  return parts;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'lastSixMonths', 'thisYear', 'lastYear'] as const;

export function getPresetRange(preset: (typeof RANGE_PRESETS)[number], today: LocalDate): DateRange {
  const month = getCalendarRange('month', today);
  const year = getCalendarRange('year', today);
  return {
    thisMonth: month,
    lastMonth: shiftRange(month, -1),
    lastSixMonths: { startDate: shiftRange(month, -5).startDate, endDate: month.endDate },
    thisYear: year,
    lastYear: shiftRange(year, -1),
  }[preset];
}
