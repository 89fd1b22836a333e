import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ReminderPermissionBanner } from '../../../components/ReminderPermissionBanner';
import { SwitchRow, useField } from '../../../components/ui';
import { getTimePart, toLocalDateTime } from '../../../core/dates';
import { getPlanReminderTimeMs } from '../../../core/reminders';
import type { PlanInput } from '../../../db/plans/savePlan';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { useNow } from '../../../hooks/useNow';
import { useReminderPermission } from '../../../hooks/useReminderPermission';

/** Shows when the reminder fires. Turning it on asks for the notification permission if that is undetermined. */
export function ReminderField({ control }: { control: Control<PlanInput> }): ReactNode {
  const { t, formatter } = useLocalization();
  const { reminderLeadMinutes } = useProfile();
  const now = useNow();
  const { permission, requestPermission } = useReminderPermission();
  const { value: hasReminder, setValue } = useField<boolean, PlanInput>({ control, name: 'hasReminder' });
  const [dueDate, dueTime = null] = useWatch({ control, name: ['dueDate', 'dueTime'] });

  function formatHint(): string {
    if (!dueDate) return t('planner.editor.reminderNeedsDate');
    const firesAt = toLocalDateTime(
      new Date(getPlanReminderTimeMs({ dueDate, dueTime }, reminderLeadMinutes)),
    );
    if (firesAt <= now) return t('planner.editor.reminderPassed');
    return t('planner.editor.reminderAt', {
      date: formatter.formatDate(firesAt, 'weekdayDayMonth'),
      time: formatter.formatTime(getTimePart(firesAt)),
    });
  }

  function handleChange(isEnabled: boolean): void {
    setValue(isEnabled);
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <SwitchRow
        title={t('planner.editor.reminder')}
        subtitle={hasReminder ? formatHint() : undefined}
        value={hasReminder ?? false}
        onChange={handleChange}
      />
      {hasReminder && <ReminderPermissionBanner />}
    </>
  );
}
