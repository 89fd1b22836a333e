import { isBillableMark, type Mark } from './attendance';
import type { BillingDecision } from './lessonBilling';
import { type Money, sumAmounts } from './money';

/** What pays for a saved mark. `remainingSessionCount` is after its deduction, and `invoiceNumber` is null on a draft. */
export type SavedBilling =
  | { source: 'package'; remainingSessionCount: number }
  | { source: 'invoice_line'; price: Money; invoiceNumber: string | null }
  | { source: 'monthly_fee' }
  | { source: 'waiver' };

export interface MarkBilling {
  /** Null unless the saved mark is billable. */
  savedBilling: SavedBilling | null;
  /** What would pay for a new billable mark. */
  plannedBilling: BillingDecision;
}

export type MarkEffect =
  | { kind: 'packageAvailable' | 'deduction' | 'deducted'; remainingSessionCount: number }
  | { kind: 'priceApplies' | 'charge' | 'charged' | 'chargeReversal'; amount: Money }
  | { kind: 'invoiced'; amount: Money; invoiceNumber: string }
  | { kind: 'deductionReversal' | 'monthlyFee' | 'noCharge' };

export interface EffectTotals {
  deductedSessionCount: number;
  returnedSessionCount: number;
  chargedAmount: Money;
  reversedAmount: Money;
}

function getPlannedEffect(billing: BillingDecision, mark: Mark | null): MarkEffect {
  if (mark === 'absent_excused' || billing.source === 'waiver') return { kind: 'noCharge' };
  if (billing.source === 'monthly_fee') return { kind: 'monthlyFee' };
  return billing.source === 'package'
    ? {
        kind: mark === null ? 'packageAvailable' : 'deduction',
        remainingSessionCount: billing.remainingSessionCount,
      }
    : { kind: mark === null ? 'priceApplies' : 'charge', amount: billing.price };
}

function getSavedEffect(billing: SavedBilling): MarkEffect {
  switch (billing.source) {
    case 'package':
      return { kind: 'deducted', remainingSessionCount: billing.remainingSessionCount };
    case 'invoice_line':
      return billing.invoiceNumber === null
        ? { kind: 'charged', amount: billing.price }
        : { kind: 'invoiced', amount: billing.price, invoiceNumber: billing.invoiceNumber };
    case 'monthly_fee':
      return { kind: 'monthlyFee' };
    case 'waiver':
      return { kind: 'noCharge' };
  }
}

/** Returns what saving `mark` would do to the student's package or invoice, or what the saved mark has already done. */
export function getMarkEffect({ savedBilling, plannedBilling }: MarkBilling, mark: Mark | null): MarkEffect {
  if (savedBilling === null) return getPlannedEffect(plannedBilling, mark);
  if (isBillableMark(mark)) return getSavedEffect(savedBilling);
  if (savedBilling.source === 'package') return { kind: 'deductionReversal' };
  if (savedBilling.source === 'invoice_line') return { kind: 'chargeReversal', amount: savedBilling.price };
  return { kind: 'noCharge' };
}

/** Totals the effects that a save applies; those already applied count for nothing. */
export function sumMarkEffects(effects: readonly MarkEffect[]): EffectTotals {
  const countEffects = (kind: MarkEffect['kind']): number =>
    effects.filter((effect) => effect.kind === kind).length;
  return {
    deductedSessionCount: countEffects('deduction'),
    returnedSessionCount: countEffects('deductionReversal'),
    chargedAmount: sumAmounts(effects.flatMap((effect) => (effect.kind === 'charge' ? effect.amount : []))),
    reversedAmount: sumAmounts(
      effects.flatMap((effect) => (effect.kind === 'chargeReversal' ? effect.amount : [])),
    ),
  };
}
