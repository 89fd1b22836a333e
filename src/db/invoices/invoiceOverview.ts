import { and, inArray, lt, sql } from 'drizzle-orm';

import type { LocalDate } from '../../core/dates';
import { UNPAID_STATUSES } from '../../core/invoices';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext } from '../context';
import type { Page } from '../page';
import { invoices, students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';
import { type InvoiceFilter, type InvoiceListItem, listInvoices } from './listInvoices';

export interface InvoiceTotals {
  /** Everything that students owe, including opening debts. One student's credit does not offset another's debt. */
  outstandingAmount: Money;
  overdueAmount: Money;
}

function getInvoiceTotals({ db }: DatabaseContext, today: LocalDate): InvoiceTotals {
  const outstanding = db
    .select({ amount: sql<Money | null>`sum(-${students.balance})` })
    .from(students)
    .where(and(isVisibleStudent, lt(students.balance, ZERO_AMOUNT)))
    .get();
  const overdue = db
    .select({ amount: sql<Money | null>`sum(${invoices.totalAmount} - ${invoices.paidAmount})` })
    .from(invoices)
    .where(and(inArray(invoices.status, UNPAID_STATUSES), lt(invoices.dueDate, today)))
    .get();
  return {
    outstandingAmount: outstanding?.amount ?? ZERO_AMOUNT,
    overdueAmount: overdue?.amount ?? ZERO_AMOUNT,
  };
}

/** `today` is a parameter so that the overdue total reloads at midnight. */
export function getInvoiceOverview(
  context: DatabaseContext,
  filter: InvoiceFilter,
  limit: number,
  today: LocalDate,
): InvoiceTotals & Page<InvoiceListItem> {
  return { ...getInvoiceTotals(context, today), ...listInvoices(context, filter, limit) };
}
