import type { Translation } from '../../translation';
import type * as en from '../en/monthEnd';

export const monthEnd: Translation<typeof en.monthEnd> = {};

export const monthEndErrors: Translation<typeof en.monthEndErrors> = {};

export const monthEndConsequences: Translation<typeof en.monthEndConsequences> = {};
