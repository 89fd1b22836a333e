export interface Clock {
  getCurrentInstant: () => Date;
  /** Unaffected by changes to the wall clock. It restarts with the process and may pause during sleep. */
  getMonotonicMs: () => number;
}

export const clock: Clock = {
  getCurrentInstant: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
