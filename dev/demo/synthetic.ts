import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { groupBy, splitIntoBatches } from '../../src/core/collections';
import { addDays, getMonthPart, getMonthRange } from '../../src/core/dates';
import { requireRecord } from '../../src/core/errors';
import { formatInvoiceNumber } from '../../src/core/invoices';
import { fromUnits, multiplyAmount } from '../../src/core/money';
import { settleAccount } from '../../src/db/accounts/settleAccount';
import {
  type DatabaseContext,
  getTimestamp,
  getToday,
  runCommand,
  type Transaction,
} from '../../src/db/context';
import { createProfile } from '../../src/db/profile/profile';
import {
  absences,
  attendances,
  expenses,
  invoiceLines,
  invoices,
  payments,
  plans,
  profiles,
  studentPackages,
} from '../../src/db/schema';
import { refreshSessionStatuses } from '../../src/db/sessions/roster';
import { createRandom, type Lesson, type Random, seedRoster } from './syntheticRoster';

/** `typical` has about 6,000 sessions, 10,000 marks and 1,400 invoices; `large` has ten times as many. */
export const DATASET_SIZES = {
  typical: { studentCount: 40, classCount: 25, yearCount: 3 },
  large: { studentCount: 200, classCount: 125, yearCount: 6 },
};
export type DatasetSize = (typeof DATASET_SIZES)['typical'];

const PRICE = fromUnits(30);
const INSERT_BATCH_SIZE = 400;

interface Rows {
  invoices: (typeof invoices.$inferInsert)[];
  lines: (typeof invoiceLines.$inferInsert)[];
  packages: (typeof studentPackages.$inferInsert)[];
  attendances: (typeof attendances.$inferInsert)[];
  absences: (typeof absences.$inferInsert)[];
  payments: (typeof payments.$inferInsert)[];
}

function insertRows<Table extends SQLiteTable>(
  { db }: Transaction,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) db.insert(table).values(batch).run();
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

/** Fills an empty notebook with years of history. It inserts in bulk: the commands would take minutes. */
export function seedSynthetic(context: DatabaseContext, size: DatasetSize, seed: number): void {
  const random = createRandom(seed);
  runCommand(context, (transaction) => {
    createProfile(transaction, { businessName: 'Synthetic Academy', currency: 'EUR' });
    const { studentIds, lessons } = seedRoster(transaction, random, size, PRICE);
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
    const sampledLessons = lessons
      .filter(() => random() < 0.04)
      .map((lesson) => ({ ...lesson, id: transaction.createId(), createdAt: getTimestamp(transaction) }));
    insertRows(
      transaction,
      expenses,
      sampledLessons.map(({ id, date, className, createdAt }) => ({
        id,
        date,
        createdAt,
        amount: PRICE,
        category: className.split(' ')[0] ?? className,
      })),
    );
    insertRows(
      transaction,
      plans,
      sampledLessons.map(({ id, date, classId, createdAt }) => ({
        id,
        classId,
        createdAt,
        title: 'Prepare a worksheet',
        dueDate: addDays(date, 14),
        isDone: addDays(date, 14) < getToday(transaction),
      })),
    );
    transaction.db
      .update(profiles)
      .set({ nextInvoiceNumber: rows.invoices.length + 1 })
      .run();
    refreshSessionStatuses(transaction, undefined);
    for (const studentId of studentIds) settleAccount(transaction, studentId);
  });
}
