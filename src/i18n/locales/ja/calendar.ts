import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const calendar: Translation<typeof en.calendar> = {};

export const calendarErrors: Translation<typeof en.calendarErrors> = {};

export const calendarConsequences: Translation<typeof en.calendarConsequences> = {};
