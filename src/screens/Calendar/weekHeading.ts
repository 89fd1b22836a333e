import type { LocalDate } from '../../core/dates';
import { MINUTES_PER_HOUR } from '../../core/dates';
import type { CalendarWeek } from '../../db/calendar/getCalendarWeek';
import type { Localization } from '../../i18n';
import { capitalizeText, joinDetails } from '../../i18n/phrases';

/** The month of `date`, with its year unless that is the year of `today`. */
export function formatMonthTitle({ formatter }: Localization, date: LocalDate, today: LocalDate): string {
  return capitalizeText(
    formatter.formatDate(date, date.startsWith(today.slice(0, 4)) ? 'month' : 'monthYear'),
  );
}

/** "12 sessions · 11.5 h", leaving out cancelled sessions. */
export function formatWeekSummary(
  { t, formatter }: Localization,
  { sessions, filterTeacher }: CalendarWeek,
): string {
  const activeSessions = sessions.filter(({ status }) => status !== 'cancelled');
  const minuteCount = activeSessions.reduce((sum, { durationMinutes }) => sum + durationMinutes, 0);
  return joinDetails(
    filterTeacher?.name,
    t('common.sessionCount', { count: activeSessions.length }),
    minuteCount > 0 &&
      t('calendar.hours', { hours: formatter.formatNumber(minuteCount / MINUTES_PER_HOUR, 2) }),
  );
}
