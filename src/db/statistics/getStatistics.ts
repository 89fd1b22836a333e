import type { DateRange, Weekday } from '../../core/dates';
import type { CategoryTotal } from '../../core/expenseCategories';
import type { MarkCounts } from '../../core/statistics';
import type { DatabaseContext } from '../context';
import { type CashFlowStatistics, getCashFlowStatistics, listCategoryTotals } from './cashFlow';
import { countMarks, getSessionStatistics, type SessionStatistics } from './teaching';

export interface Statistics {
  cashFlow: CashFlowStatistics;
  sessions: SessionStatistics;
  markCounts: MarkCounts;
  categoryTotals: CategoryTotal[];
}

export function getStatistics(context: DatabaseContext, range: DateRange, firstWeekday: Weekday): Statistics {
  return {
    cashFlow: getCashFlowStatistics(context, range, firstWeekday),
    sessions: getSessionStatistics(context, range, firstWeekday),
    markCounts: countMarks(context, range),
    categoryTotals: listCategoryTotals(context, range),
  };
}
