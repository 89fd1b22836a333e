import { and, eq, inArray } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { requireRecord } from '../../core/errors';
import type { Money } from '../../core/money';
import type { DatabaseContext, Transaction } from '../context';
import { removeDraftLines } from '../invoices/drafts';
import { refreshPackageUsage } from '../packages/packageUsage';
import { type Attendance, attendances, invoiceLines, invoices } from '../schema';
import { planBilling } from './billingPlan';

interface DraftCharge {
  mark: Attendance;
  invoiceId: string;
  lineId: string;
  price: Money;
}

/** Returns the student's marks that are charged on a draft, oldest lesson first. */
export function listDraftCharges({ db }: DatabaseContext, studentId: string): DraftCharge[] {
  return db
    .select({
      mark: attendances,
      invoiceId: invoices.id,
      lineId: invoiceLines.id,
      price: invoiceLines.unitPrice,
    })
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .innerJoin(attendances, eq(attendances.invoiceLineId, invoiceLines.id))
    .where(and(eq(invoices.studentId, studentId), eq(invoices.status, 'draft')))
    .orderBy(invoiceLines.serviceDate, invoiceLines.position)
    .all();
}

/** Moves lessons that are charged on a draft to a package, as far as the student's packages allow. */
export function coverChargedLessons(transaction: Transaction, studentId: string): void {
  const charges = listDraftCharges(transaction, studentId);
  if (charges.length === 0) return;
  const plans = planBilling(
    transaction,
    charges.map(({ mark }) => mark),
  );
  const coveredCharges = charges.flatMap((charge, index) => {
    const { decision } = requireRecord(plans[index]);
    return decision.source === 'package' ? { ...charge, packageId: decision.packageId } : [];
  });

  for (const [studentPackageId, group] of groupBy(coveredCharges, ({ packageId }) => packageId)) {
    transaction.db
      .update(attendances)
      .set({ billingSource: 'package', studentPackageId, invoiceLineId: null })
      .where(
        inArray(
          attendances.id,
          group.map(({ mark }) => mark.id),
        ),
      )
      .run();
    refreshPackageUsage(transaction, studentPackageId);
  }
  for (const [invoiceId, group] of groupBy(coveredCharges, (charge) => charge.invoiceId))
    removeDraftLines(
      transaction,
      invoiceId,
      group.map(({ lineId }) => lineId),
    );
}
