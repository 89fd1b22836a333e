import type { Translation } from '../../translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {};

export const lockErrors: Translation<typeof en.lockErrors> = {};

export const lockConsequences: Translation<typeof en.lockConsequences> = {};
