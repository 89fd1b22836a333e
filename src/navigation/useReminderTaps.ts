import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { reminderTargetSchema } from '../core/reminders';
import { useRuntime } from '../hooks/useRuntime';

/** Opens the record of a tapped reminder. It pushes a screen, so that an open form keeps its values. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useRuntime().device;

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const target = reminderTargetSchema.safeParse(data).data;
        if (target?.kind === 'session')
          navigation.dispatch(StackActions.push('SessionDetail', { sessionId: target.id }));
        if (target?.kind === 'plan')
          navigation.dispatch(StackActions.push('PlanEditor', { planId: target.id }));
      }),
    [navigation, notifications],
  );
}
