import { createClass, createStudent, listClassSessions, markStudent } from '../../../tests/support/records';
import {
  createClassFixture,
  createMakeup,
  createOneOffSession,
  editClass,
  listAbsenceRows,
} from '../../../tests/support/schedule';
import { generateSessions } from '../classes/generateSessions';
import { withConfirmation } from '../context';
import { cancelSession } from '../sessions/cancelSession';
import { getSession } from '../sessions/getSession';
import { createDayOff, previewDayOff } from './createDayOff';
import { removeDayOff } from './removeDayOff';

const RANGE = { startDate: '2027-01-13', endDate: '2027-01-18' };

function listCancelledDates(context, classId) {
  return listClassSessions(context, classId)
    .filter(({ status }) => status === 'cancelled')
    .map(({ startsAt }) => startsAt.slice(0, 10));
}

test('a day off cancels the sessions on both ends of its range', () => {
  const { context, classId } = createClassFixture();

  createDayOff(context, RANGE);

  expect(listCancelledDates(context, classId)).toEqual(['2027-01-13', '2027-01-18']);
});

test('a partly marked session is neither counted nor cancelled', () => {
  const { context, classId, studentId, findSession } = createClassFixture();
  editClass(context, classId, { studentIds: [studentId, createStudent(context, { name: 'Leo' })] });
  markStudent(context, findSession('2027-01-13').id, studentId);

  expect(previewDayOff(context, RANGE, []).cancelledCount).toBe(1);
  createDayOff(context, RANGE);
  expect(listCancelledDates(context, classId)).toEqual(['2027-01-18']);
});

test('a day off for some classes leaves the others', () => {
  const { context, classId } = createClassFixture();

  createDayOff(context, { ...RANGE, classIds: [createClass(context, { name: 'Physics' })] });

  expect(listCancelledDates(context, classId)).toEqual([]);
});

test('a day off for all classes cancels a session without a class', () => {
  const { context, studentId } = createClassFixture();
  const sessionId = createOneOffSession(context, { studentIds: [studentId], date: '2027-01-14' });

  createDayOff(context, RANGE);

  expect(getSession(context, sessionId).status).toBe('cancelled');
});

test('a session generated later starts cancelled', () => {
  const { context, classId } = createClassFixture();
  createDayOff(context, { startDate: '2027-06-07', endDate: '2027-06-07', classIds: [classId] });
  context.setNow('2027-05-01T09:00');

  generateSessions(context);

  expect(listCancelledDates(context, classId)).toEqual(['2027-06-07']);
});

test('cancelling a make-up reopens its absence', () => {
  const fixture = createClassFixture();
  createMakeup(fixture, '2027-01-15');

  createDayOff(withConfirmation(fixture.context), RANGE);

  expect(listAbsenceRows(fixture.context)).toMatchObject([{ state: 'open', makeupSessionId: null }]);
});

test('a range that ends before it starts is refused', () => {
  const { context } = createClassFixture();

  expect(() => createDayOff(context, { startDate: '2027-01-13', endDate: '2027-01-12' })).toThrow(
    'endBeforeStart',
  );
});

test('removal reinstates only the sessions that the day off cancelled', () => {
  const { context, classId, findSession } = createClassFixture();
  cancelSession(context, findSession('2027-01-13').id);

  removeDayOff(withConfirmation(context), createDayOff(context, RANGE));

  expect(listCancelledDates(context, classId)).toEqual(['2027-01-13']);
});

test('removing a day off keeps a session cancelled if another day off covers it', () => {
  const { context, classId } = createClassFixture();
  const firstId = createDayOff(context, RANGE);
  createDayOff(context, { startDate: '2027-01-18', endDate: '2027-01-18' });

  removeDayOff(withConfirmation(context), firstId);

  expect(listCancelledDates(context, classId)).toEqual(['2027-01-18']);
});

test('removing the last day off that covers a session reinstates it', () => {
  const { context, classId } = createClassFixture();
  const firstId = createDayOff(context, RANGE);
  const secondId = createDayOff(context, { startDate: '2027-01-18', endDate: '2027-01-18' });
  removeDayOff(withConfirmation(context), firstId);

  removeDayOff(withConfirmation(context), secondId);

  expect(listCancelledDates(context, classId)).toEqual([]);
});

test('the preview lists three marked sessions in the range and counts the rest', () => {
  const { context, classId, studentId } = createClassFixture();
  const laterSessions = listClassSessions(context, classId).filter(({ startsAt }) => startsAt > '2027-01-11');
  for (const { id } of laterSessions.slice(0, 5)) markStudent(context, id, studentId);

  const preview = previewDayOff(context, { startDate: '2027-01-13', endDate: '2027-01-31' }, []);

  expect(preview).toMatchObject({
    keptSessions: [
      { startsAt: '2027-01-13T17:00' },
      { startsAt: '2027-01-18T17:00' },
      { startsAt: '2027-01-20T17:00' },
    ],
    unlistedKeptCount: 1,
  });
});
