import { eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Invoice, type InvoiceLine, invoiceLines, invoices } from '../schema';

export function getInvoice({ db }: DatabaseContext, invoiceId: string): Invoice {
  return requireRecord(db.select().from(invoices).where(eq(invoices.id, invoiceId)).get());
}

export function listInvoiceLines({ db }: DatabaseContext, invoiceId: string): InvoiceLine[] {
  return db
    .select()
    .from(invoiceLines)
    .where(eq(invoiceLines.invoiceId, invoiceId))
    .orderBy(invoiceLines.position)
    .all();
}
