import type { Translation } from '../../translation';
import type * as en from '../en/reminders';

export const reminders: Translation<typeof en.reminders> = {};

export const remindersErrors: Translation<typeof en.remindersErrors> = {};

export const remindersConsequences: Translation<typeof en.remindersConsequences> = {};
