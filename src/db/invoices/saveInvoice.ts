import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { AppError } from '../../core/errors';
import { dateSchema, idSchema, optionalIdSchema, parseInput, textSchema } from '../../core/validation';
import { rebillMarks } from '../attendance/billMark';
import { coverChargedLessons } from '../attendance/draftCharges';
import { type DatabaseContext, getToday, runCommand, type Transaction } from '../context';
import { type Invoice, invoices } from '../schema';
import { getStudent } from '../students/getStudent';
import { createDraft, refreshDraftTotal } from './drafts';
import { getInvoice } from './getInvoice';
import { type InvoiceContent, invoiceContentSchema } from './invoiceInput';
import { writeLines } from './writeLines';

export const invoiceSchema = invoiceContentSchema.safeExtend({ id: optionalIdSchema, studentId: idSchema });
export const issuedInvoiceSchema = z.object({ id: idSchema, dueDate: dateSchema, notes: textSchema });

export function writeDraft(transaction: Transaction, draft: Invoice, content: InvoiceContent): void {
  const { discountAmount, issueDate, dueDate, notes } = content;
  const isDueDateChanged = dueDate !== null && dueDate !== draft.dueDate;
  if (isDueDateChanged && dueDate < (issueDate ?? getToday(transaction)))
    throw new AppError('dueBeforeIssue', { field: 'dueDate' });

  transaction.db
    .update(invoices)
    .set({ discountAmount, issueDate, dueDate, notes })
    .where(eq(invoices.id, draft.id))
    .run();
  const { displacedMarks, hasSoldPackage } = writeLines(transaction, draft, content.lines);
  rebillMarks(transaction, displacedMarks);
  if (hasSoldPackage && content.coversChargedLessons) coverChargedLessons(transaction, draft.studentId);
  refreshDraftTotal(transaction, draft.id);
}

/** Saves a draft, creating it if `input.id` is null. Returns its id. */
export function saveInvoice(context: DatabaseContext, input: z.input<typeof invoiceSchema>): string {
  const { id, studentId, ...content } = parseInput(invoiceSchema, input);
  return runCommand(context, (transaction) => {
    const draft =
      id === null
        ? createDraft(transaction, getStudent(transaction, studentId).id)
        : getInvoice(transaction, id);
    if (draft.status !== 'draft') throw new AppError('invoiceNotDraft');
    writeDraft(transaction, draft, content);
    return draft.id;
  });
}

/** Saves the two fields that stay editable after issue. */
export function updateIssuedInvoice(
  context: DatabaseContext,
  input: z.input<typeof issuedInvoiceSchema>,
): void {
  const { id, dueDate, notes } = parseInput(issuedInvoiceSchema, input);
  runCommand(context, (transaction) => {
    const { status, issueDate } = getInvoice(transaction, id);
    if (status === 'void') throw new AppError('invoiceVoid');
    if (issueDate !== null && dueDate < issueDate) throw new AppError('dueBeforeIssue', { field: 'dueDate' });
    transaction.db.update(invoices).set({ dueDate, notes }).where(eq(invoices.id, id)).run();
  });
}
