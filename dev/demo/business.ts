import { CLASS_COLORS } from '../../src/constants/theme';
import { addDays, getMonthPart, getWeekday, type Weekday } from '../../src/core/dates';
import { fromUnits } from '../../src/core/money';
import { saveClass } from '../../src/db/classes/saveClass';
import { saveStudentRate } from '../../src/db/classes/saveStudentRate';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { linkSiblings } from '../../src/db/families/linkSiblings';
import { savePackageTemplate } from '../../src/db/packages/packageTemplates';
import { createProfile } from '../../src/db/profile/profile';
import { saveStudent } from '../../src/db/students/saveStudent';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import type { DemoRecords } from './records';

function createStudents(context: DatabaseContext): DemoRecords['studentIds'] {
  const ortega = { guardianName: 'Elena Ortega', phone: '+34 600 00 00 01', email: 'elena@example.com' };
  return {
    lucia: saveStudent(context, {
      name: 'Lucía Ortega',
      ...ortega,
      notes: 'Aiming for an A in June. Likes worked examples.',
    }),
    pablo: saveStudent(context, { name: 'Pablo Ortega', ...ortega }),
    minh: saveStudent(context, {
      name: 'Nguyễn Minh',
      guardianName: 'Nguyễn Thị Hường',
      phone: '+34 600 00 00 02',
    }),
    haruto: saveStudent(context, {
      name: 'Haruto Sato',
      guardianName: 'Yuki Sato',
      email: 'yuki@example.com',
    }),
    jiwoo: saveStudent(context, {
      name: 'Ji-woo Park',
      guardianName: 'Min-jun Park',
      phone: '+34 600 00 00 03',
    }),
    sofia: saveStudent(context, {
      name: 'Sofía Muñoz',
      guardianName: 'Carlos Muñoz',
      phone: '+34 600 00 00 04',
    }),
    oliver: saveStudent(context, {
      name: 'Oliver Bennett',
      guardianName: 'Claire Bennett',
      email: 'claire@example.com',
    }),
    emma: saveStudent(context, { name: 'Emma Laurent', phone: '+34 600 00 00 05' }),
  };
}

/** Creates the people, classes and templates. Weekdays are relative to the context's current day. */
export function seedBusiness(context: DatabaseContext): DemoRecords {
  const startDate = getToday(context);
  createProfile(context, {
    businessName: "Marta's Study Room",
    currency: 'EUR',
    billingPolicy:
      'Invoices are due within 14 days. Packages are valid for 120 days from the day of purchase.',
    diaryPolicy:
      'Tell me 24 hours ahead and we will find a make-up class. A class missed without notice is charged.',
  });
  const teacherIds = {
    marta: saveTeacher(context, { name: 'Marta Vidal', email: 'marta@example.com' }),
    daniel: saveTeacher(context, {
      name: 'Daniel Reyes',
      phone: '+34 600 00 00 09',
      notes: 'Not available on Friday mornings.',
    }),
  };
  const studentIds = createStudents(context);
  const { lucia, pablo, minh, haruto, jiwoo, sofia, oliver, emma } = studentIds;
  const listWeekdays = (...offsets: number[]): Weekday[] =>
    offsets.map((offset) => getWeekday(addDays(startDate, offset)));
  const defaults = {
    startDate,
    teacherId: teacherIds.marta,
    durationMinutes: 60,
    pricePerSession: fromUnits(25),
  };
  const [blue, violet, green, orange, pink] = CLASS_COLORS;
  const classIds = {
    maths: saveClass(context, {
      ...defaults,
      name: 'Maths',
      subject: 'Algebra',
      location: 'Room 2',
      color: blue.light,
      weekdays: listWeekdays(0, 2),
      startTime: '17:00',
      studentIds: [lucia, minh, haruto],
    }),
    english: saveClass(context, {
      ...defaults,
      name: 'English B2',
      subject: 'Exam preparation',
      location: 'Online',
      color: violet.light,
      weekdays: listWeekdays(0, 2),
      startTime: '15:30',
      studentIds: [jiwoo],
    }),
    physics: saveClass(context, {
      ...defaults,
      name: 'Physics',
      subject: 'Mechanics',
      location: 'Room 1',
      color: green.light,
      weekdays: listWeekdays(1, 3),
      startTime: '16:00',
      durationMinutes: 90,
      pricePerSession: fromUnits(30),
      teacherId: teacherIds.daniel,
      studentIds: [sofia, oliver],
    }),
    piano: saveClass(context, {
      ...defaults,
      name: 'Piano',
      subject: 'Grade 3',
      color: orange.light,
      weekdays: listWeekdays(1),
      startTime: '18:00',
      durationMinutes: 45,
      studentIds: [pablo],
    }),
    chemistry: saveClass(context, {
      ...defaults,
      name: 'Chemistry',
      subject: 'Organic',
      color: pink.light,
      weekdays: listWeekdays(4),
      startTime: '17:30',
      pricePerSession: fromUnits(35),
      studentIds: [emma],
    }),
  };
  linkSiblings(context, [lucia, pablo], 'Ortega');
  saveStudentRate(context, {
    classId: classIds.piano,
    studentId: pablo,
    mode: 'monthly_fee',
    amount: fromUnits(80),
    startMonth: getMonthPart(startDate),
  });

  const templateIds = {
    tenSessions: savePackageTemplate(context, {
      name: '10 sessions',
      sessionCount: 10,
      price: fromUnits(225),
      validityDays: 120,
    }),
    fiveSessions: savePackageTemplate(context, {
      name: '5 sessions',
      sessionCount: 5,
      price: fromUnits(120),
      validityDays: 60,
    }),
  };
  return { teacherIds, studentIds, classIds, templateIds };
}
