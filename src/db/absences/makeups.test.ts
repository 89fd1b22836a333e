import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { markAllPresent } from '../attendance/saveAttendance';
import { withConfirmation } from '../context';
import { getRemainingSessionCount } from '../packages/packageUsage';
import { studentRates } from '../schema';
import { cancelSession } from '../sessions/cancelSession';
import { getSession } from '../sessions/getSession';
import { getRoster } from '../sessions/roster';
import { getMakeupOptions } from './getMakeupOptions';
import { listAbsences } from './listAbsences';
import {
  getAbsence,
  getAbsenceIdOfMark,
  joinMakeup,
  reopenAbsence,
  scheduleMakeup,
  waiveAbsence,
} from './scheduleMakeup';

/** A group of six, each with ten sessions unless `hasPackages` is false. Ana is excused from its first lesson. */
function createAbsence({ hasPackages = true } = {}) {
  const context = createTestContext();
  const studentIds = ['Ana', 'Ben', 'Cho', 'Dan', 'Eva', 'Fay'].map((name) =>
    createStudent(context, { name }),
  );
  if (hasPackages) for (const studentId of studentIds) sellTestPackage(context, studentId);
  const classId = createClass(context, { studentIds });
  const [sessionId, nextSessionId] = listClassSessions(context, classId).map(({ id }) => id);
  const [anaId, benId] = studentIds;
  const excuseStudent = (studentId, missedSessionId = sessionId) => {
    markStudent(context, missedSessionId, studentId, 'absent_excused');
    return getAbsenceIdOfMark(context, missedSessionId, studentId);
  };
  return {
    context,
    classId,
    studentIds,
    anaId,
    benId,
    sessionId,
    nextSessionId,
    excuseStudent,
    absenceId: excuseStudent(anaId),
  };
}

function createMakeup(options) {
  const fixture = createAbsence(options);
  const makeupId = scheduleMakeup(fixture.context, {
    absenceId: fixture.absenceId,
    date: '2027-01-15',
    startTime: '10:00',
    durationMinutes: 60,
  });
  return { ...fixture, makeupId };
}

function listRosterNames(context, sessionId) {
  return getRoster(context, sessionId)
    .map(({ studentName }) => studentName)
    .sort();
}

function listAbsenceItems(context, filter, studentId) {
  return listAbsences(context, { filter, studentId, limit: 10 }).items;
}

describe('roster', () => {
  test('a make-up holds the absent student, not the class', () => {
    const { context, makeupId } = createMakeup();

    expect(listRosterNames(context, makeupId)).toEqual(['Ana']);
  });

  test('several absences can share a make-up', () => {
    const { context, makeupId, benId, excuseStudent } = createMakeup();

    joinMakeup(context, excuseStudent(benId), makeupId);

    expect(listRosterNames(context, makeupId)).toEqual(['Ana', 'Ben']);
  });

  test('one make-up cannot settle two absences of a student', () => {
    const { context, makeupId, anaId, nextSessionId, excuseStudent } = createMakeup();
    const secondAbsenceId = excuseStudent(anaId, nextSessionId);

    expect(() => joinMakeup(context, secondAbsenceId, makeupId)).toThrow('studentAlreadyInMakeup');
  });
});

describe('billing', () => {
  test('an attended make-up deducts once, from the absent student alone', () => {
    const { context, studentIds, sessionId, makeupId } = createMakeup();
    markAllPresent(context, sessionId);

    markAllPresent(context, makeupId);

    expect(studentIds.map((id) => getRemainingSessionCount(context, id))).toEqual([9, 9, 9, 9, 9, 9]);
  });

  test('marking the rest of the class deducts nothing from the excused student', () => {
    const { context, studentIds, sessionId } = createMakeup();

    markAllPresent(context, sessionId);

    expect(studentIds.map((id) => getRemainingSessionCount(context, id))).toEqual([10, 9, 9, 9, 9, 9]);
  });

  test.each([
    ['the class price', {}, [35_000]],
    ["the student's own price", { sessionPrice: 20_000 }, [20_000]],
    ['nothing under a monthly fee', { monthlyFee: 80_000 }, []],
  ])('without a package, a make-up costs %s', (_title, rate, expectedTotals) => {
    const { context, classId, anaId, makeupId } = createMakeup({ hasPackages: false });
    context.db
      .insert(studentRates)
      .values({ id: 'rate', classId, studentId: anaId, startDate: '2027-01-01', ...rate })
      .run();

    markStudent(context, makeupId, anaId);

    expect(listStudentInvoices(context, anaId).map(({ totalAmount }) => totalAmount)).toEqual(expectedTotals);
  });

  test("a student who joins another class's make-up pays the price of the lesson they missed", () => {
    const { context, makeupId, excuseStudent } = createMakeup();
    const studentId = createStudent(context, { name: 'Gus' });
    const [pianoSession] = listClassSessions(
      context,
      createClass(context, { name: 'Piano', pricePerSession: 50_000, studentIds: [studentId] }),
    );
    joinMakeup(context, excuseStudent(studentId, pianoSession.id), makeupId);

    markStudent(context, makeupId, studentId);

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 50_000 }]);
  });
});

describe('state', () => {
  test('scheduling a make-up sets the absence to scheduled', () => {
    const { context, absenceId } = createMakeup();

    expect(getAbsence(context, absenceId).state).toBe('scheduled');
  });

  test.each([
    ['present', 'completed', 9],
    ['late', 'completed', 9],
    ['absent_unexcused', 'waived', 9],
    ['absent_excused', 'waived', 10],
  ])(
    '%s at the make-up leaves the absence %s with %i sessions left',
    (mark, expectedState, expectedCount) => {
      const { context, absenceId, anaId, makeupId } = createMakeup();

      markStudent(context, makeupId, anaId, mark);

      expect(getAbsence(context, absenceId).state).toBe(expectedState);
      expect(getRemainingSessionCount(context, anaId)).toBe(expectedCount);
    },
  );

  test('an excused make-up opens one new absence', () => {
    const { context, anaId, makeupId } = createMakeup();

    markStudent(context, makeupId, anaId, 'absent_excused');

    expect(listAbsenceItems(context, 'open')).toMatchObject([{ sessionId: makeupId }]);
  });

  test('cancelling the make-up reopens the absence', () => {
    const { context, absenceId, makeupId } = createMakeup();

    cancelSession(context, makeupId);

    expect(getAbsence(context, absenceId)).toMatchObject({ state: 'open', makeupSessionId: null });
  });

  test('an absence that needs no make-up is waived', () => {
    const { context, absenceId } = createAbsence();

    waiveAbsence(context, absenceId);

    expect(getAbsence(context, absenceId).state).toBe('waived');
  });

  test('an absence whose make-up is marked cannot be reopened', () => {
    const { context, absenceId, anaId, makeupId } = createMakeup();
    markStudent(context, makeupId, anaId);

    expect(() => reopenAbsence(context, absenceId)).toThrow('makeupAlreadyMarked');
  });
});

describe('changing an excused mark', () => {
  test('removes the absence', () => {
    const { context, anaId, sessionId } = createAbsence();

    markStudent(context, sessionId, anaId, 'present');

    expect(listAbsenceItems(context, 'all')).toEqual([]);
  });

  test('cancels a make-up that becomes empty', () => {
    const { context, anaId, sessionId, makeupId } = createMakeup();

    markStudent(context, sessionId, anaId, 'present');

    expect(getSession(context, makeupId).status).toBe('cancelled');
  });

  test('leaves a shared make-up to the other student', () => {
    const { context, anaId, benId, sessionId, makeupId, excuseStudent } = createMakeup();
    joinMakeup(context, excuseStudent(benId), makeupId);

    markStudent(context, sessionId, anaId, 'present');

    expect(getSession(context, makeupId).status).toBe('scheduled');
    expect(listRosterNames(context, makeupId)).toEqual(['Ben']);
  });

  test('requires confirmation if the make-up is marked', () => {
    const { context, anaId, sessionId, makeupId } = createMakeup();
    markStudent(context, makeupId, anaId);

    expect(() => markStudent(context, sessionId, anaId, 'present')).toThrow(
      'Confirmation required: makeupKept',
    );
  });

  test('keeps a marked make-up as an extra lesson', () => {
    const { context, anaId, sessionId, makeupId } = createMakeup();
    markStudent(context, makeupId, anaId);

    markStudent(withConfirmation(context), sessionId, anaId, 'present');

    expect(getRemainingSessionCount(context, anaId)).toBe(8);
  });
});

describe('queries', () => {
  test('each filter lists the absences in its states', () => {
    const { context, studentIds, excuseStudent } = createMakeup();
    excuseStudent(studentIds[1]);
    waiveAbsence(context, excuseStudent(studentIds[2]));

    const names = ['open', 'scheduled', 'history'].map((filter) =>
      listAbsenceItems(context, filter).map(({ studentName }) => studentName),
    );

    expect(names).toEqual([['Ben'], ['Ana'], ['Cho']]);
  });

  test("a student's absences are listed latest first", () => {
    const { context, anaId, benId, nextSessionId, excuseStudent } = createAbsence();
    excuseStudent(anaId, nextSessionId);
    excuseStudent(benId);

    expect(listAbsenceItems(context, 'all', anaId).map(({ startsAt }) => startsAt)).toEqual([
      '2027-01-13T17:00',
      '2027-01-11T17:00',
    ]);
  });

  test("another student's upcoming make-up can be joined", () => {
    const { context, benId, makeupId, excuseStudent } = createMakeup();

    expect(getMakeupOptions(context, excuseStudent(benId)).joinableMakeups).toMatchObject([{ id: makeupId }]);
  });

  test('a make-up that already holds the student is not offered', () => {
    const { context, anaId, nextSessionId, excuseStudent } = createMakeup();

    expect(getMakeupOptions(context, excuseStudent(anaId, nextSessionId)).joinableMakeups).toEqual([]);
  });
});
