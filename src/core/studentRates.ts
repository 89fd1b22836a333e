import { addMonths, getMonthPart, type LocalDate, type LocalMonth } from './dates';
import type { StudentRate } from './lessonBilling';
import { type Money, ZERO_AMOUNT } from './money';

export const RATE_MODES = ['class_price', 'own_price', 'free', 'monthly_fee'] as const;
export type RateMode = (typeof RATE_MODES)[number];

type RateAmounts = Pick<StudentRate, 'sessionPrice' | 'monthlyFee'>;

export function requiresAmount(mode: RateMode): boolean {
  return mode === 'own_price' || mode === 'monthly_fee';
}

/** A student without a rate pays the class price. */
export function getRateMode(rate: RateAmounts | undefined): RateMode {
  if (rate === undefined) return 'class_price';
  if (rate.monthlyFee !== null) return 'monthly_fee';
  if (rate.sessionPrice === null) return 'class_price';
  return rate.sessionPrice === 0 ? 'free' : 'own_price';
}

export function toRateAmounts(mode: RateMode, amount: Money | null): RateAmounts {
  const sessionPrices = { class_price: null, own_price: amount, free: ZERO_AMOUNT, monthly_fee: null };
  return { sessionPrice: sessionPrices[mode], monthlyFee: mode === 'monthly_fee' ? amount : null };
}

const PAST_MONTH_COUNT = 4;
const FUTURE_MONTH_COUNT = 3;

/** Returns the months offered as the start of a rate: those around `today`, without past months before `joinDate`. */
export function listRateStartMonths(joinDate: LocalDate, today: LocalDate): LocalMonth[] {
  const currentMonth = getMonthPart(today);
  return Array.from({ length: PAST_MONTH_COUNT + 1 + FUTURE_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, index - PAST_MONTH_COUNT),
  ).filter((month) => month >= currentMonth || month >= getMonthPart(joinDate));
}
