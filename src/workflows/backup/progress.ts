import type { Clock } from '../../device/clock';

export interface ProgressOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting it rejects the operation, which then has changed nothing. */
  signal?: AbortSignal;
}

/** Called between steps of a long operation. Awaiting it lets the UI render and handle touches. */
export type ProgressReporter = (fraction: number) => Promise<void>;

const YIELD_INTERVAL_MS = 80;

export function createProgressReporter(
  clock: Clock,
  { onProgress, signal }: ProgressOptions,
): ProgressReporter {
  let lastYieldMs = clock.getMonotonicMs();
  return async (fraction) => {
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) throw new Error('The operation was aborted through its signal');
  };
}

/** Returns the reporter of a phase that spans `startFraction` to `endFraction` of the whole. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  startFraction: number,
  endFraction: number,
): ProgressReporter {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
