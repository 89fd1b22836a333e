import { useEffect } from 'react';

import { getDatePart } from '../core/dates';
import { deleteTemporaryFiles } from '../workflows/temporaryFiles';
import { useRuntime } from './useRuntime';

const CLOCK_TICK_MS = 5000;

/** Loads settings and the notebook, and keeps the time and schedule current across midnight and the background. */
export function useAppLifecycle(): void {
  const { device, clockStore, lockStore, notebookStore, settingsStore } = useRuntime();

  useEffect(() => {
    deleteTemporaryFiles(device);
    void settingsStore.getState().load();
    void lockStore.getState().load();
    void notebookStore.getState().open();
    return () => notebookStore.getState().notebook?.close();
  }, [device, lockStore, notebookStore, settingsStore]);

  useEffect(() => {
    const { tick } = clockStore.getState();
    const { refreshSchedule } = notebookStore.getState();
    const interval = setInterval(tick, CLOCK_TICK_MS);
    const unsubscribeFromClock = clockStore.subscribe((current, previous) => {
      if (getDatePart(current.now) !== getDatePart(previous.now)) refreshSchedule();
    });
    const unsubscribeFromAppState = device.appState.subscribe((status) => {
      if (status !== 'active') return;
      settingsStore.getState().refreshDeviceLocale();
      tick();
      refreshSchedule();
    });
    return () => {
      clearInterval(interval);
      unsubscribeFromClock();
      unsubscribeFromAppState();
    };
  }, [device, clockStore, notebookStore, settingsStore]);
}
