import { createStudent, listStudentInvoices, markStudent } from '../../../tests/support/records';
import {
  createClassFixture,
  createMakeup,
  createOneOffSession,
  editSession,
  listAbsenceRows,
  listRosterNames,
} from '../../../tests/support/schedule';
import { withConfirmation } from '../context';
import { cancelSession } from './cancelSession';
import { getSession } from './getSession';
import { deleteOneOffSession } from './saveSession';

describe('a one-off session', () => {
  test('of a class has the roster of its date', () => {
    const { context, classId } = createClassFixture();

    expect(listRosterNames(context, createOneOffSession(context, { classId }))).toEqual(['Ana Ruiz']);
  });

  test('without a class charges its own price', () => {
    const { context, studentId } = createClassFixture();

    markStudent(context, createOneOffSession(context, { studentIds: [studentId] }), studentId);

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 20_000 }]);
  });

  test('without a class requires a title', () => {
    const { context, studentId } = createClassFixture();

    expect(() => createOneOffSession(context, { title: ' ', studentIds: [studentId] })).toThrow(
      'required: field title',
    );
  });

  test('without a class requires a student', () => {
    expect(() => createOneOffSession(createClassFixture().context, {})).toThrow('sessionNeedsStudent');
  });

  test('is no longer done once an unmarked student is added', () => {
    const { context, studentId } = createClassFixture();
    const sessionId = createOneOffSession(context, { studentIds: [studentId] });
    markStudent(context, sessionId, studentId);

    editSession(context, sessionId, { studentIds: [studentId, createStudent(context, { name: 'Leo' })] });

    expect(getSession(context, sessionId).status).toBe('scheduled');
  });

  test('cannot lose a marked student', () => {
    const { context, studentId } = createClassFixture();
    const sessionId = createOneOffSession(context, { studentIds: [studentId] });
    markStudent(context, sessionId, studentId);

    expect(() => editSession(context, sessionId, { studentIds: [createStudent(context)] })).toThrow(
      'markedStudentRemoved',
    );
  });
});

describe('editing', () => {
  test('a move keeps the occurrence date', () => {
    const { context, findSession } = createClassFixture();

    editSession(context, findSession('2027-01-13').id, { date: '2027-01-14', startTime: '09:30' });

    expect(findSession('2027-01-14')).toMatchObject({
      startsAt: '2027-01-14T09:30',
      occurrenceDate: '2027-01-13',
      isEdited: true,
    });
  });

  test('saving without a change does not detach a session from its recurrence', () => {
    const { context, findSession } = createClassFixture();

    editSession(context, findSession('2027-01-13').id, {});

    expect(findSession('2027-01-13').isEdited).toBe(false);
  });

  test.each([
    [{ date: '2027-01-12' }, 'markedSessionMoved'],
    [{ price: 40_000 }, 'markedSessionRepriced'],
  ])('a marked session refuses %o', (fields, expectedCode) => {
    const { context, studentId, findSession } = createClassFixture();
    const { id } = findSession('2027-01-11');
    markStudent(context, id, studentId);

    expect(() => editSession(context, id, fields)).toThrow(expectedCode);
  });

  test('a marked session can change its time and duration', () => {
    const { context, studentId, findSession } = createClassFixture();
    const { id } = findSession('2027-01-11');
    markStudent(context, id, studentId);

    editSession(context, id, { startTime: '16:00', durationMinutes: 90 });

    expect(getSession(context, id)).toMatchObject({
      startsAt: '2027-01-11T16:00',
      durationMinutes: 90,
      status: 'done',
    });
  });

  test('moving a cancelled session to another day reinstates it', () => {
    const { context, findSession } = createClassFixture();
    const { id } = findSession('2027-01-13');
    cancelSession(context, id);

    editSession(withConfirmation(context), id, { date: '2027-01-14' });

    expect(getSession(context, id).status).toBe('scheduled');
  });
});

describe('deleting', () => {
  test('a make-up reopens its absence', () => {
    const fixture = createClassFixture();

    deleteOneOffSession(fixture.context, createMakeup(fixture, '2027-01-15'));

    expect(listAbsenceRows(fixture.context)).toMatchObject([{ state: 'open', makeupSessionId: null }]);
  });

  test('a generated session is refused', () => {
    const { context, findSession } = createClassFixture();

    expect(() => deleteOneOffSession(context, findSession('2027-01-13').id)).toThrow(
      'recurringSessionDeleted',
    );
  });

  test('a marked session is refused', () => {
    const { context, classId, studentId } = createClassFixture();
    const sessionId = createOneOffSession(context, { classId });
    markStudent(context, sessionId, studentId);

    expect(() => deleteOneOffSession(context, sessionId)).toThrow('markedSessionDeleted');
  });
});
