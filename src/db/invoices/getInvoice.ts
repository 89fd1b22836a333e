import { eq, sql } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { type Invoice, type InvoiceLine, invoiceLines, invoices } from '../schema';

const getInvoiceQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(invoices)
    .where(eq(invoices.id, sql.placeholder('invoiceId'))),
);

const getLinesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(invoiceLines)
    .where(eq(invoiceLines.invoiceId, sql.placeholder('invoiceId')))
    .orderBy(invoiceLines.position),
);

export function getInvoice({ db }: DatabaseContext, invoiceId: string): Invoice {
  return requireRecord(getInvoiceQuery(db).get({ invoiceId }));
}

export function listInvoiceLines({ db }: DatabaseContext, invoiceId: string): InvoiceLine[] {
  return getLinesQuery(db).all({ invoiceId });
}
