import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {};

export const plannerErrors: Translation<typeof en.plannerErrors> = {};

export const plannerConsequences: Translation<typeof en.plannerConsequences> = {};
