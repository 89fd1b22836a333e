import type { Translation } from '../../translation';
import type * as en from '../en/packages';

export const packages: Translation<typeof en.packages> = {};

export const packagesErrors: Translation<typeof en.packagesErrors> = {};

export const packagesConsequences: Translation<typeof en.packagesConsequences> = {};
