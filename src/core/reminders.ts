import { z } from 'zod';

import {
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  parseLocalDateTime,
  toLocalDateTime,
} from './dates';

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const SESSION_WINDOW_MS = 14 * MS_PER_DAY;
/** The system may drop or reject a trigger that is nearer than this. */
const MIN_DELAY_MS = 5000;
const ALL_DAY_REMINDER_TIME = '09:00';

/** The record that a notification opens. */
export const reminderTargetSchema = z.object({ kind: z.enum(['session', 'plan']), id: z.string() });
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

interface ReminderSession {
  startsAt: LocalDateTime;
}

interface ReminderPlan {
  dueDate: LocalDate;
  dueTime: LocalTime | null;
}

export interface ReminderSources<Session, Plan> {
  leadMinutes: number;
  sessions: readonly Session[];
  plans: readonly Plan[];
}

/** A `renewal` asks the user to open the app, which schedules the reminders that did not fit. */
export type Reminder<Session, Plan> = { timeMs: number } & (
  { kind: 'session'; session: Session } | { kind: 'plan'; plan: Plan } | { kind: 'renewal' }
);

/** The lead is elapsed time, so it has the same length across a daylight-saving change. */
function subtractLead(dateTime: LocalDateTime, leadMinutes: number): number {
  return parseLocalDateTime(dateTime).getTime() - leadMinutes * MS_PER_MINUTE;
}

/** A plan without a time is announced on the morning of its date, with no lead. */
export function getPlanReminderTimeMs({ dueDate, dueTime }: ReminderPlan, leadMinutes: number): number {
  return subtractLead(
    joinDateTime(dueDate, dueTime ?? ALL_DAY_REMINDER_TIME),
    dueTime === null ? 0 : leadMinutes,
  );
}

/** A session that starts at or before the returned time is too near for a reminder. */
export function getReminderCutoff(now: Date, leadMinutes: number): LocalDateTime {
  return toLocalDateTime(new Date(now.getTime() + MIN_DELAY_MS + leadMinutes * MS_PER_MINUTE));
}

function compareTimes(left: { timeMs: number }, right: { timeMs: number }): number {
  return left.timeMs - right.timeMs;
}

/** Returns one day before the first omitted reminder, but after the scheduled reminders that precede it. */
function getRenewalTimeMs(scheduled: readonly { timeMs: number }[], firstOmittedTimeMs: number): number {
  const earlierTimes = scheduled.map(({ timeMs }) => timeMs).filter((timeMs) => timeMs <= firstOmittedTimeMs);
  return Math.max(firstOmittedTimeMs - MS_PER_DAY, Math.max(...earlierTimes) + MS_PER_MINUTE);
}

/**
 * Returns the soonest reminders for 14 days of sessions and for all plans, in time order and at most
 * MAX_REMINDER_COUNT. If any source is omitted, one of them is a renewal.
 */
export function buildReminderSchedule<Session extends ReminderSession, Plan extends ReminderPlan>(
  { leadMinutes, sessions, plans }: ReminderSources<Session, Plan>,
  now: Date,
): Reminder<Session, Plan>[] {
  const reminders = [
    ...sessions.map((session) => ({
      kind: 'session' as const,
      session,
      timeMs: subtractLead(session.startsAt, leadMinutes),
    })),
    ...plans.map((plan) => ({
      kind: 'plan' as const,
      plan,
      timeMs: getPlanReminderTimeMs(plan, leadMinutes),
    })),
  ]
    .filter(({ timeMs }) => timeMs >= now.getTime() + MIN_DELAY_MS)
    .sort(compareTimes);

  const windowEnd = toLocalDateTime(new Date(now.getTime() + SESSION_WINDOW_MS));
  const candidates = reminders.filter(
    (reminder) => reminder.kind === 'plan' || reminder.session.startsAt <= windowEnd,
  );
  const isComplete = candidates.length === reminders.length && candidates.length <= MAX_REMINDER_COUNT;
  const scheduled = isComplete ? candidates : candidates.slice(0, MAX_REMINDER_COUNT - 1);

  const firstOmitted = reminders.find((reminder) => !scheduled.includes(reminder));
  if (firstOmitted === undefined) return scheduled;
  const renewal = { kind: 'renewal' as const, timeMs: getRenewalTimeMs(scheduled, firstOmitted.timeMs) };
  return [...scheduled, renewal].sort(compareTimes);
}
