import type { Translation } from '../../translation';
import type * as en from '../en/invoices';

export const invoices: Translation<typeof en.invoices> = {};

export const invoicesErrors: Translation<typeof en.invoicesErrors> = {};

export const invoicesConsequences: Translation<typeof en.invoicesConsequences> = {};
