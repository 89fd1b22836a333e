import type { PasscodeRecord } from '../core/lock';
import type { DeviceServices } from '../device';

const ENABLED_KEY = 'lockEnabled';
const ATTEMPTS_KEY = 'lockAttempts';
const PASSCODE_KEY = 'passcode';
const SECURE_READ_ATTEMPT_COUNT = 3;

export interface LockAttempts {
  failedAttemptCount: number;
  blockEndWallMs: number;
}

interface StoredLock {
  isEnabled: boolean;
  /** Null if the lock is off, or if the secure store has lost it or is unreachable. */
  passcodeRecord: PasscodeRecord | null;
  attempts: LockAttempts;
}

export const NO_ATTEMPTS: LockAttempts = { failedAttemptCount: 0, blockEndWallMs: 0 };

async function readPasscodeRecord({ secureStorage }: DeviceServices): Promise<PasscodeRecord | null> {
  for (let attempt = 1; attempt <= SECURE_READ_ATTEMPT_COUNT; attempt += 1) {
    try {
      return JSON.parse((await secureStorage.getItem(PASSCODE_KEY)) ?? 'null') as PasscodeRecord | null;
    } catch (error) {
      console.warn(`Reading the passcode failed on attempt ${attempt}`, error);
    }
  }
  return null;
}

function deletePasscodeRecord({ secureStorage }: DeviceServices): void {
  secureStorage
    .removeItem(PASSCODE_KEY)
    .catch((error: unknown) => console.warn('Deleting the unused passcode failed', error));
}

export async function loadLock(device: DeviceServices): Promise<StoredLock> {
  try {
    const [enabledFlag, attemptsJson] = await Promise.all([
      device.settingsStorage.getItem(ENABLED_KEY),
      device.settingsStorage.getItem(ATTEMPTS_KEY),
    ]);
    if (enabledFlag === null) {
      // On iOS, a passcode can survive an uninstall.
      deletePasscodeRecord(device);
      return { isEnabled: false, passcodeRecord: null, attempts: NO_ATTEMPTS };
    }
    const attempts = attemptsJson === null ? NO_ATTEMPTS : (JSON.parse(attemptsJson) as LockAttempts);
    return { isEnabled: true, passcodeRecord: await readPasscodeRecord(device), attempts };
  } catch (error) {
    console.warn('Reading the lock settings failed; the app locks if a passcode exists', error);
    const passcodeRecord = await readPasscodeRecord(device);
    return { isEnabled: passcodeRecord !== null, passcodeRecord, attempts: NO_ATTEMPTS };
  }
}

/** A failure is only logged: the limit still holds in memory, and a full disk must not lock the user out. */
export function saveAttempts({ settingsStorage }: DeviceServices, attempts: LockAttempts): Promise<void> {
  return settingsStorage
    .setItem(ATTEMPTS_KEY, JSON.stringify(attempts))
    .catch((error: unknown) => console.warn('Saving the passcode attempts failed', error));
}

export async function enableLock(device: DeviceServices, passcodeRecord: PasscodeRecord): Promise<void> {
  await device.secureStorage.setItem(PASSCODE_KEY, JSON.stringify(passcodeRecord));
  await device.settingsStorage.setItem(ENABLED_KEY, 'true');
}

export async function disableLock(device: DeviceServices): Promise<void> {
  await device.settingsStorage.removeItem(ENABLED_KEY);
  deletePasscodeRecord(device);
}
