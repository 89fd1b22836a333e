import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../context';
import { insertRows } from '../insertRows';
import { invoiceLines, monthlyFeeCharges } from '../schema';
import { selectNextSequence } from '../sequence';
import type { DueFee } from './dueFees';

/** Records the fees as no longer due. A fee without `invoiceLineId` is waived. */
export function insertFeeCharges(
  transaction: Transaction,
  fees: (DueFee & { invoiceLineId?: string })[],
): void {
  const rows = fees.map(({ studentId, classId, month, invoiceLineId }) => ({
    id: transaction.createId(),
    studentId,
    classId,
    month,
    invoiceLineId,
  }));
  insertRows(transaction, monthlyFeeCharges, rows);
}

/** Appends each fee to its draft `invoiceId` and records it as billed. The caller refreshes the totals. */
export function insertFeeLines(transaction: Transaction, fees: (DueFee & { invoiceId: string })[]): void {
  const billedFees = fees.map((fee) => ({ ...fee, invoiceLineId: transaction.createId() }));
  const rows = billedFees.map(({ invoiceLineId, invoiceId, classId, className, amount, month }, index) => ({
    id: invoiceLineId,
    invoiceId,
    // The rows of one insert do not see each other, so `index` orders the fees that share a draft.
    position: sql`${selectNextSequence(invoiceLines.position, eq(invoiceLines.invoiceId, invoiceId))} + ${index}`,
    kind: 'monthly_fee' as const,
    description: className,
    quantity: 1,
    unitPrice: amount,
    classId,
    serviceDate: `${month}-01`,
  }));
  insertRows(transaction, invoiceLines, rows);
  insertFeeCharges(transaction, billedFees);
}
