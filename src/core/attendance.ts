import type { LocalDateTime } from './dates';

export const MARKS = ['present', 'late', 'absent_excused', 'absent_unexcused'] as const;
export type Mark = (typeof MARKS)[number];

export const SESSION_STATUSES = ['scheduled', 'done', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const ABSENCE_STATES = ['open', 'scheduled', 'completed', 'waived'] as const;
export type AbsenceState = (typeof ABSENCE_STATES)[number];

export function isBillableMark(mark: Mark | null): boolean {
  return mark !== null && mark !== 'absent_excused';
}

export function isAttendedMark(mark: Mark | null): boolean {
  return mark === 'present' || mark === 'late';
}

/** Returns the state of an absence whose student has `mark` at its make-up. */
export function getAbsenceStateAtMakeup(mark: Mark | null): AbsenceState {
  if (mark === null) return 'scheduled';
  return isAttendedMark(mark) ? 'completed' : 'waived';
}

export type SessionState = 'upcoming' | 'unmarked' | 'done' | 'cancelled';

/** A session is `unmarked` from its start until its whole roster is marked. */
export function getSessionState(
  { status, startsAt }: { status: SessionStatus; startsAt: LocalDateTime },
  now: LocalDateTime,
): SessionState {
  if (status !== 'scheduled') return status;
  return startsAt <= now ? 'unmarked' : 'upcoming';
}
