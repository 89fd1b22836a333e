import { GENERATION_DAY_COUNT } from '../constants/limits';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  listDates,
  type LocalDate,
  type Weekday,
} from './dates';

/** What an editor proposes for a new class or session. */
export const DEFAULT_START_TIME = '17:00';
export const DEFAULT_DURATION_MINUTES = 60;

export interface Recurrence {
  weekdays: readonly Weekday[];
  startDate: LocalDate;
  endDate: LocalDate | null;
}

export function isOccurrenceDate({ weekdays, startDate, endDate }: Recurrence, date: LocalDate): boolean {
  return date >= startDate && (endDate === null || date <= endDate) && weekdays.includes(getWeekday(date));
}

export function listOccurrenceDates(recurrence: Recurrence, range: DateRange): LocalDate[] {
  return listDates(range).filter((date) => isOccurrenceDate(recurrence, date));
}

/** Returns the last date of the rolling window, which starts at the later of `today` and `startDate`. */
export function getGenerationEndDate({ startDate }: Recurrence, today: LocalDate): LocalDate {
  return addDays(getLaterDate(today, startDate), GENERATION_DAY_COUNT - 1);
}

/** Returns the occurrence dates of the rolling window. */
export function listUpcomingOccurrenceDates(recurrence: Recurrence, today: LocalDate): LocalDate[] {
  return listOccurrenceDates(recurrence, {
    startDate: getLaterDate(today, recurrence.startDate),
    endDate: getGenerationEndDate(recurrence, today),
  });
}

/** Counts the occurrences before `today` that a new class, or a start earlier than `previousStartDate`, adds. */
export function countAddedPastOccurrences(
  recurrence: Recurrence,
  previousStartDate: LocalDate | null,
  today: LocalDate,
): number {
  const endDate = addDays(getEarlierDate(previousStartDate ?? today, today), -1);
  return listOccurrenceDates(recurrence, { startDate: recurrence.startDate, endDate }).length;
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday + index) % DAYS_PER_WEEK) as Weekday,
  );
}
