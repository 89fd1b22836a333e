import { addMinutes, getTimePart, type LocalDateTime } from '../core/dates';
import type { Localization } from '.';

const MAX_LISTED_NAME_COUNT = 2;

export function formatSessionName(
  { t }: Localization,
  { name, isMakeup }: { name: string; isMakeup: boolean },
): string {
  return isMakeup ? t('common.makeupName', { name }) : name;
}

export function formatTimeRange(
  { formatter }: Localization,
  { startsAt, durationMinutes }: { startsAt: LocalDateTime; durationMinutes: number },
): string {
  return [startsAt, addMinutes(startsAt, durationMinutes)]
    .map((dateTime) => formatter.formatTime(getTimePart(dateTime)))
    .join('–');
}

/** Lists the names of a small roster, and counts a larger one. Names are never shortened. */
export function formatRoster({ t, formatter }: Localization, roster: { studentName: string }[]): string {
  if (roster.length === 0 || roster.length > MAX_LISTED_NAME_COUNT)
    return t('common.studentCount', { count: roster.length });
  return formatter
    .sortByName(
      roster.map(({ studentName }) => studentName),
      (name) => name,
    )
    .join(t('common.listSeparator'));
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For a date that stands as a heading: Spanish and Vietnamese months and weekdays are lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
