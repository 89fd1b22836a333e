import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const BLOCK_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export interface PasscodeRecord {
  salt: string;
  hash: string;
  length: number;
}

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

// No key derivation could protect so few digits; the keystore and the attempt limit do.
export function createPasscodeRecord(passcode: string, salt: string): PasscodeRecord {
  return { salt, hash: bytesToHex(sha256(utf8ToBytes(`${salt}:${passcode}`))), length: passcode.length };
}

export function matchesPasscode(record: PasscodeRecord, passcode: string): boolean {
  return createPasscodeRecord(passcode, record.salt).hash === record.hash;
}

/** Both clocks count, because the wall clock can be set back and the monotonic one can pause during sleep. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  return (
    wallElapsedMs < 0 || Math.max(wallElapsedMs, end.monotonicMs - start.monotonicMs) >= BACKGROUND_TIMEOUT_MS
  );
}

/** Returns what is left of a block after a restart. A clock that was set back cannot extend it. */
export function getRemainingBlockMs(blockEndWallMs: number, wallMs: number): number {
  return Math.min(BLOCK_DURATION_MS, Math.max(0, blockEndWallMs - wallMs));
}
