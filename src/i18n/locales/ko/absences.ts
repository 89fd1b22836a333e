import type { Translation } from '../../translation';
import type * as en from '../en/absences';

export const absences: Translation<typeof en.absences> = {};

export const absencesErrors: Translation<typeof en.absencesErrors> = {};

export const absencesConsequences: Translation<typeof en.absencesConsequences> = {};
