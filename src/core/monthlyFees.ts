import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonthPart,
  type LocalDate,
  type LocalMonth,
} from './dates';
import { findRateOnDate, type StudentRate } from './lessonBilling';
import type { Money } from './money';

/** A period in which a student belongs to a running class. Both ends are inclusive. */
export interface MembershipPeriod {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** Returns the months from `firstMonth` to `lastMonth`, inclusive. */
export function listMonths(firstMonth: LocalMonth, lastMonth: LocalMonth): LocalMonth[] {
  const months: LocalMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Returns the part of `period` that lies within `limit`. It is empty if it ends before it starts. */
export function intersectPeriods(period: MembershipPeriod, limit: MembershipPeriod): MembershipPeriod {
  return {
    startDate: getLaterDate(period.startDate, limit.startDate),
    endDate:
      period.endDate === null || limit.endDate === null
        ? (period.endDate ?? limit.endDate)
        : getEarlierDate(period.endDate, limit.endDate),
  };
}

function overlapsMonth({ startDate, endDate }: MembershipPeriod, month: LocalMonth): boolean {
  if (getMonthPart(startDate) > month) return false;
  return endDate === null || (endDate >= startDate && getMonthPart(endDate) >= month);
}

/** Returns the fee for `month`, or null if none is owed. One day of membership owes the fee in full. */
export function findMonthlyFee(
  periods: readonly MembershipPeriod[],
  rates: readonly StudentRate[],
  month: LocalMonth,
): Money | null {
  if (!periods.some((period) => overlapsMonth(period, month))) return null;
  // Dates are compared as strings, so day 31 is an upper bound for every month.
  const fee = findRateOnDate(rates, `${month}-31`)?.monthlyFee ?? null;
  return fee === 0 ? null : fee;
}
