import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createIssuedInvoice,
  createPayment,
  createStudent,
  getBalance,
  listClassSessions,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { withConfirmation } from '../context';
import { getRemainingSessionCount } from '../packages/packageUsage';
import { payments, studentPackages } from '../schema';
import { getStudentDetail } from './getStudentDetail';
import { getOpeningPosition, saveOpeningPosition } from './openingPosition';

let context, studentId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
});

function attendLessons(lessonCount) {
  const classId = createClass(context, { studentIds: [studentId] });
  for (const { id } of listClassSessions(context, classId).slice(0, lessonCount))
    markStudent(context, id, studentId);
}

describe('money', () => {
  test('an opening debt makes the balance negative', () => {
    saveOpeningPosition(context, { studentId, balanceKind: 'debt', amount: 45_000 });

    expect(getBalance(context, studentId)).toBe(-45_000);
  });

  test('an opening credit pays an issued invoice', () => {
    createIssuedInvoice(context, studentId, 60_000);

    saveOpeningPosition(context, { studentId, balanceKind: 'credit', amount: 100_000 });

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ status: 'paid' }]);
    expect(getBalance(context, studentId)).toBe(40_000);
  });

  test('nothing in it counts as income', () => {
    saveOpeningPosition(context, { studentId, sessionCount: 4, balanceKind: 'credit', amount: 100_000 });

    expect(context.db.select().from(payments).all()).toEqual([]);
  });

  test('a payment reduces the opening debt before an invoice', () => {
    saveOpeningPosition(context, { studentId, amount: 45_000 });
    createIssuedInvoice(context, studentId, 60_000);

    createPayment(context, studentId, 30_000);

    expect(getStudentDetail(context, studentId)).toMatchObject({
      openingDebtAmount: 15_000,
      balance: -75_000,
    });
  });

  test('an edit replaces the amount', () => {
    saveOpeningPosition(context, { studentId, amount: 45_000 });

    saveOpeningPosition(context, { studentId, amount: 20_000 });

    expect(getBalance(context, studentId)).toBe(-20_000);
  });

  test('credit that was refunded cannot be withdrawn', () => {
    saveOpeningPosition(context, { studentId, balanceKind: 'credit', amount: 50_000 });
    createPayment(context, studentId, 50_000, { kind: 'refund' });

    expect(() => saveOpeningPosition(context, { studentId })).toThrow('refundsExceedPayments');
  });
});

describe('sessions', () => {
  test('prepaid sessions pay for lessons without an invoice', () => {
    saveOpeningPosition(context, { studentId, sessionCount: 4 });

    attendLessons(1);

    expect(getRemainingSessionCount(context, studentId)).toBe(3);
    expect(listStudentInvoices(context, studentId)).toEqual([]);
  });

  test('they are used before a package that was sold earlier', () => {
    sellTestPackage(context, studentId);
    context.setNow('2027-01-13T12:00');
    saveOpeningPosition(context, { studentId, sessionCount: 4 });

    attendLessons(1);

    expect(getStudentDetail(context, studentId).packages).toMatchObject([
      { kind: 'opening', usedSessionCount: 1 },
      { kind: 'package', usedSessionCount: 0 },
    ]);
  });

  test.each([
    [true, 2],
    [false, 4],
  ])(
    'with coversChargedLessons %s, two charged lessons leave %i of four',
    (coversChargedLessons, expectedCount) => {
      attendLessons(2);

      saveOpeningPosition(context, { studentId, sessionCount: 4, coversChargedLessons });

      expect(getRemainingSessionCount(context, studentId)).toBe(expectedCount);
    },
  );

  test.each([
    [1, 70_000],
    [0, 105_000],
  ])('lowering three used sessions to %i charges %i on a draft', (sessionCount, expectedTotal) => {
    saveOpeningPosition(context, { studentId, sessionCount: 4 });
    attendLessons(3);

    saveOpeningPosition(withConfirmation(context), { studentId, sessionCount });

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: expectedTotal }]);
  });
});

test('saving the loaded position again changes nothing', () => {
  saveOpeningPosition(context, { studentId, sessionCount: 4, balanceKind: 'credit', amount: 45_000 });
  attendLessons(1);

  saveOpeningPosition(context, getOpeningPosition(context, studentId));

  expect(context.db.select().from(studentPackages).all()).toMatchObject([
    { sessionCount: 4, usedSessionCount: 1 },
  ]);
  expect(getBalance(context, studentId)).toBe(45_000);
});
