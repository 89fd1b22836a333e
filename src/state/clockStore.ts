import { createStore, type StoreApi } from 'zustand';

import { type LocalDateTime, toLocalDateTime } from '../core/dates';
import type { Clock } from '../device/clock';

export interface ClockState {
  now: LocalDateTime;
  tick: () => void;
}

export function createClockStore(clock: Clock): StoreApi<ClockState> {
  const readNow = (): LocalDateTime => toLocalDateTime(clock.getCurrentInstant());
  return createStore<ClockState>((set) => ({ now: readNow(), tick: () => set({ now: readNow() }) }));
}
