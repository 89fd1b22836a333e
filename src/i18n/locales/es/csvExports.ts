import type { Translation } from '../../translation';
import type * as en from '../en/csvExports';

export const csvExports: Translation<typeof en.csvExports> = {};

export const csvExportsErrors: Translation<typeof en.csvExportsErrors> = {};

export const csvExportsConsequences: Translation<typeof en.csvExportsConsequences> = {};
