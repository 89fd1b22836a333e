import { sql } from 'drizzle-orm';

import { invoices } from '../schema';

/** Orders by invoice number. As text, INV-10000 would precede INV-9999. */
export const INVOICE_NUMBER_ORDER = [sql`length(${invoices.number})`, invoices.number];
