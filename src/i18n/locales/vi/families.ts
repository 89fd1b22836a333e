import type { Translation } from '../../translation';
import type * as en from '../en/families';

export const families: Translation<typeof en.families> = {};

export const familiesErrors: Translation<typeof en.familiesErrors> = {};

export const familiesConsequences: Translation<typeof en.familiesConsequences> = {};
