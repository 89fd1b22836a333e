import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import type { PaymentMethod } from '../../core/allocation';
import type { DatabaseContext } from '../context';
import { type Page, toPage } from '../page';
import { invoices, type Payment, payments } from '../schema';

export interface PaymentFilter {
  studentId?: string;
  invoiceId?: string;
}

export type PaymentListItem = Payment & { invoiceNumber: string | null };

/** Returns payments and refunds, newest first. */
export function listPayments(
  { db }: DatabaseContext,
  { studentId, invoiceId }: PaymentFilter,
  limit: number,
): Page<PaymentListItem> {
  const rows = db
    .select({ ...getTableColumns(payments), invoiceNumber: invoices.number })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(
      and(
        studentId === undefined ? undefined : eq(payments.studentId, studentId),
        invoiceId === undefined ? undefined : eq(payments.invoiceId, invoiceId),
      ),
    )
    .orderBy(desc(payments.date), desc(payments.sequence))
    .limit(limit + 1)
    .all();
  return toPage(rows, limit);
}

/** Returns the method of the payment that was recorded last, or `cash` before the first one. */
export function getLastPaymentMethod({ db }: DatabaseContext): PaymentMethod {
  const lastPayment = db
    .select({ method: payments.method })
    .from(payments)
    .where(eq(payments.kind, 'payment'))
    .orderBy(desc(payments.sequence))
    .limit(1)
    .get();
  return lastPayment?.method ?? 'cash';
}
