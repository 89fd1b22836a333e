import type { Translation } from '../../translation';
import type * as en from '../en/classes';

export const classes: Translation<typeof en.classes> = {};

export const classesErrors: Translation<typeof en.classesErrors> = {};

export const classesConsequences: Translation<typeof en.classesConsequences> = {};
