import { eq, inArray } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import type { LocalMonth } from '../../core/dates';
import { type MonthSplit, splitLinesAtMonthEnd } from '../../core/monthEnd';
import type { DatabaseContext } from '../context';
import { type Invoice, type InvoiceLine, invoiceLines, invoices } from '../schema';

type DraftLine = Pick<InvoiceLine, 'id' | 'kind' | 'description' | 'quantity' | 'unitPrice' | 'serviceDate'>;

export type SplitDraft = Pick<Invoice, 'id' | 'studentId' | 'number' | 'discountAmount' | 'totalAmount'> &
  MonthSplit<DraftLine>;

/** Returns every draft, oldest first, with its lines divided at the end of `month`. */
export function listSplitDrafts({ db }: DatabaseContext, month: LocalMonth): SplitDraft[] {
  const isDraft = eq(invoices.status, 'draft');
  const { id, invoiceId, kind, description, quantity, unitPrice, serviceDate, position } = invoiceLines;
  const lines = db
    .select({ id, invoiceId, kind, description, quantity, unitPrice, serviceDate })
    .from(invoiceLines)
    .where(inArray(invoiceId, db.select({ id: invoices.id }).from(invoices).where(isDraft)))
    .orderBy(invoiceId, position)
    .all();
  const linesByInvoiceId = groupBy(lines, (line) => line.invoiceId);
  const { studentId, number, discountAmount, totalAmount } = invoices;
  return db
    .select({ id: invoices.id, studentId, number, discountAmount, totalAmount })
    .from(invoices)
    .where(isDraft)
    .orderBy(invoices.sequence)
    .all()
    .map((draft) => ({ ...draft, ...splitLinesAtMonthEnd(linesByInvoiceId.get(draft.id) ?? [], month) }));
}

/** Month-end billing sends a draft if any of its lines is due. */
export function isDueDraft({ dueLines }: SplitDraft): boolean {
  return dueLines.length > 0;
}
