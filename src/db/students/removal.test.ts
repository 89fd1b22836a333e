import { createTestContext } from '../../../tests/support/context';
import { createMonthlyStudent } from '../../../tests/support/monthlyFees';
import {
  createClass,
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { scheduleMakeup } from '../absences/scheduleMakeup';
import { withConfirmation } from '../context';
import { linkSiblings } from '../families/linkSiblings';
import { issueInvoice } from '../invoices/issueInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { savePlan } from '../plans/savePlan';
import { absences, enrollments, payments, plans, students } from '../schema';
import { getSession } from '../sessions/getSession';
import { getRoster } from '../sessions/roster';
import { saveSession } from '../sessions/saveSession';
import { archiveStudent, unarchiveStudent } from './archiveStudent';
import { deleteStudent } from './deleteStudent';
import { getStudent } from './getStudent';
import { listStudents } from './listStudents';
import { saveOpeningPosition } from './openingPosition';

let context, studentId;

beforeEach(() => {
  context = withConfirmation(createTestContext());
  studentId = createStudent(context, {
    guardianName: 'Elena',
    phone: '600 00 00 01',
    email: 'elena@example.com',
    notes: 'Shy',
  });
});

/** Returns the sessions of a class that started a week ago. The third is today's. */
function enrol(...otherIds) {
  const classId = createClass(context, { studentIds: [studentId, ...otherIds], startDate: '2027-01-04' });
  return listClassSessions(context, classId);
}

function listRows(table) {
  return context.db.select().from(table).all();
}

describe('archiving', () => {
  test('it moves the student from the active list to the archive', () => {
    archiveStudent(context, studentId);

    expect(listStudents(context, 'active', '')).toEqual([]);
    expect(listStudents(context, 'archived', '')).toMatchObject([{ id: studentId }]);
  });

  test('it ends enrolments from today and keeps earlier rosters', () => {
    const [, lastWeek, today] = enrol();

    archiveStudent(context, studentId);

    expect(getRoster(context, lastWeek.id)).toHaveLength(1);
    expect(getRoster(context, today.id)).toEqual([]);
  });

  test('ending an enrolment has to be confirmed', () => {
    enrol();

    expect(() => archiveStudent({ ...context, isConfirmed: false }, studentId)).toThrow(
      'studentLeavesClasses',
    );
  });

  test('the debt of an archived student stays visible', () => {
    createIssuedInvoice(context, studentId, 60_000);

    archiveStudent(context, studentId);

    expect(listStudents(context, 'owing', '')).toMatchObject([{ balance: -60_000 }]);
  });

  test('a restored student is active again', () => {
    archiveStudent(context, studentId);

    unarchiveStudent(context, studentId);

    expect(listStudents(context, 'active', '')).toMatchObject([{ id: studentId }]);
  });
});

describe('deletion', () => {
  test.each([
    ['an unpaid invoice', () => createIssuedInvoice(context, studentId, 60_000), 'studentHasDebt'],
    ['an opening debt', () => saveOpeningPosition(context, { studentId, amount: 10_000 }), 'studentHasDebt'],
    ['a draft with lines', () => createDraftInvoice(context, studentId, 35_000), 'studentHasDraft'],
    ['credit', () => createPayment(context, studentId, 20_000), 'studentHasCredit'],
  ])('it is blocked by %s', (_blocker, createBlocker, expectedCode) => {
    createBlocker();

    expect(() => deleteStudent(context, studentId)).toThrow(expectedCode);
  });

  test('the confirmation names paid sessions that would be lost', () => {
    issueInvoice(context, sellTestPackage(context, studentId));
    createPayment(context, studentId, 300_000);

    expect(() => deleteStudent({ ...context, isConfirmed: false }, studentId)).toThrow(
      'studentSessionsForfeited',
    );
  });

  test('it erases contacts, notes and search text', () => {
    deleteStudent(context, studentId);

    expect(listRows(students)).toMatchObject([
      { guardianName: '', phone: '', email: '', notes: '', searchText: '' },
    ]);
  });

  test('it hides the student', () => {
    deleteStudent(context, studentId);

    expect(listStudents(context, 'active', '')).toEqual([]);
    expect(() => getStudent(context, studentId)).toThrow('recordNotFound');
  });

  test('it keeps issued invoices and payments', () => {
    createIssuedInvoice(context, studentId, 60_000);
    createPayment(context, studentId, 60_000);

    deleteStudent(context, studentId);

    expect(listStudentInvoices(context, studentId)).toMatchObject([
      { status: 'paid', billedStudentName: 'Ana Ruiz' },
    ]);
    expect(listRows(payments)).toMatchObject([{ amount: 60_000 }]);
  });

  test('it discards an empty draft', () => {
    saveInvoice(context, { studentId, lines: [] });

    deleteStudent(context, studentId);

    expect(listStudentInvoices(context, studentId)).toEqual([]);
  });

  test('it leaves no enrolment', () => {
    enrol();

    deleteStudent(context, studentId);

    expect(listRows(enrollments)).toEqual([]);
  });

  test('it completes a session that lacked only their mark', () => {
    const otherId = createStudent(context, { name: 'Luis' });
    const [session] = enrol(otherId);
    markStudent(context, session.id, otherId);

    deleteStudent(context, studentId);

    expect(getSession(context, session.id).status).toBe('done');
  });

  test('it waives an open absence', () => {
    markStudent(context, enrol()[0].id, studentId, 'absent_excused');

    deleteStudent(context, studentId);

    expect(listRows(absences)).toMatchObject([{ state: 'waived' }]);
  });

  test('it cancels a make-up that only they would attend', () => {
    markStudent(context, enrol()[0].id, studentId, 'absent_excused');
    const [absence] = listRows(absences);
    const makeupId = scheduleMakeup(context, {
      absenceId: absence.id,
      date: '2027-01-15',
      startTime: '10:00',
      durationMinutes: 60,
    });

    deleteStudent(context, studentId);

    expect(getSession(context, makeupId).status).toBe('cancelled');
  });

  test('it cancels a one-off session that only they would attend', () => {
    const sessionId = saveSession(context, {
      title: 'Revision',
      studentIds: [studentId],
      date: '2027-01-15',
      startTime: '10:00',
      durationMinutes: 60,
      price: 35_000,
    });

    deleteStudent(context, studentId);

    expect(getSession(context, sessionId).status).toBe('cancelled');
  });

  test('it keeps a plan, without the link', () => {
    savePlan(context, { title: 'Mock exam', studentId });

    deleteStudent(context, studentId);

    expect(listRows(plans)).toMatchObject([{ title: 'Mock exam', studentId: null }]);
  });

  test('it leaves no family link', () => {
    linkSiblings(context, [studentId, createStudent(context, { name: 'Luis' })]);

    deleteStudent(context, studentId);

    expect(listRows(students)).toMatchObject([{ familyId: null }, { familyId: null }]);
  });
});

test('deleting a student names their own unbilled monthly fees', () => {
  const unconfirmedContext = createTestContext();
  const pablo = createMonthlyStudent(unconfirmedContext, { startDate: '2026-12-07' });
  createMonthlyStudent(unconfirmedContext, { name: 'Eva' });
  const consequences = expect.arrayContaining([{ code: 'studentFeesDropped', values: { amount: 160_000 } }]);

  expect(() => deleteStudent(unconfirmedContext, pablo.studentId)).toThrow(
    expect.objectContaining({ consequences }),
  );
});
