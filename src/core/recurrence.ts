import { GENERATION_DAY_COUNT } from '../constants/limits';
import {
  addDays,
  type DateRange,
  getLaterDate,
  getWeekday,
  listDates,
  type LocalDate,
  type Weekday,
} from './dates';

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
