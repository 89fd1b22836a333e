import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import { AppError } from '../../core/errors';
import { isIssued } from '../../core/invoices';
import { idSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import {
  attendances,
  type Invoice,
  invoiceLines,
  invoices,
  monthlyFeeCharges,
  payments,
  studentPackages,
} from '../schema';
import { createDraft } from './drafts';
import { getInvoice, listInvoiceLines } from './getInvoice';
import { type InvoiceContent, invoiceContentSchema } from './invoiceInput';
import { assignInvoiceNumber, issueInvoice } from './issueInvoice';
import { writeDraft } from './saveInvoice';
import { setVoidStatus, voidInvoice } from './voidInvoice';

const correctionSchema = invoiceContentSchema.safeExtend({ id: idSchema });

/** Copies the lines to `targetId` and moves what depends on them. Returns the new line ids by old id. */
function transferLines(transaction: Transaction, sourceId: string, targetId: string): Map<string, string> {
  const { db } = transaction;
  const copyIds = new Map<string, string>();
  for (const line of listInvoiceLines(transaction, sourceId)) {
    const invoiceLineId = transaction.createId();
    db.insert(invoiceLines)
      .values({ ...line, id: invoiceLineId, invoiceId: targetId })
      .run();
    for (const table of [attendances, studentPackages, monthlyFeeCharges]) {
      db.update(table).set({ invoiceLineId }).where(eq(table.invoiceLineId, line.id)).run();
    }
    copyIds.set(line.id, invoiceLineId);
  }
  return copyIds;
}

/** Voids `invoice` and issues a replacement with `content`. Returns its id, or null if no line is left. */
export function replaceInvoice(
  transaction: Transaction,
  invoice: Invoice,
  content: InvoiceContent,
): string | null {
  const { db } = transaction;
  if (content.lines.length === 0) {
    voidInvoice(transaction, invoice.id);
    return null;
  }

  const draft = createDraft(transaction, invoice.studentId);
  const copyIds = transferLines(transaction, invoice.id, draft.id);
  // `sequence` orders invoices of the same date when payments are allocated.
  db.update(invoices)
    .set({ replacedInvoiceId: invoice.id, billingMonth: invoice.billingMonth, sequence: invoice.sequence })
    .where(eq(invoices.id, draft.id))
    .run();
  db.update(payments).set({ invoiceId: draft.id }).where(eq(payments.invoiceId, invoice.id)).run();
  setVoidStatus(transaction, invoice);
  // Numbered first, so that lessons displaced by the correction are charged on another draft.
  assignInvoiceNumber(transaction, draft.id);

  const lines = content.lines.map((line) => ({ ...line, id: copyIds.get(line.id ?? '') ?? null }));
  writeDraft(transaction, draft, { ...content, lines });
  issueInvoice(transaction, draft.id);
  return draft.id;
}

/** Returns the id of the replacement, or null if the invoice was only voided. */
export function correctInvoice(
  context: DatabaseContext,
  input: z.input<typeof correctionSchema>,
): string | null {
  const { id, ...content } = parseInput(correctionSchema, input);
  return runCommand(context, (transaction) => {
    const invoice = getInvoice(transaction, id);
    if (!isIssued(invoice.status)) throw new AppError('invoiceNotIssued');
    return replaceInvoice(transaction, invoice, content);
  });
}
