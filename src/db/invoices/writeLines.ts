import { eq, inArray } from 'drizzle-orm';

import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { indexById } from '../../core/collections';
import { AppError } from '../../core/errors';
import { getSubtotal, type LineKind } from '../../core/invoices';
import { type MergedLine, mergeLines } from '../../core/lineMerge';
import { waiveMarks } from '../attendance/billMark';
import type { Transaction } from '../context';
import { listLinePackages, revokePackages, syncLinePackages } from '../packages/linePackages';
import { type Attendance, attendances, type Invoice, type InvoiceLine, invoiceLines } from '../schema';
import { listInvoiceLines } from './getInvoice';
import type { LineValues } from './invoiceInput';

interface LineChanges {
  /** Marks that lost their package and have to be billed again. */
  displacedMarks: Attendance[];
  /** A prepaid session counts, as it is a package of one. */
  hasSoldPackage: boolean;
}

function isGeneratedKind(kind: LineKind): boolean {
  return kind === 'session' || kind === 'monthly_fee';
}

/** Restores the fields that an edit cannot change, and drops generated lines that no longer exist. */
function reconcileLines(lines: LineValues[], savedLines: InvoiceLine[]): LineValues[] {
  const savedById = indexById(savedLines);
  return lines.flatMap((line) => {
    const saved = savedById.get(line.id ?? '');
    if (!saved && isGeneratedKind(line.kind)) return [];
    const { kind, templateId, classId } = saved ?? line;
    const sessionCounts: Partial<Record<LineKind, number | null>> = {
      package: line.sessionCount,
      prepaid_session: 1,
    };
    const quantity = isGeneratedKind(kind) ? 1 : line.quantity;
    return {
      ...line,
      id: saved?.id ?? null,
      kind,
      templateId,
      classId,
      quantity,
      sessionCount: sessionCounts[kind] ?? null,
    };
  });
}

/** A new line that sells the same as a removed one continues it, so that repeating a save keeps its packages. */
function matchRemovedLines(
  lines: MergedLine<LineValues>[],
  savedLines: InvoiceLine[],
): MergedLine<LineValues>[] {
  const referencedIds = new Set(lines.flatMap(({ sourceIds }) => sourceIds));
  return lines.map((line) => {
    const matches = savedLines.filter(
      ({ id, refId }) => refId !== null && refId === line.refId && !referencedIds.has(id),
    );
    return { ...line, sourceIds: [...line.sourceIds, ...matches.map(({ id }) => id)] };
  });
}

/** Waives the lessons that `lines` charge and revokes the packages that they sold. Returns the displaced marks. */
export function releaseLines(transaction: Transaction, lines: InvoiceLine[]): Attendance[] {
  const lineIds = lines.map(({ id }) => id);
  const waivedIds = new Set(
    waiveMarks(transaction, inArray(attendances.invoiceLineId, lineIds)).map((mark) => mark.invoiceLineId),
  );
  if (waivedIds.size > 0) {
    const amount = getSubtotal(lines.filter(({ id }) => waivedIds.has(id)));
    transaction.consequences.push({ code: 'chargesWaived', values: { count: waivedIds.size, amount } });
  }
  return revokePackages(transaction, listLinePackages(transaction, lineIds));
}

/** Writes nothing if `values` equal those of `saved`. */
function upsertLine(
  { db }: Transaction,
  values: typeof invoiceLines.$inferInsert,
  saved: InvoiceLine | undefined,
): InvoiceLine {
  if (saved && Object.entries(values).every(([name, value]) => saved[name as keyof InvoiceLine] === value))
    return saved;
  return db
    .insert(invoiceLines)
    .values(values)
    .onConflictDoUpdate({ target: invoiceLines.id, set: values })
    .returning()
    .get();
}

/** Replaces the lines of `draft` with the merged `lines`, and creates or revokes packages to match. */
export function writeLines(transaction: Transaction, draft: Invoice, lines: LineValues[]): LineChanges {
  const { db } = transaction;
  const savedLines = listInvoiceLines(transaction, draft.id);
  const mergedLines = matchRemovedLines(mergeLines(reconcileLines(lines, savedLines)), savedLines);
  const savedById = indexById(savedLines);
  const changes: LineChanges = { displacedMarks: [], hasSoldPackage: false };

  const writtenIds = mergedLines.map(({ sourceIds, ...fields }, position) => {
    if (fields.quantity > MAX_LINE_QUANTITY) throw new AppError('invalidQuantity');
    const values = { ...fields, id: sourceIds[0] ?? transaction.createId(), invoiceId: draft.id, position };
    const line = upsertLine(transaction, values, savedById.get(values.id));
    if (line.refId !== null) {
      const packages = listLinePackages(transaction, sourceIds);
      changes.hasSoldPackage ||= line.quantity > packages.length;
      changes.displacedMarks.push(...syncLinePackages(transaction, draft.studentId, line, packages));
    }
    return line.id;
  });

  const removedLines = savedLines.filter(({ id }) => !writtenIds.includes(id));
  changes.displacedMarks.push(...releaseLines(transaction, removedLines));
  for (const { id } of removedLines) db.delete(invoiceLines).where(eq(invoiceLines.id, id)).run();
  return changes;
}
