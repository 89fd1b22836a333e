import { createClassFixture, createOneOffSession, editClass } from '../../../tests/support/schedule';
import { listClassClashes } from '../classes/classClashes';
import { saveTeacher } from '../teachers/saveTeacher';
import { cancelSession } from './cancelSession';
import { listSessionClashes } from './clashes';

/** Marta teaches Ana on Mondays and Wednesdays from 17:00 to 18:00. */
function createClashFixture() {
  const fixture = createClassFixture();
  const { context, classId } = fixture;
  const teacherId = saveTeacher(context, { name: 'Marta' });
  editClass(context, classId, { teacherId });
  const booking = { startsAt: '2027-01-13T17:30', durationMinutes: 60, teacherId, studentIds: [] };
  const listNames = (fields) =>
    listSessionClashes(context, { ...booking, ...fields }).map(({ names }) => names);
  return { ...fixture, booking, listNames };
}

test('an overlap with the same teacher names the teacher', () => {
  expect(createClashFixture().listNames({})).toEqual([['Marta']]);
});

test('an overlap with the same student names the student', () => {
  const { studentId, listNames } = createClashFixture();

  expect(listNames({ teacherId: null, studentIds: [studentId] })).toEqual([['Ana Ruiz']]);
});

test('an overlap that shares nobody is no clash', () => {
  expect(createClashFixture().listNames({ teacherId: null })).toEqual([]);
});

test.each(['2027-01-13T16:00', '2027-01-13T18:00'])('an adjacent session at %s is no clash', (startsAt) => {
  expect(createClashFixture().listNames({ startsAt })).toEqual([]);
});

test('a cancelled session is no clash', () => {
  const { context, findSession, listNames } = createClashFixture();
  cancelSession(context, findSession('2027-01-13').id);

  expect(listNames({})).toEqual([]);
});

test('a session does not clash with itself', () => {
  const { findSession, listNames } = createClashFixture();

  expect(listNames({ sessionId: findSession('2027-01-13').id })).toEqual([]);
});

test('a session that runs past midnight clashes on the next day', () => {
  const { context, studentId, listNames } = createClashFixture();
  createOneOffSession(context, { studentIds: [studentId], startTime: '23:30' });

  expect(listNames({ startsAt: '2027-01-13T00:15', studentIds: [studentId] })).toEqual([['Ana Ruiz']]);
});

test('two sessions without a teacher clash, because the owner teaches both', () => {
  const { context, studentId, listNames } = createClashFixture();
  createOneOffSession(context, { studentIds: [studentId] });

  expect(listNames({ startsAt: '2027-01-12T10:30', teacherId: null })).toEqual([[]]);
});

test('an empty duration yields no clash', () => {
  expect(createClashFixture().listNames({ durationMinutes: null })).toEqual([]);
});

describe('a daily class at 17:30', () => {
  const recurrence = {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '17:30',
    startDate: '2027-01-11',
    endDate: null,
  };

  test('clashes with every session of another class', () => {
    const { context, booking } = createClashFixture();

    expect(listClassClashes(context, { ...booking, ...recurrence, classId: null })).toHaveLength(24);
  });

  test('does not clash with its own sessions', () => {
    const { context, booking, classId } = createClashFixture();

    expect(listClassClashes(context, { ...booking, ...recurrence, classId })).toEqual([]);
  });
});
