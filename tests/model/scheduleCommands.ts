import { MARKS } from '../../src/core/attendance';
import { addDays } from '../../src/core/dates';
import { RATE_MODES } from '../../src/core/studentRates';
import {
  joinMakeup,
  reopenAbsence,
  scheduleMakeup,
  waiveAbsence,
} from '../../src/db/absences/scheduleMakeup';
import { markAllPresent, saveAttendance } from '../../src/db/attendance/saveAttendance';
import { archiveClass, restoreClass } from '../../src/db/classes/archiveClass';
import { deleteClass } from '../../src/db/classes/deleteClass';
import { joinClass, leaveClass } from '../../src/db/classes/enrollments';
import { generateSessions } from '../../src/db/classes/generateSessions';
import { saveClass } from '../../src/db/classes/saveClass';
import { saveStudentRate } from '../../src/db/classes/saveStudentRate';
import { createDayOff } from '../../src/db/daysOff/createDayOff';
import { removeDayOff } from '../../src/db/daysOff/removeDayOff';
import { deletePlan, savePlan, setPlanDone } from '../../src/db/plans/savePlan';
import {
  absences,
  attendances,
  classes,
  daysOff,
  enrollments,
  plans,
  students,
  teachers,
} from '../../src/db/schema';
import { cancelSession, reinstateSession } from '../../src/db/sessions/cancelSession';
import { getSession } from '../../src/db/sessions/getSession';
import { getRoster } from '../../src/db/sessions/roster';
import { deleteOneOffSession, saveSession } from '../../src/db/sessions/saveSession';
import { archiveStudent, unarchiveStudent } from '../../src/db/students/archiveStudent';
import { deleteStudent } from '../../src/db/students/deleteStudent';
import { deleteTeacher, setTeacherArchived } from '../../src/db/teachers/removeTeacher';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import { createClass, createStudent, markStudent } from '../support/records';

function chooseClassFields(chooser) {
  return {
    weekdays: chooser.chooseOne([[1, 3], [2], [0, 4, 5], []]),
    startTime: chooser.chooseOne(['09:00', '17:00']),
    pricePerSession: chooser.chooseAmount(),
    studentIds: [chooser.chooseId(students), chooser.chooseId(students)],
  };
}

function chooseSlot(chooser) {
  return { date: chooser.chooseDate(), startTime: '10:00', durationMinutes: 45 };
}

/** Each entry takes a chooser and returns `[command, ...arguments]`. These change nothing when repeated. */
export const IDEMPOTENT_SCHEDULE_COMMANDS = {
  saveAttendance: (chooser) => {
    const sessionId = chooser.chooseSessionId();
    const marks = Object.fromEntries(
      getRoster(chooser.context, sessionId).map(({ studentId }) => [
        studentId,
        chooser.chooseOne([...MARKS, null]),
      ]),
    );
    return [saveAttendance, { sessionId, marks }];
  },
  changeSavedMark: (chooser) => {
    const { sessionId, studentId } = chooser.chooseRow(attendances);
    return [markStudent, sessionId, studentId, chooser.chooseOne([...MARKS, null])];
  },
  markMakeup: (chooser) => {
    const { makeupSessionId, studentId } = chooser.chooseRow(absences);
    return [markStudent, makeupSessionId, studentId, chooser.chooseOne([...MARKS, null])];
  },
  markAllPresent: (chooser) => [markAllPresent, chooser.chooseSessionId()],
  cancelSession: (chooser) => [cancelSession, chooser.chooseSessionId()],
  reinstateSession: (chooser) => [reinstateSession, chooser.chooseSessionId()],
  moveSession: (chooser) => [
    saveSession,
    {
      ...getSession(chooser.context, chooser.chooseSessionId()),
      studentIds: [chooser.chooseId(students)],
      ...chooseSlot(chooser),
    },
  ],
  generateSessions: () => [generateSessions],
  editClass: (chooser) => [saveClass, { ...chooser.chooseRow(classes), ...chooseClassFields(chooser) }],
  joinClass: (chooser) => [
    joinClass,
    { classId: chooser.chooseId(classes), studentId: chooser.chooseId(students), date: chooser.chooseDate() },
  ],
  leaveClass: (chooser) => [
    leaveClass,
    { classId: chooser.chooseId(classes), studentId: chooser.chooseId(students), date: chooser.chooseDate() },
  ],
  saveStudentRate: (chooser) => {
    const { classId, studentId } = chooser.chooseRow(enrollments);
    return [
      saveStudentRate,
      {
        classId,
        studentId,
        mode: chooser.chooseOne(RATE_MODES),
        amount: chooser.chooseAmount(),
        startMonth: chooser.chooseMonth(),
      },
    ];
  },
  joinMakeup: (chooser) => [
    joinMakeup,
    chooser.chooseId(absences),
    chooser.chooseRow(absences).makeupSessionId,
  ],
  waiveAbsence: (chooser) => [waiveAbsence, chooser.chooseId(absences)],
  reopenAbsence: (chooser) => [reopenAbsence, chooser.chooseId(absences)],
  archiveClass: (chooser) => [archiveClass, chooser.chooseId(classes)],
  restoreClass: (chooser) => [restoreClass, chooser.chooseId(classes)],
  archiveStudent: (chooser) => [archiveStudent, chooser.chooseId(students)],
  unarchiveStudent: (chooser) => [unarchiveStudent, chooser.chooseId(students)],
  archiveTeacher: (chooser) => [
    setTeacherArchived,
    chooser.chooseId(teachers),
    chooser.chooseOne([true, false]),
  ],
  setPlanDone: (chooser) => [setPlanDone, chooser.chooseId(plans), true],
};

export const OTHER_SCHEDULE_COMMANDS = {
  createStudent: () => [createStudent],
  deleteStudent: (chooser) => [deleteStudent, chooser.chooseId(students)],
  createTeacher: (chooser) => [saveTeacher, { name: 'Daniel', payRate: chooser.chooseAmount() }],
  deleteTeacher: (chooser) => [deleteTeacher, chooser.chooseId(teachers)],
  createClass: (chooser) => [createClass, { ...chooseClassFields(chooser), startDate: chooser.chooseDate() }],
  deleteClass: (chooser) => [deleteClass, chooser.chooseId(classes)],
  createOneOffSession: (chooser) => [
    saveSession,
    {
      title: 'Trial',
      studentIds: [chooser.chooseId(students)],
      price: chooser.chooseAmount(),
      ...chooseSlot(chooser),
    },
  ],
  deleteOneOffSession: (chooser) => [deleteOneOffSession, chooser.chooseSessionId()],
  scheduleMakeup: (chooser) => [
    scheduleMakeup,
    { absenceId: chooser.chooseId(absences), ...chooseSlot(chooser) },
  ],
  createDayOff: (chooser) => {
    const startDate = chooser.chooseDate();
    return [createDayOff, { startDate, endDate: addDays(startDate, 5) }];
  },
  removeDayOff: (chooser) => [removeDayOff, chooser.chooseId(daysOff)],
  createPlan: (chooser) => [
    savePlan,
    { title: 'Revise', classId: chooser.chooseId(classes), studentId: chooser.chooseId(students) },
  ],
  deletePlan: (chooser) => [deletePlan, chooser.chooseId(plans)],
};
