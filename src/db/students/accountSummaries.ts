import { and, inArray } from 'drizzle-orm';

import { getDebtAmount } from '../../core/allocation';
import { groupBy } from '../../core/collections';
import type { Debt } from '../../core/familyPayment';
import { getOutstandingAmount, UNPAID_STATUSES } from '../../core/invoices';
import { type Money, subtractAmount, sumAmounts } from '../../core/money';
import type { DatabaseContext } from '../context';
import { getRemainingSessionCounts } from '../packages/packageUsage';
import { invoices, type Student } from '../schema';

export interface AccountSummary {
  balance: Money;
  /** The total of the drafts, which the balance excludes. */
  uninvoicedAmount: Money;
  /** The unpaid part of the opening debt. */
  openingDebtAmount: Money;
  remainingSessionCount: number;
}

export type StudentAccount = Student & AccountSummary & { debts: Debt[] };

/** Adds the figures of each student's account, in two statements. */
export function summarizeAccounts(context: DatabaseContext, students: Student[]): StudentAccount[] {
  const studentIds = students.map(({ id }) => id);
  const sessionCounts = getRemainingSessionCounts(context, studentIds);
  const openInvoices = context.db
    .select()
    .from(invoices)
    .where(
      and(inArray(invoices.studentId, studentIds), inArray(invoices.status, ['draft', ...UNPAID_STATUSES])),
    )
    .all();
  const invoicesByStudentId = groupBy(openInvoices, ({ studentId }) => studentId);

  return students.map((student) => {
    const studentInvoices = invoicesByStudentId.get(student.id) ?? [];
    const drafts = studentInvoices.filter(({ status }) => status === 'draft');
    const invoiceDebts = studentInvoices.map((invoice) => ({
      studentId: student.id,
      issueDate: invoice.issueDate,
      amount: getOutstandingAmount(invoice),
    }));
    const openingDebtAmount = subtractAmount(
      getDebtAmount(student.balance),
      sumAmounts(invoiceDebts.map(({ amount }) => amount)),
    );
    const openingDebt = { studentId: student.id, issueDate: null, amount: openingDebtAmount };
    return {
      ...student,
      openingDebtAmount,
      uninvoicedAmount: sumAmounts(drafts.map(({ totalAmount }) => totalAmount)),
      remainingSessionCount: sessionCounts.get(student.id) ?? 0,
      debts: [openingDebt, ...invoiceDebts].filter(({ amount }) => amount > 0),
    };
  });
}
