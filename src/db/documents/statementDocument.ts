import { and, eq, inArray, sql } from 'drizzle-orm';

import { getDebtAmount, getSignedAmount, type PaymentKind, type PaymentMethod } from '../../core/allocation';
import { compareStrings } from '../../core/collections';
import type { DateRange, LocalDate } from '../../core/dates';
import { AppError } from '../../core/errors';
import { ISSUED_STATUSES } from '../../core/invoices';
import { type Money, negateAmount, sumAmounts, ZERO_AMOUNT } from '../../core/money';
import type { DatabaseContext } from '../context';
import { INVOICE_NUMBER_ORDER } from '../invoices/numberOrder';
import { invoices, payments, students } from '../schema';

export interface StatementRequest {
  studentIds: string[];
  /** The family or student that the statement is addressed to. */
  name: string;
  range: DateRange;
}

type LedgerEntry = {
  date: LocalDate;
  studentName: string;
  /** The change to the balance: negative for an invoice or refund. */
  amount: Money;
} & ({ kind: 'invoice'; number: string } | { kind: PaymentKind; method: PaymentMethod });

export type StatementEntry = LedgerEntry & { balance: Money };

export interface Statement extends Omit<StatementRequest, 'studentIds'> {
  studentNames: string[];
  entries: StatementEntry[];
  openingBalance: Money;
  /** The sums of the entries' signed amounts, by kind. */
  totals: Record<LedgerEntry['kind'], Money>;
  closingBalance: Money;
  /** The closing debt, or zero if the balance has changed since the period ended. */
  dueAmount: Money;
}

/** Returns issued invoices, payments and refunds by date. Within a day, invoices come first. */
function listLedgerEntries({ db }: DatabaseContext, studentIds: string[]): LedgerEntry[] {
  const invoiceEntries = db
    .select({
      date: sql<LocalDate>`${invoices.issueDate}`,
      number: sql<string>`${invoices.number}`,
      studentName: students.name,
      amount: invoices.totalAmount,
    })
    .from(students)
    .innerJoin(invoices, eq(invoices.studentId, students.id))
    // The unary plus keeps SQLite from scanning the status index instead of the student's invoices.
    .where(and(inArray(students.id, studentIds), inArray(sql`+${invoices.status}`, ISSUED_STATUSES)))
    .orderBy(...INVOICE_NUMBER_ORDER)
    .all()
    .map((invoice): LedgerEntry => ({ ...invoice, kind: 'invoice', amount: negateAmount(invoice.amount) }));
  const paymentEntries = db
    .select({
      date: payments.date,
      kind: payments.kind,
      method: payments.method,
      studentName: students.name,
      amount: payments.amount,
    })
    .from(students)
    .innerJoin(payments, eq(payments.studentId, students.id))
    .where(inArray(students.id, studentIds))
    .orderBy(payments.sequence)
    .all()
    .map((payment): LedgerEntry => ({ ...payment, amount: getSignedAmount(payment) }));
  return [...invoiceEntries, ...paymentEntries].sort((left, right) => compareStrings(left.date, right.date));
}

function sumEntries(entries: LedgerEntry[]): Money {
  return sumAmounts(entries.map(({ amount }) => amount));
}

export function getStatement(
  context: DatabaseContext,
  { studentIds, name, range }: StatementRequest,
): Statement {
  if (range.endDate < range.startDate) throw new AppError('endBeforeStart');
  const members = context.db.select().from(students).where(inArray(students.id, studentIds)).all();
  const ledger = listLedgerEntries(context, studentIds);
  const openingBalance = sumAmounts([
    ...members.map((student) => student.openingBalance),
    sumEntries(ledger.filter(({ date }) => date < range.startDate)),
  ]);

  let balance = openingBalance;
  const entries = ledger
    .filter(({ date }) => date >= range.startDate && date <= range.endDate)
    .map((entry) => {
      balance = sumAmounts([balance, entry.amount]);
      return { ...entry, balance };
    });
  const sumKind = (kind: LedgerEntry['kind']): Money =>
    sumEntries(entries.filter((entry) => entry.kind === kind));
  const isCurrent = balance === sumAmounts(members.map((student) => student.balance));

  return {
    name,
    range,
    studentNames: members.map((student) => student.name),
    entries,
    openingBalance,
    totals: { invoice: sumKind('invoice'), payment: sumKind('payment'), refund: sumKind('refund') },
    closingBalance: balance,
    dueAmount: isCurrent ? getDebtAmount(balance) : ZERO_AMOUNT,
  };
}
