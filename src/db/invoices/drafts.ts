import { and, eq, inArray, isNull } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { getInvoiceTotal, getSubtotal } from '../../core/invoices';
import { MAX_AMOUNT, type Money } from '../../core/money';
import type { DatabaseContext, Transaction } from '../context';
import { type Invoice, type InvoiceLine, invoiceLines, invoices } from '../schema';
import { selectNextSequence } from '../sequence';
import { getInvoice, listInvoiceLines } from './getInvoice';

type NewLine = Omit<typeof invoiceLines.$inferInsert, 'id' | 'position'>;

export function createDraft({ db, createId }: Transaction, studentId: string): Invoice {
  const sequence = selectNextSequence(invoices.sequence, eq(invoices.studentId, studentId));
  return db.insert(invoices).values({ id: createId(), studentId, sequence }).returning().get();
}

/** Returns the student's oldest unnumbered draft, which is where new charges and sales go. */
export function findOpenDraft({ db }: DatabaseContext, studentId: string): Invoice | undefined {
  return db
    .select()
    .from(invoices)
    .where(and(eq(invoices.studentId, studentId), isNull(invoices.number)))
    .orderBy(invoices.sequence)
    .limit(1)
    .get();
}

export function getOrCreateOpenDraft(transaction: Transaction, studentId: string): Invoice {
  return findOpenDraft(transaction, studentId) ?? createDraft(transaction, studentId);
}

/** Throws totalTooLarge if the subtotal of `lines` exceeds MAX_AMOUNT. */
export function calculateDraftTotal(
  lines: Pick<InvoiceLine, 'quantity' | 'unitPrice'>[],
  discountAmount: Money,
): Money {
  if (getSubtotal(lines) > MAX_AMOUNT) throw new AppError('totalTooLarge');
  return getInvoiceTotal(lines, discountAmount);
}

export function refreshDraftTotal(transaction: Transaction, invoiceId: string): void {
  const lines = listInvoiceLines(transaction, invoiceId);
  const totalAmount = calculateDraftTotal(lines, getInvoice(transaction, invoiceId).discountAmount);
  transaction.db.update(invoices).set({ totalAmount }).where(eq(invoices.id, invoiceId)).run();
}

/** Appends a line that sells no package. Returns its id. */
export function appendDraftLine(transaction: Transaction, line: NewLine): string {
  const id = transaction.createId();
  const position = selectNextSequence(invoiceLines.position, eq(invoiceLines.invoiceId, line.invoiceId));
  transaction.db
    .insert(invoiceLines)
    .values({ ...line, id, position })
    .run();
  refreshDraftTotal(transaction, line.invoiceId);
  return id;
}

/** Deletes the lines, and their draft if that leaves nothing that the user entered. */
export function removeDraftLines(transaction: Transaction, invoiceId: string, lineIds: string[]): void {
  const { db } = transaction;
  db.delete(invoiceLines).where(inArray(invoiceLines.id, lineIds)).run();
  const { number, notes, discountAmount, issueDate, dueDate } = getInvoice(transaction, invoiceId);
  const isBlank =
    number === null && notes === '' && discountAmount === 0 && issueDate === null && dueDate === null;
  if (isBlank && listInvoiceLines(transaction, invoiceId).length === 0)
    db.delete(invoices).where(eq(invoices.id, invoiceId)).run();
  else refreshDraftTotal(transaction, invoiceId);
}
