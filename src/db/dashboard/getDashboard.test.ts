import { createTestContext } from '../../../tests/support/context';
import { createClass, createStudent, listClassSessions, markStudent } from '../../../tests/support/records';
import { getDashboard } from './getDashboard';

test('today’s sessions are in time order', () => {
  const context = createTestContext();
  createClass(context);
  createClass(context, { name: 'Piano', startTime: '09:00' });

  expect(getDashboard(context, '2027-01-11T12:00').todaySessions.map(({ name }) => name)).toEqual([
    'Piano',
    'Maths',
  ]);
});

test('after the last session of a day, the next day’s is featured', () => {
  const context = createTestContext();
  createClass(context);

  expect(getDashboard(context, '2027-01-11T21:00').featuredSession.startsAt).toBe('2027-01-13T17:00');
});

test('a session that runs past midnight stays featured but is not one of today’s', () => {
  const context = createTestContext();
  createClass(context, { startTime: '23:30' });

  expect(getDashboard(context, '2027-01-12T00:10')).toMatchObject({
    featuredSession: { startsAt: '2027-01-11T23:30' },
    todaySessions: [],
  });
});

test('a future session whose students are all excused is not featured', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  const classId = createClass(context, { studentIds: [studentId] });
  markStudent(context, listClassSessions(context, classId)[0].id, studentId, 'absent_excused');

  expect(getDashboard(context, '2027-01-11T12:00').featuredSession.startsAt).toBe('2027-01-13T17:00');
});
