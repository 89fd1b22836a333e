import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import { getDebtAmount } from '../../core/allocation';
import type { LocalDate } from '../../core/dates';
import { UNPAID_STATUSES } from '../../core/invoices';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { invoices, students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';

export interface Debt {
  studentId: string;
  studentName: string;
  amount: Money;
  invoiceCount: number;
  /** The earliest due date of the unpaid invoices, with that invoice's number. Null if there is none. */
  dueDate: LocalDate | null;
  invoiceNumber: string | null;
  /** Set if one invoice accounts for the whole debt. */
  soleInvoiceId: string | null;
  includesOpeningBalance: boolean;
}

const getDebtorsQuery = definePreparedQuery((db) => {
  // With a single min(), SQLite takes the other invoice columns from the row that holds the minimum.
  const unpaid = db
    .select({
      studentId: invoices.studentId,
      invoiceId: invoices.id,
      invoiceNumber: invoices.number,
      dueDate: sql<LocalDate | null>`min(${invoices.dueDate})`.as('earliest_due_date'),
      invoiceCount: sql<number>`count(*)`.as('invoice_count'),
      outstandingAmount: sql<Money>`sum(${invoices.totalAmount} - ${invoices.paidAmount})`.as(
        'outstanding_amount',
      ),
    })
    .from(invoices)
    .where(inArray(invoices.status, UNPAID_STATUSES))
    .groupBy(sql`+${invoices.studentId}`) // The unary plus keeps SQLite on the status index.
    .as('unpaid');

  return db
    .select({
      studentId: students.id,
      studentName: students.name,
      balance: students.balance,
      invoiceId: unpaid.invoiceId,
      invoiceNumber: unpaid.invoiceNumber,
      dueDate: unpaid.dueDate,
      invoiceCount: sql<number>`coalesce(${unpaid.invoiceCount}, 0)`,
      outstandingAmount: sql<Money>`coalesce(${unpaid.outstandingAmount}, 0)`,
    })
    .from(students)
    .leftJoin(unpaid, eq(unpaid.studentId, students.id))
    .where(and(isVisibleStudent, lt(students.balance, ZERO_AMOUNT)))
    .orderBy(sql`${unpaid.dueDate} nulls last`, students.balance);
});

/** Returns one debt for each student with a negative balance, archived or not, earliest due first. */
export function listDebts({ db }: DatabaseContext): Debt[] {
  return getDebtorsQuery(db)
    .all()
    .map(({ balance, invoiceId, outstandingAmount, ...row }) => {
      const amount = getDebtAmount(balance);
      const includesOpeningBalance = amount > outstandingAmount;
      const soleInvoiceId = row.invoiceCount === 1 && !includesOpeningBalance ? invoiceId : null;
      return { ...row, amount, includesOpeningBalance, soleInvoiceId };
    });
}
