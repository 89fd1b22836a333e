import type { AbsenceState } from '../core/attendance';
import type { LocalDateTime } from '../core/dates';
import type { Localization } from '.';

export function formatMissedLesson(
  { t, formatter }: Localization,
  { sessionName, startsAt }: { sessionName: string; startsAt: LocalDateTime },
): string {
  return t('absences.missed', { name: sessionName, date: formatter.formatDate(startsAt, 'dayMonth') });
}

/** Returns null for an absence without a make-up. */
export function formatMakeup(
  { t, formatter }: Localization,
  { state, makeupStartsAt }: { state: AbsenceState; makeupStartsAt: LocalDateTime | null },
): string | null {
  if (makeupStartsAt === null) return null;
  const date = formatter.formatDate(makeupStartsAt, 'dayMonth');
  return state === 'waived' ? t('absences.makeupMissed', { date }) : t('absences.makeupOn', { date });
}
