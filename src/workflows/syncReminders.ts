import { getDatePart, type LocalDate, toLocalDate } from '../core/dates';
import { buildReminderSchedule, type Reminder } from '../core/reminders';
import type { Database } from '../db/database';
import {
  getReminderSources,
  type RemindedPlan,
  savePlanNotificationIds,
} from '../db/reminders/reminderSources';
import type { SessionSummary } from '../db/sessions/listSessions';
import type { LocalNotification } from '../device/notifications';
import type { Localization } from '../i18n';
import { formatSessionName, formatTimeRange, joinDetails } from '../i18n/phrases';
import type { WorkflowContext } from './context';
import { getReminderPermission } from './reminderPermission';

type LoadedReminder = Reminder<SessionSummary, RemindedPlan>;

interface AppliedSchedule {
  /** A restored database has no notification ids, even if its schedule is equal. */
  db: Database;
  json: string;
}

/** The text names no student, because it is visible on a locked phone. */
function toNotification(localization: Localization, reminder: LoadedReminder): LocalNotification {
  const { t, formatter } = localization;
  const date = new Date(reminder.timeMs);
  const formatDay = (day: LocalDate): string =>
    day === toLocalDate(date) ? t('common.today') : formatter.formatDate(day, 'weekdayDayMonth');

  if (reminder.kind === 'session') {
    const { session } = reminder;
    return {
      date,
      title: formatSessionName(localization, session),
      body: joinDetails(
        formatDay(getDatePart(session.startsAt)),
        formatTimeRange(localization, session),
        session.location,
      ),
      data: { kind: 'session', id: session.id },
    };
  }
  if (reminder.kind === 'plan') {
    const { id, title, dueDate, dueTime } = reminder.plan;
    const body = joinDetails(formatDay(dueDate), dueTime && formatter.formatTime(dueTime));
    return { date, title, body, data: { kind: 'plan', id } };
  }
  return { date, title: t('reminders.renewal.title'), body: t('reminders.renewal.body'), data: {} };
}

async function replaceNotifications(context: WorkflowContext, reminders: LoadedReminder[]): Promise<void> {
  const { notifications } = context.device;
  await notifications.configure(context.t('reminders.title'));
  await notifications.cancelAll();
  const notificationIdByPlanId = new Map<string, string>();
  for (const reminder of reminders) {
    const notificationId = await notifications.schedule(toNotification(context, reminder));
    if (reminder.kind === 'plan') notificationIdByPlanId.set(reminder.plan.id, notificationId);
  }
  savePlanNotificationIds(context, notificationIdByPlanId);
}

/**
 * Returns a function that makes the device's notifications match the database. Its runs never overlap:
 * each waits for the previous one, and is skipped if a later call is waiting. It never rejects; after a
 * failure, the next call replaces the whole schedule.
 */
export function createReminderSync(): (context: WorkflowContext) => Promise<void> {
  let appliedSchedule: AppliedSchedule | null = null;
  let queue = Promise.resolve();
  let callCount = 0;

  async function applySchedule(context: WorkflowContext): Promise<void> {
    const permission = await getReminderPermission(context);
    const isAllowed = permission === 'granted' || permission === 'inexact';
    const reminders = isAllowed
      ? buildReminderSchedule(getReminderSources(context), context.getCurrentInstant())
      : [];
    // Android makes an alarm exact only if that is permitted when it is scheduled.
    const json = JSON.stringify([permission, reminders.map((reminder) => toNotification(context, reminder))]);
    if (appliedSchedule?.db === context.db && appliedSchedule.json === json) return;

    appliedSchedule = null;
    await replaceNotifications(context, reminders);
    appliedSchedule = { db: context.db, json };
  }

  return function syncReminders(context) {
    callCount += 1;
    const callNumber = callCount;
    queue = queue
      .then(() => (callNumber === callCount ? applySchedule(context) : undefined))
      .catch((error: unknown) => console.warn('Scheduling reminders failed', error));
    return queue;
  };
}
