import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createIssuedInvoice,
  createPayment,
  createStudent,
  listClassSessions,
  markStudent,
} from '../../../tests/support/records';
import { getMonthRange } from '../../core/dates';
import { getAttendanceRate } from '../../core/statistics';
import { saveExpense } from '../expenses/saveExpense';
import { getStatistics } from './getStatistics';

const getMonthStatistics = (context, month = '2027-01') => getStatistics(context, getMonthRange(month), 1);

function createExpense(context, amount, date, category = 'Rent') {
  saveExpense(context, { amount, date, category });
}

/** Marks one student at consecutive Monday and Wednesday sessions. */
function createMarkedNotebook(
  marks,
  { now = '2027-02-15T12:00', startDate = '2027-01-04', ...classFields } = {},
) {
  const context = createTestContext({ now });
  const studentId = createStudent(context);
  const sessions = listClassSessions(
    context,
    createClass(context, { studentIds: [studentId], startDate, ...classFields }),
  );
  marks.forEach((mark, index) => markStudent(context, sessions[index].id, studentId, mark));
  return context;
}

describe('income and expenses', () => {
  test('income follows the payment date, not the invoice date', () => {
    const context = createTestContext({ now: '2026-09-20T12:00' });
    const studentId = createStudent(context);
    const invoiceId = createIssuedInvoice(context, studentId, 200_000);
    createPayment(context, studentId, 200_000, { invoiceId, date: '2026-10-02' });
    createExpense(context, 50_000, '2026-10-31');

    expect(getMonthStatistics(context, '2026-09').cashFlow.total.income).toBe(0);
    expect(getMonthStatistics(context, '2026-10').cashFlow.total).toEqual({
      income: 200_000,
      expenses: 50_000,
      net: 150_000,
    });
  });

  test('a refund lowers income on its own date', () => {
    const context = createTestContext();
    const studentId = createStudent(context);
    createPayment(context, studentId, 100_000, { date: '2026-12-31' });
    createPayment(context, studentId, 40_000, { kind: 'refund', date: '2027-01-01' });

    expect(getMonthStatistics(context).cashFlow.total.income).toBe(-40_000);
  });

  test('the change is measured against the period before', () => {
    const context = createTestContext();
    createPayment(context, createStudent(context), 100_000);
    createExpense(context, 30_000, '2026-12-01');
    createExpense(context, 999_000, '2026-11-30');

    expect(getMonthStatistics(context).cashFlow.change).toEqual({
      income: 100_000,
      expenses: -30_000,
      net: 130_000,
    });
  });

  test('a month is split into weeks', () => {
    const context = createTestContext();
    createExpense(context, 10_000, '2027-01-03');
    createExpense(context, 20_000, '2027-01-04');

    expect(getMonthStatistics(context).cashFlow.buckets.map(({ expenses }) => expenses)).toEqual([
      10_000, 20_000, 0, 0, 0,
    ]);
  });

  test.each([
    ['2026-12-31', 'month', 12],
    ['2027-12-31', 'quarter', 8],
    ['2031-12-31', 'year', 6],
  ])('the range from January 2026 to %s is split by %s', (endDate, expectedUnit, expectedCount) => {
    const { cashFlow } = getStatistics(createTestContext(), { startDate: '2026-01-01', endDate }, 1);

    expect([cashFlow.bucketUnit, cashFlow.buckets.length]).toEqual([expectedUnit, expectedCount]);
  });

  test('categories that differ only in letter case are one category', () => {
    const context = createTestContext();
    createExpense(context, 25_000, '2027-01-05', 'Books');
    createExpense(context, 50_000, '2027-01-05', 'Rent');
    createExpense(context, 25_000, '2027-01-06', 'rent');

    expect(getMonthStatistics(context).categoryTotals).toEqual([
      { category: 'Rent', amount: 75_000, share: 0.75 },
      { category: 'Books', amount: 25_000, share: 0.25 },
    ]);
  });
});

describe('sessions and attendance', () => {
  test('seven present, one late and two absent is a rate of 80%', () => {
    const context = createMarkedNotebook([
      ...Array(7).fill('present'),
      'late',
      'absent_excused',
      'absent_unexcused',
    ]);

    const { markCounts } = getStatistics(context, { startDate: '2027-01-01', endDate: '2027-03-31' }, 1);

    expect(getAttendanceRate(markCounts)).toBe(0.8);
  });

  test('there is no rate without marks', () => {
    expect(getAttendanceRate(getMonthStatistics(createTestContext()).markCounts)).toBeNull();
  });

  test('a session is held only when someone was present or late', () => {
    const context = createMarkedNotebook([
      'present',
      'late',
      'absent_excused',
      'absent_unexcused',
      'present',
    ]);

    expect(getMonthStatistics(context).sessions.weeks.map(({ heldCount }) => heldCount)).toEqual([
      2, 0, 1, 0,
    ]);
  });

  test('a group session is held once', () => {
    const context = createTestContext();
    const studentIds = [createStudent(context), createStudent(context, { name: 'Ben' })];
    const [session] = listClassSessions(context, createClass(context, { studentIds }));
    for (const studentId of studentIds) markStudent(context, session.id, studentId);

    expect(getMonthStatistics(context).sessions.heldCount).toBe(1);
  });

  test('a session late on the last day belongs to the range', () => {
    const context = createMarkedNotebook(['present'], {
      startDate: '2027-01-31',
      weekdays: [0],
      startTime: '23:59',
    });

    expect(getMonthStatistics(context).sessions.heldCount).toBe(1);
  });

  test('the weekly average ignores days before the first session and after today', () => {
    const context = createMarkedNotebook(Array(4).fill('present'), { now: '2027-01-17T12:00' });

    expect(getMonthStatistics(context).sessions.weeklyAverage).toBe(2);
  });
});
