import { createStore, type StoreApi } from 'zustand';

import {
  BLOCK_DURATION_MS,
  type ClockReading,
  createPasscodeRecord,
  getRemainingBlockMs,
  hasBackgroundTimedOut,
  matchesPasscode,
  MAX_FAILED_ATTEMPT_COUNT,
  type PasscodeRecord,
} from '../core/lock';
import type { DeviceServices } from '../device';
import type { AppStatus } from '../device/appState';
import {
  disableLock,
  enableLock,
  loadLock,
  type LockAttempts,
  NO_ATTEMPTS,
  saveAttempts,
} from '../workflows/lockStorage';

export interface LockState {
  isLoaded: boolean;
  isEnabled: boolean;
  isLocked: boolean;
  passcodeRecord: PasscodeRecord | null;
  failedAttemptCount: number;
  /** On the monotonic clock. */
  blockEndMs: number;
  /** Set while the app is in the background. */
  backgroundStart: ClockReading | null;
  load: () => Promise<void>;
  handleAppStatus: (status: AppStatus) => void;
  getBlockSeconds: () => number;
  /** Counts a wrong passcode towards the block, during which every passcode is rejected. */
  verifyPasscode: (passcode: string) => Promise<boolean>;
  unlock: () => void;
  /** Also turns the lock on. */
  setPasscode: (passcode: string) => Promise<void>;
  disable: () => Promise<void>;
}

export function createLockStore(device: DeviceServices): StoreApi<LockState> {
  const readClocks = (): ClockReading => ({
    wallMs: device.clock.getCurrentInstant().getTime(),
    monotonicMs: device.clock.getMonotonicMs(),
  });

  return createStore<LockState>((set, get) => {
    function recordAttempts(attempts: LockAttempts): Promise<void> {
      const { wallMs, monotonicMs } = readClocks();
      const remainingMs = getRemainingBlockMs(attempts.blockEndWallMs, wallMs);
      set({ failedAttemptCount: attempts.failedAttemptCount, blockEndMs: monotonicMs + remainingMs });
      return saveAttempts(device, {
        ...attempts,
        blockEndWallMs: remainingMs > 0 ? wallMs + remainingMs : 0,
      });
    }

    return {
      isLoaded: false,
      isEnabled: false,
      isLocked: false,
      passcodeRecord: null,
      failedAttemptCount: 0,
      blockEndMs: 0,
      backgroundStart: null,
      async load() {
        const { isEnabled, passcodeRecord, attempts } = await loadLock(device);
        if (isEnabled) await recordAttempts(attempts);
        set({ isLoaded: true, isEnabled, isLocked: isEnabled, passcodeRecord });
      },
      handleAppStatus(status) {
        const { backgroundStart, isEnabled, isLocked } = get();
        if (status === 'background') set({ backgroundStart: backgroundStart ?? readClocks() });
        if (status === 'active' && backgroundStart) {
          set({
            backgroundStart: null,
            isLocked: isLocked || (isEnabled && hasBackgroundTimedOut(backgroundStart, readClocks())),
          });
        }
      },
      getBlockSeconds: () =>
        Math.max(0, Math.ceil((get().blockEndMs - device.clock.getMonotonicMs()) / 1000)),
      async verifyPasscode(passcode) {
        const { passcodeRecord, failedAttemptCount, getBlockSeconds } = get();
        if (passcodeRecord === null || getBlockSeconds() > 0) return false;
        const isCorrect = matchesPasscode(passcodeRecord, passcode);
        const nextCount = isCorrect ? 0 : failedAttemptCount + 1;
        await recordAttempts(
          nextCount < MAX_FAILED_ATTEMPT_COUNT
            ? { failedAttemptCount: nextCount, blockEndWallMs: 0 }
            : { failedAttemptCount: 0, blockEndWallMs: readClocks().wallMs + BLOCK_DURATION_MS },
        );
        return isCorrect;
      },
      unlock() {
        // A system prompt puts the app in the background on Android; that time does not count.
        set({ isLocked: false, backgroundStart: get().backgroundStart && readClocks() });
        void recordAttempts(NO_ATTEMPTS);
      },
      async setPasscode(passcode) {
        const passcodeRecord = createPasscodeRecord(passcode, device.ids.createId());
        await enableLock(device, passcodeRecord);
        set({ isEnabled: true, passcodeRecord });
      },
      async disable() {
        await disableLock(device);
        set({ isEnabled: false, passcodeRecord: null });
      },
    };
  });
}
