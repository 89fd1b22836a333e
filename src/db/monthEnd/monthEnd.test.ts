import { createTestContext } from '../../../tests/support/context';
import { createMonthlyStudent } from '../../../tests/support/monthlyFees';
import {
  createClass,
  createDraftInvoice,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../../../tests/support/records';
import { linkSiblings } from '../families/linkSiblings';
import { listInvoiceLines } from '../invoices/getInvoice';
import { issueInvoice } from '../invoices/issueInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { findUnbilledMonth, getDefaultBillingMonth } from './billingMonth';
import { getMonthEndReview } from './monthEndReview';
import { prepareMonthEnd } from './prepareMonthEnd';

/** Lessons at 35 on 28 and 30 December and 4 and 6 January, of which the first `markedCount` are attended. */
function createChargedStudent(context, markedCount) {
  const studentId = createStudent(context);
  const classId = createClass(context, { studentIds: [studentId], startDate: '2026-12-28' });
  const sessionIds = listClassSessions(context, classId).map(({ id }) => id);
  for (const sessionId of sessionIds.slice(0, markedCount)) markStudent(context, sessionId, studentId);
  return { studentId, sessionIds };
}

function listDatesByDraft(context, studentId) {
  return listStudentInvoices(context, studentId).map(({ id }) =>
    listInvoiceLines(context, id).map(({ serviceDate }) => serviceDate),
  );
}

function listTotals(context, studentId) {
  return listStudentInvoices(context, studentId).map(({ totalAmount }) => totalAmount);
}

describe('prepareMonthEnd', () => {
  test('lessons after the month move to a later draft', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 4);

    prepareMonthEnd(context, '2026-12');

    expect(listDatesByDraft(context, studentId)).toEqual([
      ['2026-12-28', '2026-12-30'],
      ['2027-01-04', '2027-01-06'],
    ]);
  });

  test('both drafts have the total of their own lines', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 3);

    prepareMonthEnd(context, '2026-12');

    expect(listTotals(context, studentId)).toEqual([70_000, 35_000]);
  });

  test('a lesson charged after the first run joins the same later draft', () => {
    const context = createTestContext();
    const { studentId, sessionIds } = createChargedStudent(context, 3);
    prepareMonthEnd(context, '2026-12');
    markStudent(context, sessionIds[3], studentId);

    prepareMonthEnd(context, '2026-12');

    expect(listDatesByDraft(context, studentId)).toEqual([
      ['2026-12-28', '2026-12-30'],
      ['2027-01-04', '2027-01-06'],
    ]);
  });

  test('a second run changes nothing', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 4);
    prepareMonthEnd(context, '2026-12');
    const drafts = listStudentInvoices(context, studentId);

    prepareMonthEnd(context, '2026-12');

    expect(listStudentInvoices(context, studentId)).toEqual(drafts);
  });

  test('a moved charge is still reversed by a change of its mark', () => {
    const context = createTestContext();
    const { studentId, sessionIds } = createChargedStudent(context, 4);
    prepareMonthEnd(context, '2026-12');

    markStudent(context, sessionIds[3], studentId, 'absent_excused');

    expect(listTotals(context, studentId)).toEqual([70_000, 35_000]);
  });

  test('a draft with only later lessons is left as it is', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 4);

    prepareMonthEnd(context, '2026-11');

    expect(listStudentInvoices(context, studentId)).toMatchObject([
      { totalAmount: 140_000, billingMonth: null },
    ]);
  });

  test('an invalid month is rejected', () => {
    expect(() => prepareMonthEnd(createTestContext(), '2027-13')).toThrow('invalidDate');
  });
});

describe('getMonthEndReview', () => {
  test('a total leaves out later lessons before they are moved', () => {
    const context = createTestContext();
    createChargedStudent(context, 3);

    expect(getMonthEndReview(context, '2026-12').bills).toMatchObject([
      { totalAmount: 70_000, laterLineCount: 1 },
    ]);
  });

  test('a total is the same before and after its fee is added to a discounted draft', () => {
    const context = createTestContext();
    const { studentId } = createMonthlyStudent(context);
    saveInvoice(context, { studentId, lines: [], discountAmount: 10_000 });
    const [projected] = getMonthEndReview(context, '2027-01').bills;

    prepareMonthEnd(context, '2027-01');

    expect([projected.totalAmount, ...listTotals(context, studentId)]).toEqual([70_000, 70_000]);
  });

  test('a draft without dated lines is included', () => {
    const context = createTestContext();
    const invoiceId = createDraftInvoice(context, createStudent(context), 20_000);

    expect(getMonthEndReview(context, '2027-01').bills).toMatchObject([{ invoiceIds: [invoiceId] }]);
  });

  test('an issued draft is listed as sent', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 4);
    prepareMonthEnd(context, '2026-12');

    issueInvoice(context, listStudentInvoices(context, studentId)[0].id);

    expect(getMonthEndReview(context, '2026-12').bills).toMatchObject([
      { isSent: true, totalAmount: 70_000 },
    ]);
  });

  test('siblings have their family as recipient', () => {
    const context = createTestContext();
    const studentIds = ['Lucía Ortega', 'Pablo Ortega'].map(
      (name) => createMonthlyStudent(context, { name }).studentId,
    );
    linkSiblings(context, studentIds, 'Ortega');

    expect(getMonthEndReview(context, '2027-01').bills.map(({ recipientName }) => recipientName)).toEqual([
      'Ortega',
      'Ortega',
    ]);
  });

  test.each([
    ['2026-12', 1],
    ['2027-01', 3],
  ])('%s counts the %i unmarked sessions that have started by its end', (month, expected) => {
    const context = createTestContext();
    createChargedStudent(context, 1);

    expect(getMonthEndReview(context, month).unmarkedSessionCount).toBe(expected);
  });

  test('earlier months with unbilled fees are reported, oldest first', () => {
    const context = createTestContext();
    createMonthlyStudent(context, { startDate: '2026-10-05' });
    prepareMonthEnd(context, '2026-11');

    expect(getMonthEndReview(context, '2027-01').unbilledMonths).toEqual(['2026-10', '2026-12']);
  });
});

describe('findUnbilledMonth', () => {
  test('a draft with a lesson of the previous month leaves that month unbilled', () => {
    const context = createTestContext();
    createChargedStudent(context, 1);

    expect(findUnbilledMonth(context)).toBe('2026-12');
  });

  test('a fee that was never added leaves its month unbilled', () => {
    const context = createTestContext();
    createMonthlyStudent(context, { startDate: '2026-12-07' });

    expect(findUnbilledMonth(context)).toBe('2026-12');
  });

  test('a month is billed once its draft is sent', () => {
    const context = createTestContext();
    const { studentId } = createChargedStudent(context, 4);
    prepareMonthEnd(context, '2026-12');

    issueInvoice(context, listStudentInvoices(context, studentId)[0].id);

    expect(findUnbilledMonth(context)).toBeNull();
  });
});

describe('getDefaultBillingMonth', () => {
  test.each([
    ['2027-01-11T12:00', '2026-12'],
    ['2027-01-28T12:00', '2027-01'],
  ])('on %s, with December unbilled, it is %s', (now, expected) => {
    const context = createTestContext({ now });
    createChargedStudent(context, 4);

    expect(getDefaultBillingMonth(context)).toBe(expected);
  });

  test('it is this month if the previous one has nothing to bill', () => {
    const context = createTestContext();
    createMonthlyStudent(context);

    expect(getDefaultBillingMonth(context)).toBe('2027-01');
  });

  test('it is the month whose sending was interrupted', () => {
    const context = createTestContext({ now: '2027-01-28T12:00' });
    createChargedStudent(context, 4);
    prepareMonthEnd(context, '2026-12');

    expect(getDefaultBillingMonth(context)).toBe('2026-12');
  });
});
