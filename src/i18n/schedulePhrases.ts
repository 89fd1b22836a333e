import { type DateRange, joinDateTime, type LocalDate, type LocalTime } from '../core/dates';
import { listWeekdays, type Recurrence } from '../core/recurrence';
import type { Localization } from '.';
import { formatTimeRange, joinDetails } from './phrases';

/** "Mon, Wed · 17:00–18:00", with the weekdays in the locale's order. */
export function formatWeeklySchedule(
  localization: Localization,
  {
    weekdays,
    startDate,
    startTime,
    durationMinutes,
  }: Recurrence & { startTime: LocalTime; durationMinutes: number },
): string {
  const { t, formatter } = localization;
  if (weekdays.length === 0) return t('classes.noWeekdays');
  const weekdayNames = listWeekdays(formatter.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday));
  return joinDetails(
    weekdayNames.join(t('common.listSeparator')),
    formatTimeRange(localization, { startsAt: joinDateTime(startDate, startTime), durationMinutes }),
  );
}

/** Leaves out the year if both ends are in the year of `referenceDate`. */
export function formatDateSpan(
  { formatter }: Localization,
  { startDate, endDate }: DateRange,
  referenceDate: LocalDate,
): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  const style = dates.every((date) => date.startsWith(referenceDate.slice(0, 4))) ? 'dayMonth' : 'medium';
  return dates.map((date) => formatter.formatDate(date, style)).join(' – ');
}
