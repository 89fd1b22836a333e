import type { Translation } from '../../translation';
import type * as en from '../en/statistics';

export const statistics: Translation<typeof en.statistics> = {};

export const statisticsErrors: Translation<typeof en.statisticsErrors> = {};

export const statisticsConsequences: Translation<typeof en.statisticsConsequences> = {};
