import { createTestContext } from '../../../tests/support/context';
import { createClass, createStudent, listClassSessions, markStudent } from '../../../tests/support/records';
import { getClass } from '../classes/getClass';
import { withConfirmation } from '../context';
import { deleteExpense } from '../expenses/saveExpense';
import { expenses } from '../schema';
import { getTeacher } from './getTeacher';
import { getTeacherDetail } from './getTeacherDetail';
import { listTeachers } from './listTeachers';
import { deleteTeacher, setTeacherArchived } from './removeTeacher';
import { saveTeacher } from './saveTeacher';
import { recordTeacherPay } from './teacherPay';

/** Daniel teaches 90-minute lessons at 18 an hour. Those at indexes 0 to 5 are in January, and the next are in February. */
function createTeacher({ currency, durationMinutes = 90, ...teacherFields } = {}) {
  const context = createTestContext({ currency });
  const teacherId = saveTeacher(context, { name: 'Daniel Reyes', payRate: 18_000, ...teacherFields });
  const studentId = createStudent(context);
  const classId = createClass(context, { teacherId, durationMinutes, studentIds: [studentId] });
  const sessions = listClassSessions(context, classId);
  return {
    context,
    teacherId,
    classId,
    markSessions: (indexes, mark) =>
      indexes.forEach((index) => markStudent(context, sessions[index].id, studentId, mark)),
    listMonths: () => getTeacherDetail(context, teacherId, 6).months,
    recordJanuary: () => recordTeacherPay(context, { teacherId, month: '2027-01', category: 'Teacher pay' }),
    listExpenses: () => context.db.select().from(expenses).all(),
  };
}

describe('pay', () => {
  test('sessions, minutes and hourly pay are totalled by month', () => {
    const { markSessions, listMonths } = createTeacher();

    markSessions([0, 5, 6]);

    expect(listMonths()).toMatchObject([
      { month: '2027-02', sessionCount: 1, minuteCount: 90, pay: 27_000 },
      { month: '2027-01', sessionCount: 2, minuteCount: 180, pay: 54_000 },
    ]);
  });

  test('a rate per session ignores the duration', () => {
    const { markSessions, listMonths } = createTeacher({ payRateUnit: 'session' });

    markSessions([0, 1]);

    expect(listMonths()).toMatchObject([{ pay: 36_000 }]);
  });

  test.each([
    ['EUR', 20_000, 33_330],
    ['JPY', 2_500_000, 4_167_000],
    ['KWD', 20_000, 33_333],
  ])("a month's pay is rounded once to the decimals of %s", (currency, payRate, expectedPay) => {
    const { markSessions, listMonths } = createTeacher({ currency, payRate, durationMinutes: 50 });

    markSessions([0, 1]);

    expect(listMonths()).toMatchObject([{ pay: expectedPay }]);
  });

  test('a session counts only if someone was present or late', () => {
    const { markSessions, listMonths } = createTeacher();

    markSessions([0], 'late');
    markSessions([1], 'absent_excused');
    markSessions([2], 'absent_unexcused');

    expect(listMonths()).toMatchObject([{ sessionCount: 1 }]);
  });

  test('without a rate there are hours but no pay', () => {
    const { markSessions, listMonths } = createTeacher({ payRate: null });

    markSessions([0]);

    expect(listMonths()).toMatchObject([{ minuteCount: 90, pay: null }]);
  });

  test('months before the requested ones are reported, not listed', () => {
    const { context, teacherId, markSessions } = createTeacher();

    markSessions([0, 6]);

    expect(getTeacherDetail(context, teacherId, 1)).toMatchObject({
      months: [{ month: '2027-02' }],
      hasEarlierMonths: true,
    });
  });
});

describe('recording pay', () => {
  test.each([
    ['2027-03-05T09:00', '2027-01-31'],
    ['2027-01-20T09:00', '2027-01-20'],
  ])("on %s, January's expense is dated %s", (now, expectedDate) => {
    const { context, markSessions, recordJanuary, listExpenses } = createTeacher();
    markSessions([0, 1]);
    context.setNow(now);

    recordJanuary();

    expect(listExpenses()).toMatchObject([
      { amount: 54_000, date: expectedDate, category: 'Teacher pay', note: 'Daniel Reyes' },
    ]);
  });

  test('recording a month again updates its one expense', () => {
    const { markSessions, recordJanuary, listExpenses } = createTeacher();
    markSessions([0]);
    recordJanuary();
    markSessions([1]);

    recordJanuary();

    expect(listExpenses()).toMatchObject([{ amount: 54_000 }]);
  });

  test('a new rate leaves a recorded expense unchanged', () => {
    const { context, teacherId, markSessions, recordJanuary, listMonths } = createTeacher();
    markSessions([0]);
    recordJanuary();

    saveTeacher(context, { ...getTeacher(context, teacherId), payRate: 20_000 });

    expect(listMonths()).toMatchObject([{ pay: 30_000, payout: { amount: 27_000 } }]);
  });

  test('deleting the expense leaves the month unrecorded', () => {
    const { context, markSessions, recordJanuary, listMonths } = createTeacher();
    markSessions([0]);

    deleteExpense(context, recordJanuary());

    expect(listMonths()).toMatchObject([{ payout: null }]);
  });

  test('a month without pay cannot be recorded', () => {
    expect(createTeacher().recordJanuary).toThrow('teacherPayIsZero');
  });
});

describe('removal', () => {
  test('a teacher who has taught cannot be deleted', () => {
    const { context, teacherId, markSessions } = createTeacher();
    markSessions([0]);

    expect(() => deleteTeacher(withConfirmation(context), teacherId)).toThrow('teacherHasTaught');
  });

  test('deleting a teacher leaves their class unassigned', () => {
    const { context, teacherId, classId } = createTeacher();

    deleteTeacher(withConfirmation(context), teacherId);

    expect(getClass(context, classId).teacherId).toBeNull();
  });

  test('an archived teacher keeps their classes', () => {
    const { context, teacherId } = createTeacher();

    setTeacherArchived(context, teacherId, true);

    expect(listTeachers(context)).toMatchObject([{ isArchived: true, classCount: 1 }]);
  });
});
