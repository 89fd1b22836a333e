import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';

import type { LocalDate, LocalTime } from '../../core/dates';
import { getReminderCutoff, MAX_REMINDER_COUNT, type ReminderSources } from '../../core/reminders';
import { type DatabaseContext, getToday, runTransaction } from '../context';
import { getProfile } from '../profile/profile';
import { plans } from '../schema';
import type { SessionSummary } from '../sessions/listSessions';
import { listUpcomingSessions } from '../sessions/listUpcomingSessions';

export interface RemindedPlan {
  id: string;
  title: string;
  dueDate: LocalDate;
  dueTime: LocalTime | null;
}

/** Loads one session more than can be scheduled, so that the schedule can tell whether it is complete. */
export function getReminderSources(context: DatabaseContext): ReminderSources<SessionSummary, RemindedPlan> {
  const leadMinutes = getProfile(context).reminderLeadMinutes;
  const cutoff = getReminderCutoff(context.getCurrentInstant(), leadMinutes);
  return {
    leadMinutes,
    sessions: listUpcomingSessions(context, cutoff, MAX_REMINDER_COUNT + 1),
    plans: context.db
      .select({
        id: plans.id,
        title: plans.title,
        dueDate: sql<LocalDate>`${plans.dueDate}`,
        dueTime: plans.dueTime,
      })
      .from(plans)
      .where(and(eq(plans.isDone, false), gte(plans.dueDate, getToday(context)), eq(plans.hasReminder, true)))
      .all(),
  };
}

/** Replaces every plan's notificationId. It is device state, so it does not count towards the backup reminder. */
export function savePlanNotificationIds(
  context: DatabaseContext,
  notificationIdByPlanId: ReadonlyMap<string, string>,
): void {
  runTransaction(context, ({ db }) => {
    db.update(plans).set({ notificationId: null }).where(isNotNull(plans.notificationId)).run();
    for (const [planId, notificationId] of notificationIdByPlanId)
      db.update(plans).set({ notificationId }).where(eq(plans.id, planId)).run();
  });
}
