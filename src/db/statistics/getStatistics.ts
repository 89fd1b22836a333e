import type { DateRange, Weekday } from '../../core/dates';
import type { CategoryTotal } from '../../core/expenseCategories';
import type { DatabaseContext } from '../context';
import { type CashFlowStatistics, getCashFlowStatistics, listCategoryTotals } from './cashFlow';
import { getTeachingStatistics, type TeachingStatistics } from './teaching';

export interface Statistics extends TeachingStatistics {
  cashFlow: CashFlowStatistics;
  categoryTotals: CategoryTotal[];
}

export function getStatistics(context: DatabaseContext, range: DateRange, firstWeekday: Weekday): Statistics {
  return {
    ...getTeachingStatistics(context, range, firstWeekday),
    cashFlow: getCashFlowStatistics(context, range, firstWeekday),
    categoryTotals: listCategoryTotals(context, range),
  };
}
