import { and, eq, inArray, sql } from 'drizzle-orm';

import { type Account, allocatePayments, getReceivedAmount } from '../../core/allocation';
import type { LocalDate } from '../../core/dates';
import { AppError } from '../../core/errors';
import { getIssuedStatus, type InvoiceStatus, ISSUED_STATUSES } from '../../core/invoices';
import { type Money, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext, Transaction } from '../context';
import { invoices, payments, students } from '../schema';
import { getStudentIncludingDeleted } from '../students/getStudent';

interface StoredAccount extends Account {
  issuedInvoices: (Account['issuedInvoices'][number] & { status: InvoiceStatus; paidAmount: Money })[];
}

export function getAccount(context: DatabaseContext, studentId: string): StoredAccount {
  const { db } = context;
  const { id, sequence, totalAmount, paidAmount, status } = invoices;
  return {
    openingBalance: getStudentIncludingDeleted(context, studentId).openingBalance,
    issuedInvoices: db
      .select({
        id,
        sequence,
        totalAmount,
        paidAmount,
        status,
        issueDate: sql<LocalDate>`${invoices.issueDate}`,
      })
      .from(invoices)
      .where(and(eq(invoices.studentId, studentId), inArray(status, ISSUED_STATUSES)))
      .all(),
    payments: db
      .select({ kind: payments.kind, invoiceId: payments.invoiceId, amount: payments.amount })
      .from(payments)
      .where(eq(payments.studentId, studentId))
      .all(),
  };
}

/**
 * Stores the student's balance and the paid amount and status of their issued invoices. Every change to
 * their issued invoices, payments or opening balance calls it in the same transaction. Returns the balance.
 */
export function settleAccount(transaction: Transaction, studentId: string): Money {
  const { db } = transaction;
  const account = getAccount(transaction, studentId);
  if (getReceivedAmount(account) < 0) throw new AppError('refundsExceedPayments');
  const { paidAmountByInvoiceId, balance } = allocatePayments(account);

  for (const invoice of account.issuedInvoices) {
    const paidAmount = paidAmountByInvoiceId.get(invoice.id) ?? ZERO_AMOUNT;
    const status = getIssuedStatus(invoice.totalAmount, paidAmount);
    if (paidAmount !== invoice.paidAmount || status !== invoice.status) {
      db.update(invoices).set({ paidAmount, status }).where(eq(invoices.id, invoice.id)).run();
    }
  }
  db.update(students).set({ balance }).where(eq(students.id, studentId)).run();
  return balance;
}
