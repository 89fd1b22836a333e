import { createTestContext } from '../../../tests/support/context';
import {
  attendSessions,
  createEnrolledStudent,
  getInvoiceInput,
  summarizeInvoices,
} from '../../../tests/support/lessons';
import {
  createIssuedInvoice,
  createPayment,
  createStudent,
  getBalance,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { joinClass } from '../classes/enrollments';
import { withConfirmation } from '../context';
import { findOpenDraft } from '../invoices/drafts';
import { getInvoice, listInvoiceLines } from '../invoices/getInvoice';
import { assignInvoiceNumber, issueInvoice } from '../invoices/issueInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { getRemainingSessionCount, listPackages } from '../packages/packageUsage';
import { attendances } from '../schema';
import { cancelSession } from '../sessions/cancelSession';
import { getSession } from '../sessions/getSession';
import { getRoster } from '../sessions/roster';
import { markAllPresent } from './saveAttendance';

let context;
let lessons;
let studentId;
let sessionIds;

function setUpLessons(contextOptions, classFields) {
  context = createTestContext(contextOptions);
  lessons = createEnrolledStudent(context, classFields);
  ({ studentId, sessionIds } = lessons);
}

beforeEach(() => setUpLessons());

describe('with a package', () => {
  beforeEach(() => {
    sellTestPackage(context, studentId);
  });

  test.each([
    ['present', 9],
    ['late', 9],
    ['absent_unexcused', 9],
    ['absent_excused', 10],
  ])('%s leaves %d sessions', (mark, expectedCount) => {
    markStudent(context, sessionIds[0], studentId, mark);

    expect(getRemainingSessionCount(context, studentId)).toBe(expectedCount);
  });

  test.each([
    ['late', 9],
    ['absent_excused', 10],
    [null, 10],
  ])('changing present to %s leaves %d sessions', (mark, expectedCount) => {
    markStudent(context, sessionIds[0], studentId);

    markStudent(context, sessionIds[0], studentId, mark);

    expect(getRemainingSessionCount(context, studentId)).toBe(expectedCount);
  });

  test('the oldest package is used first', () => {
    sellTestPackage(context, studentId, { sessionCount: 5 });

    attendSessions(context, lessons, 1);

    expect(listPackages(context, undefined)).toMatchObject([
      { sessionCount: 10, usedSessionCount: 1 },
      { sessionCount: 5, usedSessionCount: 0 },
    ]);
  });

  test('cancelling a marked session asks for confirmation', () => {
    attendSessions(context, lessons, 1);

    expect(() => cancelSession(context, sessionIds[0])).toThrow('marksReversed');
  });

  test('cancelling a marked session returns the deduction', () => {
    attendSessions(context, lessons, 1);

    cancelSession(withConfirmation(context), sessionIds[0]);

    expect(getRemainingSessionCount(context, studentId)).toBe(10);
  });
});

test.each([
  ['2026-10-01', 'package'],
  ['2026-10-02', 'invoice_line'],
])('a package bought on 1 September for 30 days bills the lesson of %s by %s', (date, billingSource) => {
  setUpLessons({ now: '2026-09-01T09:00' }, { startDate: date, weekdays: [4, 5] });
  sellTestPackage(context, studentId, { validityDays: 30 });
  context.setNow('2026-10-05T09:00');

  attendSessions(context, lessons, 1);

  expect(context.db.select().from(attendances).all()).toMatchObject([{ billingSource }]);
});

test('without a package, each mark is a dated line on one draft', () => {
  attendSessions(context, lessons, 2);

  const [draft] = listStudentInvoices(context, studentId);
  expect(listInvoiceLines(context, draft.id)).toMatchObject([
    { description: 'Maths', unitPrice: 35_000, serviceDate: '2027-01-11' },
    { description: 'Maths', unitPrice: 35_000, serviceDate: '2027-01-13' },
  ]);
});

test('a numbered draft takes no further charge', () => {
  attendSessions(context, lessons, 1);
  assignInvoiceNumber(context, findOpenDraft(context, studentId).id);

  markStudent(context, sessionIds[1], studentId);

  expect(summarizeInvoices(context, studentId)).toEqual([
    ['draft', 35_000],
    ['draft', 35_000],
  ]);
});

test('a price of 0 adds no line', () => {
  setUpLessons({}, { pricePerSession: 0 });

  attendSessions(context, lessons, 1);

  expect(summarizeInvoices(context, studentId)).toEqual([]);
});

test('clearing the only charge removes its draft', () => {
  attendSessions(context, lessons, 1);

  markStudent(context, sessionIds[0], studentId, null);

  expect(summarizeInvoices(context, studentId)).toEqual([]);
});

describe('with four lessons invoiced and paid', () => {
  beforeEach(() => {
    attendSessions(context, lessons, 4);
    createPayment(context, studentId, 140_000, { invoiceId: findOpenDraft(context, studentId).id });
  });

  test('excusing one asks for confirmation', () => {
    expect(() => markStudent(context, sessionIds[0], studentId, 'absent_excused')).toThrow('invoiceReplaced');
  });

  test('excusing one replaces the invoice with a paid one of 105', () => {
    markStudent(withConfirmation(context), sessionIds[0], studentId, 'absent_excused');

    expect(summarizeInvoices(context, studentId)).toEqual([
      ['void', 140_000],
      ['paid', 105_000],
    ]);
    expect(getBalance(context, studentId)).toBe(35_000);
  });
});

describe('in a group of two', () => {
  let otherId;

  beforeEach(() => {
    otherId = createStudent(context, { name: 'Ben Cole' });
    joinClass(context, { classId: lessons.classId, studentId: otherId, date: '2027-01-11' });
    markStudent(context, sessionIds[0], studentId, 'late');
  });

  test('a partly marked session is not done', () => {
    expect(getSession(context, sessionIds[0]).status).toBe('scheduled');
  });

  test('a fully marked session is done', () => {
    markStudent(context, sessionIds[0], otherId);

    expect(getSession(context, sessionIds[0]).status).toBe('done');
  });

  test('marking all present fills only the unmarked', () => {
    markAllPresent(context, sessionIds[0]);

    expect(
      Object.fromEntries(getRoster(context, sessionIds[0]).map((entry) => [entry.studentName, entry.mark])),
    ).toEqual({ 'Ana Ruiz': 'late', 'Ben Cole': 'present' });
  });
});

describe('the replacement of an issued invoice', () => {
  function replaceBeforeLaterInvoice(laterIssueDate) {
    attendSessions(context, lessons, 2);
    const { id } = findOpenDraft(context, studentId);
    saveInvoice(context, { ...getInvoiceInput(context, id), issueDate: '2026-12-01', dueDate: '2026-12-10' });
    issueInvoice(context, id);
    createIssuedInvoice(context, studentId, 100_000, { issueDate: laterIssueDate });
    createPayment(context, studentId, 70_000);
    const [replacementId] = markStudent(
      withConfirmation(context),
      sessionIds[0],
      studentId,
      'absent_excused',
    );
    return getInvoice(context, replacementId);
  }

  test('it keeps the issue date and the due date', () => {
    expect(replaceBeforeLaterInvoice('2027-01-05')).toMatchObject({
      issueDate: '2026-12-01',
      dueDate: '2026-12-10',
    });
  });

  test.each(['2027-01-05', '2026-12-01'])('it is paid before a later invoice dated %s', (laterIssueDate) => {
    expect(replaceBeforeLaterInvoice(laterIssueDate).status).toBe('paid');
  });
});
