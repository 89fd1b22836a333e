import { and, desc, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import type { LocalDate } from '../../core/dates';
import type { InvoiceStatus } from '../../core/invoices';
import type { Money } from '../../core/money';
import { normalizeSearchText } from '../../core/search';
import type { DatabaseContext } from '../context';
import { type Page, toPage } from '../page';
import { type InvoiceLine, invoiceLines, invoices, students } from '../schema';
import { INVOICE_NUMBER_ORDER } from './numberOrder';

export interface InvoiceFilter {
  studentId?: string;
  status?: InvoiceStatus;
  /** Matches the invoice number, or the student's name and contacts. */
  search?: string;
}

export interface InvoiceListItem {
  id: string;
  number: string | null;
  studentId: string;
  studentName: string;
  status: InvoiceStatus;
  issueDate: LocalDate | null;
  dueDate: LocalDate | null;
  totalAmount: Money;
  paidAmount: Money;
  /** Empty unless the invoice is a draft. */
  draftLines: Pick<InvoiceLine, 'kind' | 'description'>[];
}

function matchSearch({ db }: DatabaseContext, search: string): SQL | undefined {
  const text = normalizeSearchText(search);
  if (text === '') return undefined;
  const studentIds = db
    .select({ id: students.id })
    .from(students)
    .where(sql`instr(${students.searchText}, ${text}) > 0`);
  return or(
    inArray(invoices.studentId, studentIds),
    sql`instr(${invoices.number}, ${text.toUpperCase()}) > 0`,
  );
}

function selectInvoices(
  { db }: DatabaseContext,
  filter: SQL | undefined,
  order: SQL[],
  limit: number,
): Omit<InvoiceListItem, 'draftLines'>[] {
  const { id, number, studentId, status, issueDate, dueDate, totalAmount, paidAmount } = invoices;
  const studentName = sql<string>`coalesce(nullif(${invoices.billedStudentName}, ''), ${students.name})`;
  return (
    db
      .select({ id, number, studentId, studentName, status, issueDate, dueDate, totalAmount, paidAmount })
      .from(invoices)
      // A cross join fixes SQLite's join order, so that it reads the invoices in index order.
      .crossJoin(students)
      .where(and(eq(students.id, studentId), filter))
      .orderBy(...order)
      .limit(limit)
      .all()
  );
}

/** Returns drafts first, because they have no date yet, and then the other invoices, newest first. */
export function listInvoices(
  context: DatabaseContext,
  { studentId, status, search = '' }: InvoiceFilter,
  limit: number,
): Page<InvoiceListItem> {
  const filter = and(
    studentId === undefined ? undefined : eq(invoices.studentId, studentId),
    status === undefined ? undefined : eq(invoices.status, status),
    matchSearch(context, search),
  );
  const drafts = selectInvoices(
    context,
    and(filter, eq(invoices.status, 'draft'), eq(students.isDeleted, false)),
    [sql`${students.searchText}`, sql`${invoices.sequence}`],
    limit + 1,
  );
  const datedInvoices = selectInvoices(
    context,
    and(filter, ne(invoices.status, 'draft')),
    [invoices.issueDate, ...INVOICE_NUMBER_ORDER].map(desc),
    status === 'draft' ? 0 : limit + 1 - drafts.length,
  );
  const lines = context.db
    .select({
      invoiceId: invoiceLines.invoiceId,
      kind: invoiceLines.kind,
      description: invoiceLines.description,
    })
    .from(invoiceLines)
    .where(
      inArray(
        invoiceLines.invoiceId,
        drafts.map(({ id }) => id),
      ),
    )
    .orderBy(invoiceLines.invoiceId, invoiceLines.position)
    .all();
  const linesByInvoiceId = groupBy(lines, ({ invoiceId }) => invoiceId);
  return toPage(
    [...drafts, ...datedInvoices].map((invoice) => ({
      ...invoice,
      draftLines: linesByInvoiceId.get(invoice.id) ?? [],
    })),
    limit,
  );
}
