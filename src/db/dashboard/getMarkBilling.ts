import { and, eq, inArray } from 'drizzle-orm';

import { type Money, sumAmounts, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext } from '../context';
import { attendances, invoiceLines } from '../schema';

export interface MarkBilling {
  deductionCount: number;
  chargedAmount: Money;
}

/** Returns what the marks of `studentIds` in one session took from packages and added to invoices. */
export function getMarkBilling(
  { db }: DatabaseContext,
  sessionId: string,
  studentIds: string[],
): MarkBilling {
  const marks = db
    .select({ billingSource: attendances.billingSource, price: invoiceLines.unitPrice })
    .from(attendances)
    .leftJoin(invoiceLines, eq(invoiceLines.id, attendances.invoiceLineId))
    .where(and(eq(attendances.sessionId, sessionId), inArray(attendances.studentId, studentIds)))
    .all();
  return {
    deductionCount: marks.filter(({ billingSource }) => billingSource === 'package').length,
    chargedAmount: sumAmounts(marks.map(({ price }) => price ?? ZERO_AMOUNT)),
  };
}
