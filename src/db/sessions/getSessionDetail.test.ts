import { createTestContext, createTestLocalization } from '../../../tests/support/context';
import {
  createClass,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { getMarkEffect } from '../../core/markEffect';
import { formatMarkEffect } from '../../i18n/markEffectPhrases';
import { saveAttendance } from '../attendance/saveAttendance';
import { issueInvoice } from '../invoices/issueInvoice';
import { cancelSession } from './cancelSession';
import { getSessionDetail } from './getSessionDetail';

const localization = createTestLocalization();

function createLesson({ hasPackage = false, savedMark = null } = {}) {
  const context = createTestContext();
  const studentId = createStudent(context);
  if (hasPackage) sellTestPackage(context, studentId);
  const sessionIds = listClassSessions(context, createClass(context, { studentIds: [studentId] })).map(
    ({ id }) => id,
  );
  markStudent(context, sessionIds[0], studentId, savedMark);
  const describeMark = (mark) =>
    formatMarkEffect(localization, getMarkEffect(getSessionDetail(context, sessionIds[0]).entries[0], mark));
  return { context, studentId, sessionIds, describeMark };
}

test.each([
  [null, null, 'Package: 10 left'],
  [null, 'present', 'Package: 10 → 9 left'],
  [null, 'absent_unexcused', 'Package: 10 → 9 left'],
  [null, 'absent_excused', 'No charge'],
  ['absent_excused', 'late', 'Package: 10 → 9 left'],
  ['present', 'late', 'Taken from the package: 9 left'],
  ['present', 'absent_excused', 'The session goes back to the package'],
])('with a package, changing %s to %s reads "%s"', (savedMark, mark, expectedText) => {
  expect(createLesson({ hasPackage: true, savedMark }).describeMark(mark)).toBe(expectedText);
});

test.each([
  [null, null, 'No package: €35 a lesson'],
  [null, 'present', 'No package: €35 goes on the next invoice'],
  ['present', 'present', '€35 is on the next invoice'],
  ['present', null, '€35 comes off the invoice'],
])('without a package, changing %s to %s reads "%s"', (savedMark, mark, expectedText) => {
  expect(createLesson({ savedMark }).describeMark(mark)).toBe(expectedText);
});

test('a charge on an issued invoice names that invoice', () => {
  const { context, studentId, describeMark } = createLesson({ savedMark: 'present' });

  issueInvoice(context, listStudentInvoices(context, studentId)[0].id);

  expect(describeMark('present')).toBe('€35 is on INV-0001');
});

test('the previous lesson is the latest earlier one that was not cancelled', () => {
  const { context, sessionIds } = createLesson();
  ['Fractions', 'Decimals', 'Ratios', 'Angles'].forEach((topic, index) =>
    saveAttendance(context, { sessionId: sessionIds[index], marks: {}, lesson: { topic } }),
  );
  cancelSession(context, sessionIds[2]);

  expect(getSessionDetail(context, sessionIds[3]).previousLesson).toMatchObject({ topic: 'Decimals' });
});
