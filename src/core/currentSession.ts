import type { SessionStatus } from './attendance';
import { addMinutes, type LocalDateTime } from './dates';

/** An unmarked session stays current for this long after its end, since tutors mark between lessons. */
export const MARKING_GRACE_MINUTES = 30;

interface TimedSession {
  startsAt: LocalDateTime;
  durationMinutes: number;
  status: SessionStatus;
  roster: readonly unknown[];
}

export function getSessionEnd({
  startsAt,
  durationMinutes,
}: Pick<TimedSession, 'startsAt' | 'durationMinutes'>): LocalDateTime {
  return addMinutes(startsAt, durationMinutes);
}

/**
 * Returns the last of the time-ordered `sessions` that is in progress, or else has just ended unmarked.
 * Marking a session never makes another one current, so a double tap cannot mark two.
 */
export function findCurrentSession<Session extends TimedSession>(
  sessions: readonly Session[],
  now: LocalDateTime,
): Session | null {
  const startedSessions = sessions
    .filter(({ startsAt, status }) => startsAt <= now && status !== 'cancelled')
    .reverse();
  const runningSessions = startedSessions.filter((session) => getSessionEnd(session) > now);
  const runningSession = runningSessions.find(({ roster }) => roster.length > 0) ?? runningSessions[0];
  if (runningSession) return runningSession;

  const graceStart = addMinutes(now, -MARKING_GRACE_MINUTES);
  const endedSession = startedSessions.find(
    (session) => session.roster.length > 0 && getSessionEnd(session) > graceStart,
  );
  return endedSession?.status === 'scheduled' ? endedSession : null;
}
