import {
  createClass,
  createStudent,
  createTemplate,
  listClassSessions,
  markStudent,
} from '../../../tests/support/records';
import {
  createClassFixture,
  createMakeup,
  editSession,
  listAbsenceRows,
  listRosterNames,
} from '../../../tests/support/schedule';
import { joinMakeup } from '../absences/scheduleMakeup';
import { saveAttendance } from '../attendance/saveAttendance';
import { withConfirmation } from '../context';
import { createDayOff } from '../daysOff/createDayOff';
import { listDaysOff } from '../daysOff/listDaysOff';
import { listDueFees } from '../monthEnd/dueFees';
import { archiveClass, restoreClass } from './archiveClass';
import { deleteClass } from './deleteClass';
import { generateSessions } from './generateSessions';
import { listClasses } from './listClasses';
import { saveStudentRate } from './saveStudentRate';

function listDates(context, classId) {
  return listClassSessions(context, classId).map(({ startsAt }) => startsAt.slice(0, 10));
}

describe('archiving', () => {
  test('removes only the future unmarked sessions', () => {
    const { context, classId, studentId, findSession } = createClassFixture();
    markStudent(context, findSession('2027-01-20').id, studentId, 'absent_excused');
    context.setNow('2027-01-12T09:00');

    archiveClass(withConfirmation(context), classId);

    expect(listDates(context, classId)).toEqual(['2027-01-11', '2027-01-20']);
  });

  test('stops generation', () => {
    const { context, classId } = createClassFixture();
    archiveClass(withConfirmation(context), classId);
    context.setNow('2027-06-01T09:00');

    generateSessions(context);

    expect(listDates(context, classId)).toEqual([]);
  });

  test('cancels a session with typed text instead of deleting it', () => {
    const { context, classId, findSession } = createClassFixture();
    saveAttendance(context, {
      sessionId: findSession('2027-01-13').id,
      marks: {},
      lesson: { topic: 'Fractions' },
    });

    archiveClass(withConfirmation(context), classId);

    expect(findSession('2027-01-13')).toMatchObject({ status: 'cancelled', topic: 'Fractions' });
  });

  test('reopens the absence of a future make-up', () => {
    const fixture = createClassFixture();
    createMakeup(fixture, '2027-01-15');

    archiveClass(withConfirmation(fixture.context), fixture.classId);

    expect(listAbsenceRows(fixture.context)).toMatchObject([{ state: 'open', makeupSessionId: null }]);
  });
});

describe('restoring', () => {
  function createRestoredFixture(prepare = (_fixture) => undefined) {
    const fixture = createClassFixture();
    const { context, classId } = fixture;
    prepare(fixture);
    context.setNow('2027-01-12T09:00');
    archiveClass(withConfirmation(context), classId);
    context.setNow('2027-04-07T09:00');
    restoreClass(context, classId);
    generateSessions(context);
    return fixture;
  }

  test('adds no session for the archived period', () => {
    const { context, classId } = createRestoredFixture();

    expect(listDates(context, classId).slice(0, 3)).toEqual(['2027-01-11', '2027-04-07', '2027-04-12']);
  });

  test('keeps the roster', () => {
    const { context, findSession } = createRestoredFixture();

    expect(
      ['2027-01-11', '2027-04-07'].map((date) => listRosterNames(context, findSession(date).id)),
    ).toEqual([['Ana Ruiz'], ['Ana Ruiz']]);
  });

  test('makes no monthly fee due for the archived months', () => {
    const { context } = createRestoredFixture(({ context, classId, studentId }) =>
      saveStudentRate(context, {
        classId,
        studentId,
        mode: 'monthly_fee',
        amount: 90_000,
        startMonth: '2027-01',
      }),
    );

    expect(listDueFees(context, '2027-04').map(({ month }) => month)).toEqual(['2027-01', '2027-04']);
  });

  test('does not regenerate a moved session', () => {
    const { context, classId, findSession } = createClassFixture();
    editSession(context, findSession('2027-02-03').id, { date: '2027-02-04' });
    archiveClass(withConfirmation(context), classId);

    restoreClass(context, classId);

    expect(findSession('2027-02-03')).toBeUndefined();
  });
});

describe('deleting', () => {
  test('removes a class without history and its sessions', () => {
    const { context, classId } = createClassFixture();

    deleteClass(withConfirmation(context), classId);

    expect([listClasses(context, 'active', ''), listDates(context, classId)]).toEqual([[], []]);
  });

  test('is refused for a class with attendance', () => {
    const { context, classId, studentId, findSession } = createClassFixture();
    markStudent(context, findSession('2027-01-11').id, studentId);

    expect(() => deleteClass(withConfirmation(context), classId)).toThrow('classHasHistory');
  });

  test('is refused for a class that a package template is limited to', () => {
    const { context, classId } = createClassFixture();
    createTemplate(context, { classIds: [classId] });

    expect(() => deleteClass(withConfirmation(context), classId)).toThrow('classHasHistory');
  });

  test('removes a day off that applied to no other class', () => {
    const { context, classId } = createClassFixture();
    createDayOff(context, { startDate: '2027-01-13', endDate: '2027-01-13', classIds: [classId] });

    deleteClass(withConfirmation(context), classId);

    expect(listDaysOff(context)).toEqual([]);
  });

  test('reopens the absence of another class that had joined its make-up', () => {
    const fixture = createClassFixture();
    const { context, classId, studentId, findSession } = fixture;
    const makeupId = createMakeup(fixture, '2027-01-15');
    const otherStudentId = createStudent(context, { name: 'Leo' });
    const [otherSession] = listClassSessions(
      context,
      createClass(context, { name: 'Physics', studentIds: [otherStudentId] }),
    );
    markStudent(context, otherSession.id, otherStudentId, 'absent_excused');
    joinMakeup(context, listAbsenceRows(context).find(({ state }) => state === 'open').id, makeupId);
    markStudent(context, findSession('2027-01-11').id, studentId, null);

    deleteClass(withConfirmation(context), classId);

    expect(listAbsenceRows(context)).toMatchObject([
      { studentId: otherStudentId, state: 'open', makeupSessionId: null },
    ]);
  });
});
