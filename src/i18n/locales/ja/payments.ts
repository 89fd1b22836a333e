import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {};

export const paymentsErrors: Translation<typeof en.paymentsErrors> = {};

export const paymentsConsequences: Translation<typeof en.paymentsConsequences> = {};
