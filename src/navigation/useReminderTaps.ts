import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { type ReminderTarget, reminderTargetSchema } from '../core/reminders';
import { useRuntime } from '../hooks/useRuntime';

/**
 * Opens the record of a tapped reminder. It pushes a screen, so that an open form keeps its values, and
 * waits until no sheet is open, because the screen would appear beneath it.
 */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { device, overlayStore } = useRuntime();

  useEffect(() => {
    let pendingTarget: ReminderTarget | undefined;

    function openPendingTarget(): void {
      if (pendingTarget === undefined || overlayStore.getState().sheetIds.length > 0) return;
      const { kind, id } = pendingTarget;
      pendingTarget = undefined;
      navigation.dispatch(
        kind === 'session'
          ? StackActions.push('SessionDetail', { sessionId: id })
          : StackActions.push('PlanEditor', { planId: id }),
      );
    }

    const unsubscribeFromSheets = overlayStore.subscribe(openPendingTarget);
    const unsubscribeFromTaps = device.notifications.subscribeToTaps((data) => {
      pendingTarget = reminderTargetSchema.safeParse(data).data;
      openPendingTarget();
    });
    return () => {
      unsubscribeFromSheets();
      unsubscribeFromTaps();
    };
  }, [navigation, device, overlayStore]);
}
