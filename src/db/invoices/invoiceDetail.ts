import { eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { getInvoiceDocument, type InvoiceDocument } from '../documents/invoiceDocument';
import type { Page } from '../page';
import { listPayments, type PaymentListItem } from '../payments/listPayments';
import { invoices } from '../schema';
import { getStudentIncludingDeleted } from '../students/getStudent';

export interface InvoiceDetail {
  invoice: InvoiceDocument;
  /** The invoice is then read-only. */
  isStudentDeleted: boolean;
  payments: Page<PaymentListItem>;
  /** The invoice that replaced this one in a correction. */
  replacement: { id: string; number: string | null } | null;
}

export function getInvoiceDetail(
  context: DatabaseContext,
  invoiceId: string,
  paymentLimit: number,
): InvoiceDetail {
  const { db } = context;
  const invoice = getInvoiceDocument(context, invoiceId);
  const { isDeleted } = getStudentIncludingDeleted(context, invoice.studentId);
  const replacement = db
    .select({ id: invoices.id, number: invoices.number })
    .from(invoices)
    .where(eq(invoices.replacedInvoiceId, invoiceId))
    .get();
  return {
    invoice,
    isStudentDeleted: isDeleted,
    payments: listPayments(context, { invoiceId }, paymentLimit),
    replacement: replacement ?? null,
  };
}
