import { createContext } from 'react';
import type { StoreApi } from 'zustand';

import type { DeviceServices } from '../device';
import { type ClockState, createClockStore } from './clockStore';
import { createLockStore, type LockState } from './lockStore';
import { createNotebookStore, type NotebookState } from './notebookStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

/** The services and stores of one App instance. */
export interface Runtime {
  device: DeviceServices;
  clockStore: StoreApi<ClockState>;
  lockStore: StoreApi<LockState>;
  notebookStore: StoreApi<NotebookState>;
  overlayStore: StoreApi<OverlayState>;
  settingsStore: StoreApi<SettingsState>;
  toastStore: StoreApi<ToastState>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function createRuntime(device: DeviceServices): Runtime {
  return {
    device,
    clockStore: createClockStore(device.clock),
    lockStore: createLockStore(device),
    notebookStore: createNotebookStore(device),
    overlayStore: createOverlayStore(),
    settingsStore: createSettingsStore(device),
    toastStore: createToastStore(),
  };
}
