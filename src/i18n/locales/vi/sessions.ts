import type { Translation } from '../../translation';
import type * as en from '../en/sessions';

export const sessions: Translation<typeof en.sessions> = {};

export const sessionsErrors: Translation<typeof en.sessionsErrors> = {};

export const sessionsConsequences: Translation<typeof en.sessionsConsequences> = {};
