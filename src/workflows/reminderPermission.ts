import type { NotificationPermission } from '../device/notifications';
import { runDeviceOperation, type WorkflowContext } from './context';

/** `inexact` is granted, but Android may deliver reminders late. */
export type ReminderPermission = NotificationPermission | 'inexact';

export async function getReminderPermission({
  device: { notifications },
}: Pick<WorkflowContext, 'device'>): Promise<ReminderPermission> {
  const permission = await notifications.getPermission();
  if (permission !== 'granted') return permission;
  return (await notifications.canScheduleExactly()) ? 'granted' : 'inexact';
}

/** Opens the system prompt or settings page that can change `permission` to `granted`. */
export function requestReminderPermission(
  { device: { notifications, links }, t }: WorkflowContext,
  permission: Exclude<ReminderPermission, 'granted'>,
): Promise<void> {
  return runDeviceOperation('notificationsFailed', async () => {
    if (permission === 'denied') return links.openSystemSettings();
    if (permission === 'inexact') return notifications.requestExactScheduling();
    await notifications.configure(t('reminders.title'));
    await notifications.requestPermission();
  });
}
