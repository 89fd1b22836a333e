import { eq } from 'drizzle-orm';

import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  listClassSessions,
  markStudent,
} from '../../../tests/support/records';
import { waiveAbsence } from '../absences/scheduleMakeup';
import { settleAccount } from '../accounts/settleAccount';
import { getNow, runCommand } from '../context';
import { students } from '../schema';
import { listAttentionGroups } from './listAttentionGroups';

let context, studentId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
});

const listGroups = (limit = 40) => listAttentionGroups(context, getNow(context), limit);
const listItems = () => listGroups().flatMap(({ items }) => items);
const listKinds = () => listItems().map(({ kind }) => kind);

function updateStudent(values) {
  runCommand(context, (transaction) => {
    transaction.db.update(students).set(values).where(eq(students.id, studentId)).run();
    settleAccount(transaction, studentId);
  });
}

function createInvoiceDueOn(dueDate, amount = 100_000) {
  return createIssuedInvoice(context, studentId, amount, { issueDate: '2027-01-01', dueDate });
}

describe('debts', () => {
  test.each([
    ['2027-01-10', 'overdue'],
    ['2027-01-11', 'dueSoon'],
    ['2027-01-14', 'dueSoon'],
    ['2027-01-15', 'owing'],
  ])('on 11 January, an invoice due on %s is one %s item', (dueDate, kind) => {
    createInvoiceDueOn(dueDate);
    expect(listKinds()).toEqual([kind]);
  });

  test('a part-paid invoice gives its remainder and its id', () => {
    const invoiceId = createInvoiceDueOn('2027-01-08');
    createPayment(context, studentId, 40_000);
    expect(listItems()).toMatchObject([
      { debt: { amount: 60_000, soleInvoiceId: invoiceId, invoiceNumber: 'INV-0001' } },
    ]);
  });

  test('several invoices are one item with the earliest due date', () => {
    createInvoiceDueOn('2027-01-20', 70_000);
    createInvoiceDueOn('2027-01-08', 50_000);
    expect(listItems()).toMatchObject([
      {
        kind: 'overdue',
        debt: { amount: 120_000, invoiceCount: 2, dueDate: '2027-01-08', soleInvoiceId: null },
      },
    ]);
  });

  test('an opening debt is an item without an invoice', () => {
    updateStudent({ openingBalance: -45_000 });
    expect(listItems()).toMatchObject([
      { kind: 'owing', debt: { amount: 45_000, invoiceCount: 0, includesOpeningBalance: true } },
    ]);
  });

  test('an invoice beside an opening debt is not the whole debt', () => {
    updateStudent({ openingBalance: -45_000 });
    createInvoiceDueOn('2027-01-08');
    expect(listItems()).toMatchObject([{ debt: { amount: 145_000, soleInvoiceId: null } }]);
  });

  test('the debt of an archived student stays visible', () => {
    createInvoiceDueOn('2027-01-08');
    updateStudent({ isArchived: true });
    expect(listKinds()).toEqual(['overdue']);
  });

  test('a draft is not a debt', () => {
    createDraftInvoice(context, studentId, 100_000);
    expect(listKinds()).toEqual([]);
  });
});

describe('unmarked sessions', () => {
  test.each([
    ['17:59', []],
    ['18:00', ['unmarked']],
  ])('at %s, a 17:00–18:00 session gives %j', (time, expected) => {
    createClass(context, { studentIds: [studentId] });
    context.setNow(`2027-01-11T${time}`);
    expect(listKinds()).toEqual(expected);
  });

  test('a session without a roster is not listed', () => {
    createClass(context, { startDate: '2027-01-04' });
    expect(listKinds()).toEqual([]);
  });

  test('a partly marked session is listed', () => {
    const classId = createClass(context, {
      studentIds: [studentId, createStudent(context)],
      startDate: '2027-01-06',
    });
    markStudent(context, listClassSessions(context, classId)[0].id, studentId);
    expect(listKinds()).toEqual(['unmarked']);
  });

  test('the limit keeps the oldest items and the full count', () => {
    createClass(context, { studentIds: [studentId], startDate: '2026-12-28' });
    expect(listGroups(1)).toMatchObject([
      { itemCount: 4, items: [{ session: { name: 'Maths', startsAt: '2026-12-28T17:00' } }] },
    ]);
  });
});

describe('absences', () => {
  beforeEach(() => {
    const classId = createClass(context, { studentIds: [studentId] });
    markStudent(context, listClassSessions(context, classId)[0].id, studentId, 'absent_excused');
  });

  test('an open absence names its student and session', () => {
    expect(listItems()).toMatchObject([
      { absence: { studentName: 'Ana Ruiz', sessionName: 'Maths', startsAt: '2027-01-11T17:00' } },
    ]);
  });

  test('a waived absence is not listed', () => {
    waiveAbsence(context, listItems()[0].id);
    expect(listKinds()).toEqual([]);
  });

  test('groups are ordered by urgency', () => {
    createInvoiceDueOn('2027-01-08');
    context.setNow('2027-01-14T12:00');
    expect(listKinds()).toEqual(['overdue', 'unmarked', 'absence']);
  });
});

test('changes that are unexported for 14 days ask for a backup', () => {
  context.setNow('2027-01-25T12:00');
  expect(listKinds()).toEqual(['backup']);
});
