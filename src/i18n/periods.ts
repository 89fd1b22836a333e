import { type DateRange, getMonthPart } from '../core/dates';
import { getCalendarRange, getQuarterNumber, isSameRange, isWholeMonths } from '../core/periods';
import type { Localization } from '.';

/** Names a calendar month, quarter or year, and otherwise gives both ends. */
export function formatPeriod({ t, formatter }: Localization, range: DateRange): string {
  const { startDate, endDate } = range;
  const year = startDate.slice(0, 4);
  if (isSameRange(range, getCalendarRange('month', startDate)))
    return formatter.formatDate(startDate, 'monthYear');
  if (isSameRange(range, getCalendarRange('quarter', startDate)))
    return t('statistics.quarterTitle', { quarter: getQuarterNumber(startDate), year });
  if (isSameRange(range, getCalendarRange('year', startDate))) return t('statistics.yearTitle', { year });
  if (startDate === endDate) return formatter.formatDate(startDate);
  return `${formatter.formatDate(startDate)} – ${formatter.formatDate(endDate)}`;
}

/** `Aug – Jan` or `3 Aug – 11 Jan`. */
export function formatShortPeriod({ formatter }: Localization, range: DateRange): string {
  const style = isWholeMonths(range) ? 'shortMonth' : 'dayMonth';
  const start = formatter.formatDate(range.startDate, style);
  const isSingleUnit =
    style === 'shortMonth'
      ? getMonthPart(range.startDate) === getMonthPart(range.endDate)
      : range.startDate === range.endDate;
  return isSingleUnit ? start : `${start} – ${formatter.formatDate(range.endDate, style)}`;
}
