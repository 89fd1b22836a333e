import { eq } from 'drizzle-orm';

import { type AbsenceListItem, listAbsences } from '../absences/listAbsences';
import type { DatabaseContext } from '../context';
import { type InvoiceListItem, listInvoices } from '../invoices/listInvoices';
import { type Page, toPage } from '../page';
import { listPayments, type PaymentListItem } from '../payments/listPayments';
import { attendances } from '../schema';
import { listMarkedLessons, type MarkedLesson } from './listMarkedLessons';

export type HistoryEntry =
  | { kind: 'attendance'; record: MarkedLesson }
  | { kind: 'invoices'; record: InvoiceListItem }
  | { kind: 'payments'; record: PaymentListItem }
  | { kind: 'absences'; record: AbsenceListItem };

export type HistoryKind = HistoryEntry['kind'];

function tagPage<Kind extends HistoryKind, Item>(
  kind: Kind,
  { items, hasMore }: Page<Item>,
): Page<{ kind: Kind; record: Item }> {
  return { items: items.map((record) => ({ kind, record })), hasMore };
}

/** Returns one kind of the student's records, newest first. A null `kind` returns none. */
export function listStudentHistory(
  context: DatabaseContext,
  studentId: string,
  kind: HistoryKind | null,
  limit: number,
): Page<HistoryEntry> {
  switch (kind) {
    case 'attendance':
      return tagPage(
        kind,
        toPage(listMarkedLessons(context, eq(attendances.studentId, studentId), limit + 1), limit),
      );
    case 'invoices':
      return tagPage(kind, listInvoices(context, { studentId }, limit));
    case 'payments':
      return tagPage(kind, listPayments(context, { studentId }, limit));
    case 'absences':
      return tagPage(kind, listAbsences(context, { studentId, limit }));
    case null:
      return toPage([], limit);
  }
}
