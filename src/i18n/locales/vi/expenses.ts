import type { Translation } from '../../translation';
import type * as en from '../en/expenses';

export const expenses: Translation<typeof en.expenses> = {};

export const expensesErrors: Translation<typeof en.expensesErrors> = {};

export const expensesConsequences: Translation<typeof en.expensesConsequences> = {};
