import { addDays as addDaysToInstant } from 'date-fns/addDays';
import { addMonths as addMonthsToInstant } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';

/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm` on the wall clock, with no offset. */
export type LocalDateTime = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function toLocalDate(instant: Date): LocalDate {
  return `${padNumber(instant.getFullYear(), 4)}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return joinDateTime(toLocalDate(instant), toLocalTime(instant.getHours() * 60 + instant.getMinutes()));
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

export function getMonthPart(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the instant of `dateTime` in the device's time zone. */
export function parseLocalDateTime(dateTime: LocalDateTime): Date {
  return new Date(
    Number(dateTime.slice(0, 4)),
    Number(dateTime.slice(5, 7)) - 1,
    Number(dateTime.slice(8, 10)),
    Number(dateTime.slice(11, 13)),
    Number(dateTime.slice(14, 16)),
  );
}

/** Returns noon of `date`, because daylight saving skips midnight in zones such as America/Santiago. */
export function parseLocalDate(date: LocalDate): Date {
  return parseLocalDateTime(joinDateTime(date, '12:00'));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDaysToInstant(parseLocalDate(date), dayCount));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return getMonthPart(toLocalDate(addMonthsToInstant(parseLocalDate(`${month}-01`), monthCount)));
}

/** Wall-clock arithmetic: a daylight-saving change in between does not shift the result. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const minutes = getMinuteOfDay(getTimePart(dateTime)) + minuteCount;
  const dayCount = Math.floor(minutes / MINUTES_PER_DAY);
  return joinDateTime(
    addDays(getDatePart(dateTime), dayCount),
    toLocalTime(minutes - dayCount * MINUTES_PER_DAY),
  );
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getWeekday(date: LocalDate): Weekday {
  return parseLocalDate(date).getDay() as Weekday;
}

export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const startDate = toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}
