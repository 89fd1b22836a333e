import type { Translation } from '../../translation';
import type * as en from '../en/dashboard';

export const dashboard: Translation<typeof en.dashboard> = {};

export const dashboardErrors: Translation<typeof en.dashboardErrors> = {};

export const dashboardConsequences: Translation<typeof en.dashboardConsequences> = {};
