import { scheduleMakeup } from '../../src/db/absences/scheduleMakeup';
import { getClassEditorData } from '../../src/db/classes/getClassEditorData';
import { saveClass } from '../../src/db/classes/saveClass';
import { absences } from '../../src/db/schema';
import { getSession } from '../../src/db/sessions/getSession';
import { getRoster } from '../../src/db/sessions/roster';
import { saveSession } from '../../src/db/sessions/saveSession';
import { createTestContext } from './context';
import { createClass, createStudent, listClassSessions, markStudent } from './records';

/** The default class with one student, on Monday 11 January 2027 at noon. */
export function createClassFixture(classFields = {}) {
  const context = createTestContext();
  const studentId = createStudent(context);
  const classId = createClass(context, { studentIds: [studentId], ...classFields });
  const findSession = (date) =>
    listClassSessions(context, classId).find(({ startsAt }) => startsAt.startsWith(date));
  return { context, studentId, classId, findSession };
}

export function editClass(context, classId, fields) {
  return saveClass(context, { ...getClassEditorData(context, classId).savedClass, ...fields });
}

export function editSession(context, sessionId, fields) {
  const session = getSession(context, sessionId);
  const [date, startTime] = session.startsAt.split('T');
  const studentIds = getRoster(context, sessionId).map(({ studentId }) => studentId);
  return saveSession(context, { ...session, date, startTime, studentIds, ...fields });
}

/** A trial lesson at 20 on Tuesday 12 January 2027, from 10:00 to 11:00. */
export function createOneOffSession(context, fields) {
  return saveSession(context, {
    title: 'Trial',
    date: '2027-01-12',
    startTime: '10:00',
    durationMinutes: 60,
    price: 20_000,
    ...fields,
  });
}

export function listAbsenceRows(context) {
  return context.db.select().from(absences).all();
}

/** Excuses the fixture's student on 11 January and schedules the make-up on `date`. Returns its id. */
export function createMakeup({ context, studentId, findSession }, date) {
  markStudent(context, findSession('2027-01-11').id, studentId, 'absent_excused');
  const [absence] = listAbsenceRows(context);
  return scheduleMakeup(context, { absenceId: absence.id, date, startTime: '10:00', durationMinutes: 60 });
}

export function listRosterNames(context, sessionId) {
  return getRoster(context, sessionId)
    .map(({ studentName }) => studentName)
    .sort();
}
