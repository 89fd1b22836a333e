import type { LocalDate } from './dates';
import type { Money } from './money';
import { countUnusedSessions, listEligiblePackages, type PackageUsage } from './packages';

export const BILLING_SOURCES = ['package', 'invoice_line', 'monthly_fee', 'waiver'] as const;

/** One student's terms for one class from `startDate`. With both amounts null, the session's price applies. */
export interface StudentRate {
  startDate: LocalDate;
  sessionPrice: Money | null;
  monthlyFee: Money | null;
}

export type BillingDecision =
  | {
      source: 'package';
      packageId: string;
      /** Before this lesson is deducted. */
      remainingSessionCount: number;
    }
  | { source: 'invoice_line'; price: Money }
  | { source: 'monthly_fee' }
  | { source: 'waiver' };

export function findRateOnDate<Rate extends StudentRate>(
  rates: readonly Rate[],
  date: LocalDate,
): Rate | undefined {
  return rates
    .filter((rate) => rate.startDate <= date)
    .reduce<Rate | undefined>(
      (latest, rate) => (latest && latest.startDate > rate.startDate ? latest : rate),
      undefined,
    );
}

interface BillableLesson {
  classId: string | null;
  /** The date on which package expiry is judged. */
  date: LocalDate;
  price: Money;
  rate: StudentRate | undefined;
}

export function decideBilling(
  { classId, date, price, rate }: BillableLesson,
  packages: readonly PackageUsage[],
): BillingDecision {
  if (rate && rate.monthlyFee !== null) return { source: 'monthly_fee' };
  // A student who attends for free keeps their package. A class without a price still deducts from it.
  if (rate?.sessionPrice === 0) return { source: 'waiver' };

  const eligiblePackages = listEligiblePackages(packages, classId, date);
  const [oldestPackage] = eligiblePackages;
  if (oldestPackage) {
    return {
      source: 'package',
      packageId: oldestPackage.id,
      remainingSessionCount: countUnusedSessions(eligiblePackages),
    };
  }

  const studentPrice = rate?.sessionPrice ?? price;
  return studentPrice === 0 ? { source: 'waiver' } : { source: 'invoice_line', price: studentPrice };
}
