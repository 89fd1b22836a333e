import type { Translation } from '../../translation';
import type * as en from '../en/teachers';

export const teachers: Translation<typeof en.teachers> = {};

export const teachersErrors: Translation<typeof en.teachersErrors> = {};

export const teachersConsequences: Translation<typeof en.teachersConsequences> = {};
