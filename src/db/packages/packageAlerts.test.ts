import { eq } from 'drizzle-orm';

import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createStudent,
  createTemplate,
  listClassSessions,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { saveInvoice } from '../invoices/saveInvoice';
import { students } from '../schema';
import { listPackageAlerts, setPackageAlertDismissed } from './packageAlerts';

let context, studentId, classId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
  classId = createClass(context, { studentIds: [studentId] });
});

function attendSessions(count) {
  for (const { id } of listClassSessions(context, classId).slice(0, count))
    markStudent(context, id, studentId);
}

function listReasons() {
  return listPackageAlerts(context).map(({ reason }) => reason);
}

test('a student who never bought a package is not flagged', () => {
  attendSessions(1);
  expect(listReasons()).toEqual([]);
});

test.each([
  [7, []],
  [8, [{ type: 'low', remainingCount: 2 }]],
  [10, [{ type: 'exhausted' }]],
])('a ten-session package with %i used gives %j', (usedCount, expected) => {
  sellTestPackage(context, studentId);
  attendSessions(usedCount);
  expect(listReasons()).toEqual(expected);
});

test('a two-session package is never low', () => {
  sellTestPackage(context, studentId, { sessionCount: 2 });
  attendSessions(1);
  expect(listReasons()).toEqual([]);
});

test('a renewal clears the low alert', () => {
  sellTestPackage(context, studentId, { sessionCount: 3 });
  attendSessions(2);
  sellTestPackage(context, studentId);
  expect(listReasons()).toEqual([]);
});

test.each([
  ['2027-02-02', []],
  ['2027-02-03', ['expiring']],
  ['2027-02-10', ['expiring']],
  ['2027-02-11', ['exhausted']],
])('on %s, a package valid until 10 February gives %j', (date, expected) => {
  sellTestPackage(context, studentId, { validityDays: 30 });
  context.setNow(`${date}T12:00`);
  expect(listReasons().map(({ type }) => type)).toEqual(expected);
});

test('a package sold with seven days of validity is not flagged as expiring', () => {
  sellTestPackage(context, studentId, { validityDays: 7 });
  expect(listReasons()).toEqual([]);
});

test('a package that is both low and expiring gives one alert', () => {
  sellTestPackage(context, studentId, { sessionCount: 3, validityDays: 30 });
  attendSessions(2);
  context.setNow('2027-02-08T12:00');
  expect(listReasons()).toMatchObject([
    { type: 'expiring', remainingCount: 1, expiryDate: '2027-02-10', isRenewed: false },
  ]);
});

test('a used prepaid session is not flagged', () => {
  saveInvoice(context, {
    studentId,
    lines: [{ kind: 'prepaid_session', description: 'Maths', quantity: 1, unitPrice: 35_000, classId }],
  });
  attendSessions(1);
  expect(listReasons()).toEqual([]);
});

test('an alert carries the template of the latest sale', () => {
  const templateId = createTemplate(context, { sessionCount: 1 });
  sellTestPackage(context, studentId, { sessionCount: 1 });
  sellTestPackage(context, studentId, { templateId, sessionCount: 1 });
  attendSessions(2);
  expect(listPackageAlerts(context)).toMatchObject([{ studentId, templateId }]);
});

describe('an exhausted package', () => {
  beforeEach(() => {
    sellTestPackage(context, studentId, { sessionCount: 1 });
    attendSessions(1);
  });

  test('is not flagged for an archived student', () => {
    context.db.update(students).set({ isArchived: true }).where(eq(students.id, studentId)).run();
    expect(listReasons()).toEqual([]);
  });

  test('is not flagged once dismissed', () => {
    setPackageAlertDismissed(context, studentId, true);
    expect(listReasons()).toEqual([]);
  });

  test('is flagged again after the next sale is used up', () => {
    setPackageAlertDismissed(context, studentId, true);
    sellTestPackage(context, studentId, { sessionCount: 1 });
    attendSessions(2);
    expect(listReasons()).toEqual([{ type: 'exhausted' }]);
  });
});
