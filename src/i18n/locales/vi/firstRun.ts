import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {};

export const firstRunErrors: Translation<typeof en.firstRunErrors> = {};

export const firstRunConsequences: Translation<typeof en.firstRunConsequences> = {};
