import type { z } from 'zod';

import { type Money, subtractAmount, sumAmounts } from '../../core/money';
import { listDraftCharges } from '../attendance/draftCharges';
import type { DatabaseContext } from '../context';
import { getInvoice } from '../invoices/getInvoice';
import { simulateCommand } from '../simulateCommand';
import { getRemainingSessionCount } from './packageUsage';
import { type packageSaleSchema, sellPackage } from './sellPackage';

export type PackageSale = z.input<typeof packageSaleSchema>;

interface SaleOutcome {
  remainingSessionCount: number;
  draftTotal: Money;
  /** The prices of the lessons that stay charged on a draft. */
  chargePrices: Money[];
}

export interface SalePreview extends Omit<SaleOutcome, 'chargePrices'> {
  previousSessionCount: number;
  /** The lessons that the sale can cover, whether or not `coversChargedLessons` is set. */
  coverableLessonCount: number;
  coverableAmount: Money;
}

function listChargePrices(context: DatabaseContext, studentId: string): Money[] {
  return listDraftCharges(context, studentId).map(({ price }) => price);
}

function simulateSale(context: DatabaseContext, sale: PackageSale): SaleOutcome {
  return simulateCommand(context, (transaction) => {
    const draftId = sellPackage(transaction, sale);
    return {
      remainingSessionCount: getRemainingSessionCount(transaction, sale.studentId),
      draftTotal: getInvoice(transaction, draftId).totalAmount,
      chargePrices: listChargePrices(transaction, sale.studentId),
    };
  });
}

/** Returns what sellPackage would do. Changes nothing. */
export function previewPackageSale(context: DatabaseContext, sale: PackageSale): SalePreview {
  const chargePrices = listChargePrices(context, sale.studentId);
  const covering = simulateSale(context, { ...sale, coversChargedLessons: true });
  const { remainingSessionCount, draftTotal } =
    sale.coversChargedLessons === false ? simulateSale(context, sale) : covering;
  return {
    remainingSessionCount,
    draftTotal,
    previousSessionCount: getRemainingSessionCount(context, sale.studentId),
    coverableLessonCount: chargePrices.length - covering.chargePrices.length,
    coverableAmount: subtractAmount(sumAmounts(chargePrices), sumAmounts(covering.chargePrices)),
  };
}
