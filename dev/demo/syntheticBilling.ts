import { groupBy } from '../../src/core/collections';
import { addDays, getMonthPart, getMonthRange } from '../../src/core/dates';
import { requireRecord } from '../../src/core/errors';
import { formatInvoiceNumber } from '../../src/core/invoices';
import { multiplyAmount } from '../../src/core/money';
import { getToday, type Transaction } from '../../src/db/context';
import { insertRows } from '../../src/db/insertRows';
import {
  absences,
  attendances,
  invoiceLines,
  invoices,
  payments,
  profiles,
  studentPackages,
} from '../../src/db/schema';
import { type Lesson, PRICE, type Random } from './syntheticRoster';

interface Rows {
  invoices: (typeof invoices.$inferInsert)[];
  lines: (typeof invoiceLines.$inferInsert)[];
  packages: (typeof studentPackages.$inferInsert)[];
  attendances: (typeof attendances.$inferInsert)[];
  absences: (typeof absences.$inferInsert)[];
  payments: (typeof payments.$inferInsert)[];
}

function addAbsence(transaction: Transaction, rows: Rows, { sessionId, studentId, date }: Lesson): void {
  const attendanceId = transaction.createId();
  rows.attendances.push({ id: attendanceId, sessionId, studentId, mark: 'absent_excused' });
  rows.absences.push({
    id: transaction.createId(),
    attendanceId,
    studentId,
    state: date > addDays(getToday(transaction), -21) ? 'open' : 'waived',
  });
}

/** Adds one student's invoice for a month of `lessons`: a draft for the current month, and otherwise mostly paid. */
function addMonth(transaction: Transaction, random: Random, rows: Rows, lessons: Lesson[]): void {
  const { createId } = transaction;
  const { studentId, studentName, usesPackages, date: firstDate } = requireRecord(lessons[0]);
  const [invoiceId, packageId, packageLineId] = [createId(), createId(), createId()];
  const sequence = rows.invoices.length + 1;
  const today = getToday(transaction);
  const isDraft = getMonthPart(firstDate) === getMonthPart(today);
  const sessionCount = lessons.length + (isDraft && usesPackages ? Math.floor(random() * 8) : 0);
  const totalAmount = multiplyAmount(PRICE, sessionCount);
  const issueDate = getMonthRange(getMonthPart(firstDate)).endDate;
  const issueFields = {
    number: formatInvoiceNumber(sequence),
    status: 'issued',
    issueDate,
    dueDate: addDays(issueDate, 14),
    billedStudentName: studentName,
  } as const;
  rows.invoices.push({ id: invoiceId, studentId, sequence, totalAmount, ...(isDraft ? {} : issueFields) });
  if (!isDraft && (issueDate < addDays(today, -70) || random() < 0.8)) {
    rows.payments.push({
      id: createId(),
      studentId,
      invoiceId,
      sequence,
      kind: 'payment',
      amount: totalAmount,
      date: issueDate,
      method: 'transfer',
    });
  }
  if (usesPackages) {
    rows.lines.push({
      id: packageLineId,
      invoiceId,
      position: 0,
      kind: 'package',
      refId: `package::${sessionCount}:${totalAmount}`,
      description: 'Package',
      quantity: 1,
      unitPrice: totalAmount,
      sessionCount,
    });
    rows.packages.push({
      id: packageId,
      studentId,
      sequence,
      kind: 'package',
      name: 'Package',
      invoiceLineId: packageLineId,
      sessionCount,
      usedSessionCount: lessons.length,
      price: totalAmount,
      purchaseDate: firstDate,
    });
  }
  lessons.forEach(({ sessionId, classId, className, date }, position) => {
    const mark = { id: createId(), sessionId, studentId, mark: random() < 0.9 ? 'present' : 'late' } as const;
    const invoiceLineId = createId();
    if (!usesPackages)
      rows.lines.push({
        id: invoiceLineId,
        invoiceId,
        position,
        kind: 'session',
        description: className,
        quantity: 1,
        unitPrice: PRICE,
        classId,
        serviceDate: date,
      });
    rows.attendances.push(
      usesPackages
        ? { ...mark, billingSource: 'package', studentPackageId: packageId }
        : { ...mark, billingSource: 'invoice_line', invoiceLineId },
    );
  });
}

/** Marks `lessons`, and inserts their absences, packages, invoices and payments. The caller settles the accounts. */
export function seedBilling(transaction: Transaction, random: Random, lessons: Lesson[]): void {
  const rows: Rows = { invoices: [], lines: [], packages: [], attendances: [], absences: [], payments: [] };
  const lessonsByOutcome = groupBy(lessons, () => (random() < 0.04 ? 'excused' : 'attended'));
  for (const lesson of lessonsByOutcome.get('excused') ?? []) addAbsence(transaction, rows, lesson);
  for (const monthLessons of groupBy(
    lessonsByOutcome.get('attended') ?? [],
    ({ studentId, date }) => studentId + getMonthPart(date),
  ).values())
    addMonth(transaction, random, rows, monthLessons);

  insertRows(transaction, invoices, rows.invoices);
  insertRows(transaction, invoiceLines, rows.lines);
  insertRows(transaction, studentPackages, rows.packages);
  insertRows(transaction, attendances, rows.attendances);
  insertRows(transaction, absences, rows.absences);
  insertRows(transaction, payments, rows.payments);
  transaction.db
    .update(profiles)
    .set({ nextInvoiceNumber: rows.invoices.length + 1 })
    .run();
}
