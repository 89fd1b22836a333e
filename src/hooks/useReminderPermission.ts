import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  getReminderPermission,
  type ReminderPermission,
  requestReminderPermission,
} from '../workflows/reminderPermission';
import { useCommand } from './useCommand';
import { useRuntime } from './useRuntime';

interface ReminderPermissionState {
  /** Null until the device has answered. */
  permission: ReminderPermission | null;
  requestPermission: () => void;
}

/** Reads the permission at each revision, which increases after a request and on foreground. */
export function useReminderPermission(): ReminderPermissionState {
  const { device, notebookStore } = useRuntime();
  const revision = useStore(notebookStore, (state) => state.revision);
  const runCommand = useCommand();
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  useEffect(() => {
    let isCurrent = true;
    getReminderPermission({ device }).then(
      (result) => {
        if (isCurrent) setPermission(result);
      },
      (error: unknown) => console.warn('Reading the notification permission failed', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [device, revision]);

  function requestPermission(): void {
    if (permission === null || permission === 'granted') return;
    void runCommand((context) => requestReminderPermission(context, permission));
  }

  return { permission, requestPermission };
}
