import { getDecimalCount } from './currencies';
import { MINUTES_PER_HOUR } from './dates';
import { MILLIUNITS_PER_UNIT, type Money, toMoney } from './money';

export const PAY_RATE_UNITS = ['hour', 'session'] as const;

interface PayTerms {
  payRate: Money | null;
  payRateUnit: (typeof PAY_RATE_UNITS)[number];
}

export interface Workload {
  sessionCount: number;
  minuteCount: number;
}

/** Rounds once, half up, to the decimals of `currency`. Returns null if there is no rate. */
export function calculateTeacherPay(
  { payRate, payRateUnit }: PayTerms,
  { sessionCount, minuteCount }: Workload,
  currency: string,
): Money | null {
  if (payRate === null) return null;
  const milliunits =
    payRateUnit === 'hour' ? (payRate * minuteCount) / MINUTES_PER_HOUR : payRate * sessionCount;
  const minorUnit = MILLIUNITS_PER_UNIT / 10 ** getDecimalCount(currency);
  return toMoney(Math.round(milliunits / minorUnit) * minorUnit);
}
