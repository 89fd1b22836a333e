import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {};

export const settingsErrors: Translation<typeof en.settingsErrors> = {};

export const settingsConsequences: Translation<typeof en.settingsConsequences> = {};
