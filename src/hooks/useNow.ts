import { useStore } from 'zustand';

import { getDatePart, type LocalDate, type LocalDateTime } from '../core/dates';
import { useRuntime } from './useRuntime';

/** Re-renders every minute. */
export function useNow(): LocalDateTime {
  return useStore(useRuntime().clockStore, (state) => state.now);
}

/** Re-renders at midnight. */
export function useToday(): LocalDate {
  return useStore(useRuntime().clockStore, (state) => getDatePart(state.now));
}
