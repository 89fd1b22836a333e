import { useMemo, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 250;

/** Returns the seconds for which passcode input stays blocked, or 0. */
export function useBlockSeconds(): number {
  const { lockStore } = useRuntime();
  const subscribe = useMemo(
    () => (listener: () => void) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = lockStore.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [lockStore],
  );
  return useSyncExternalStore(subscribe, lockStore.getState().getBlockSeconds);
}
