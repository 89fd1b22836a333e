import {
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../../../tests/support/records';
import { createClassFixture, editClass, editSession, listRosterNames } from '../../../tests/support/schedule';
import { saveAttendance } from '../attendance/saveAttendance';
import { cancelSession } from '../sessions/cancelSession';
import { saveTeacher } from '../teachers/saveTeacher';
import { joinClass, leaveClass } from './enrollments';

describe('a recurrence edit', () => {
  test('moves future sessions and leaves past ones', () => {
    const { context, classId, findSession } = createClassFixture();
    context.setNow('2027-01-12T09:00');

    editClass(context, classId, { startTime: '18:30' });

    expect([findSession('2027-01-11').startsAt, findSession('2027-01-13').startsAt]).toEqual([
      '2027-01-11T17:00',
      '2027-01-13T18:30',
    ]);
  });

  test('neither regenerates nor changes a moved session', () => {
    const { context, classId, findSession } = createClassFixture();
    editSession(context, findSession('2027-02-03').id, { date: '2027-02-04' });

    editClass(context, classId, { startTime: '18:30' });

    expect(findSession('2027-02-03')).toBeUndefined();
    expect(findSession('2027-02-04').startsAt).toBe('2027-02-04T17:00');
  });

  test('does not reinstate a cancelled session', () => {
    const { context, classId, findSession } = createClassFixture();
    cancelSession(context, findSession('2027-02-03').id);

    editClass(context, classId, { weekdays: [1] });
    editClass(context, classId, { weekdays: [1, 3] });

    expect(findSession('2027-02-03').status).toBe('cancelled');
  });

  test('replaces the sessions of a removed weekday', () => {
    const { context, classId } = createClassFixture({ endDate: '2027-01-17' });

    editClass(context, classId, { weekdays: [1, 5] });

    expect(listClassSessions(context, classId).map(({ startsAt }) => startsAt)).toEqual([
      '2027-01-11T17:00',
      '2027-01-15T17:00',
    ]);
  });

  test('keeps a session with typed text on a removed weekday', () => {
    const { context, classId, findSession } = createClassFixture();
    saveAttendance(context, {
      sessionId: findSession('2027-01-13').id,
      marks: {},
      lesson: { topic: 'Fractions' },
    });

    editClass(context, classId, { weekdays: [1] });

    expect(findSession('2027-01-13').topic).toBe('Fractions');
  });

  test('leaves a future session that is marked', () => {
    const { context, classId, studentId, findSession } = createClassFixture();
    markStudent(context, findSession('2027-01-13').id, studentId, 'absent_excused');

    editClass(context, classId, { startTime: '18:30' });

    expect(findSession('2027-01-13').startsAt).toBe('2027-01-13T17:00');
  });
});

describe('price and teacher', () => {
  test('a lesson before a price rise costs the old price even if it is marked afterwards', () => {
    const { context, classId, studentId, findSession } = createClassFixture();
    context.setNow('2027-02-01T09:00');
    editClass(context, classId, { pricePerSession: 40_000 });
    context.setNow('2027-02-03T09:00');

    markStudent(context, findSession('2027-01-27').id, studentId);

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 35_000 }]);
  });

  test('a price rise applies to future sessions', () => {
    const { context, classId, findSession } = createClassFixture();

    editClass(context, classId, { pricePerSession: 40_000 });

    expect(findSession('2027-01-13').price).toBe(40_000);
  });

  test('a new teacher takes the future sessions that have no substitute', () => {
    const { context, classId, findSession } = createClassFixture();
    const substituteId = saveTeacher(context, { name: 'Daniel' });
    const teacherId = saveTeacher(context, { name: 'Marta' });
    editSession(context, findSession('2027-01-13').id, { teacherId: substituteId });
    context.setNow('2027-01-12T09:00');

    editClass(context, classId, { teacherId });

    expect(['2027-01-11', '2027-01-13', '2027-01-18'].map((date) => findSession(date).teacherId)).toEqual([
      null,
      substituteId,
      teacherId,
    ]);
  });
});

describe('a roster', () => {
  test('includes a student enrolled at creation from the start date', () => {
    const { context, findSession } = createClassFixture({ startDate: '2027-01-04' });

    expect(listRosterNames(context, findSession('2027-01-04').id)).toEqual(['Ana Ruiz']);
  });

  test('includes a student from the day of joining', () => {
    const { context, classId, findSession } = createClassFixture({ studentIds: [] });

    joinClass(context, { classId, studentId: createStudent(context, { name: 'Leo' }), date: '2027-01-13' });

    expect(
      ['2027-01-11', '2027-01-13'].map((date) => listRosterNames(context, findSession(date).id)),
    ).toEqual([[], ['Leo']]);
  });

  test('includes a student until their last day', () => {
    const { context, classId, studentId, findSession } = createClassFixture();

    leaveClass(context, { classId, studentId, date: '2027-01-13' });

    expect(
      ['2027-01-13', '2027-01-18'].map((date) => listRosterNames(context, findSession(date).id)),
    ).toEqual([['Ana Ruiz'], []]);
  });

  test('keeps a marked student who has left', () => {
    const { context, classId, studentId, findSession } = createClassFixture();
    markStudent(context, findSession('2027-01-18').id, studentId, 'absent_excused');

    leaveClass(context, { classId, studentId, date: '2027-01-13' });

    expect(listRosterNames(context, findSession('2027-01-18').id)).toEqual(['Ana Ruiz']);
  });
});
