import type { EffectTotals, MarkEffect } from '../core/markEffect';
import type { Localization } from '.';
import { joinDetails } from './phrases';

export function formatMarkEffect({ t, formatter }: Localization, effect: MarkEffect): string {
  switch (effect.kind) {
    case 'packageAvailable':
    case 'deducted':
      return t(`sessions.effects.${effect.kind}`, { remaining: effect.remainingSessionCount });
    case 'deduction':
      return t('sessions.effects.deduction', {
        before: effect.remainingSessionCount,
        after: effect.remainingSessionCount - 1,
      });
    case 'priceApplies':
    case 'charge':
    case 'charged':
    case 'chargeReversal':
      return t(`sessions.effects.${effect.kind}`, { amount: formatter.formatShortAmount(effect.amount) });
    case 'invoiced':
      return t('sessions.effects.invoiced', {
        amount: formatter.formatShortAmount(effect.amount),
        number: effect.invoiceNumber,
      });
    case 'deductionReversal':
    case 'monthlyFee':
    case 'noCharge':
      return t(`sessions.effects.${effect.kind}`);
  }
}

/** Says what a save did to packages and invoices. */
export function formatSaveOutcome({ t, formatter }: Localization, totals: EffectTotals): string {
  const { deductedSessionCount, returnedSessionCount, chargedAmount, reversedAmount } = totals;
  return joinDetails(
    t('common.saved'),
    deductedSessionCount > 0 && t('sessions.outcome.deducted', { count: deductedSessionCount }),
    returnedSessionCount > 0 && t('sessions.outcome.returned', { count: returnedSessionCount }),
    chargedAmount > 0 &&
      t('sessions.outcome.charged', { amount: formatter.formatShortAmount(chargedAmount) }),
    reversedAmount > 0 &&
      t('sessions.outcome.uncharged', { amount: formatter.formatShortAmount(reversedAmount) }),
  );
}
