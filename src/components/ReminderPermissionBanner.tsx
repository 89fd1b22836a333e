import type { ReactNode } from 'react';

import { useLocalization } from '../hooks/useLocalization';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { Banner } from './ui';

const BANNER_STYLES = {
  undetermined: { tone: 'primary', icon: 'notifications-outline' },
  denied: { tone: 'warning', icon: 'notifications-off-outline' },
  inexact: { tone: 'warning', icon: 'alarm-outline' },
} as const;

/** Explains why reminders cannot fire on time. With `isInvitationOnly`, it shows only before the first prompt. */
export function ReminderPermissionBanner({ isInvitationOnly }: { isInvitationOnly?: boolean }): ReactNode {
  const { t } = useLocalization();
  const { permission, requestPermission } = useReminderPermission();
  if (permission === null || permission === 'granted') return null;
  if (isInvitationOnly && permission !== 'undetermined') return null;
  return (
    <Banner
      {...BANNER_STYLES[permission]}
      title={t(`reminders.${permission}.title`)}
      message={t(`reminders.${permission}.message`)}
      action={{ label: t(`reminders.${permission}.action`), onPress: requestPermission }}
    />
  );
}
