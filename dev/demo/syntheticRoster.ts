import { CLASS_COLORS } from '../../src/constants/theme';
import { groupBy, splitIntoBatches } from '../../src/core/collections';
import {
  addDays,
  addMonths,
  getDatePart,
  getMonthPart,
  type LocalDate,
  toLocalTime,
  type Weekday,
} from '../../src/core/dates';
import { requireRecord } from '../../src/core/errors';
import { fromUnits, multiplyAmount } from '../../src/core/money';
import { saveClass } from '../../src/db/classes/saveClass';
import { saveStudentRate } from '../../src/db/classes/saveStudentRate';
import { getToday, type Transaction } from '../../src/db/context';
import { linkSiblings } from '../../src/db/families/linkSiblings';
import { savePackageTemplate } from '../../src/db/packages/packageTemplates';
import { listSessions } from '../../src/db/sessions/listSessions';
import { startsWithin } from '../../src/db/sessions/sessionExpressions';
import { saveStudent } from '../../src/db/students/saveStudent';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';

export type Random = () => number;

/** One student at one past session. */
export interface Lesson {
  sessionId: string;
  classId: string | null;
  className: string;
  date: LocalDate;
  studentId: string;
  studentName: string;
  usesPackages: boolean;
}

export const PRICE = fromUnits(30);
const GIVEN_NAMES = ['Ana', 'Ben', 'Chloé', 'Dũng', 'Eun-ji', 'Felipe', 'Gina', 'Haruka', 'Iván', 'Jun'];
const FAMILY_NAMES = ['Ruiz', 'Cole', 'Trần', 'Kim', 'Tanaka', 'Muñoz', 'Lee', 'Đặng', 'Mori', 'Silva'];
const SUBJECTS = ['Maths', 'English', 'Physics', 'Piano', 'Spanish'];

/** A linear congruential generator of numbers from 0 up to 1. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

/** Creates the people and classes. Returns every lesson before today, oldest first. */
export function seedRoster(
  transaction: Transaction,
  random: Random,
  { studentCount, classCount, yearCount }: Record<'studentCount' | 'classCount' | 'yearCount', number>,
): { studentIds: string[]; lessons: Lesson[] } {
  const chooseIndex = (length: number): number => Math.floor(random() * length);
  const chooseOne = <Item>(items: readonly Item[]): Item => requireRecord(items[chooseIndex(items.length)]);
  const today = getToday(transaction);
  const startDate = addDays(today, -365 * yearCount);
  const studentIds = Array.from({ length: studentCount }, () =>
    saveStudent(transaction, {
      name: `${chooseOne(GIVEN_NAMES)} ${chooseOne(FAMILY_NAMES)}`,
      guardianName: chooseOne(FAMILY_NAMES),
    }),
  );
  for (const siblingIds of splitIntoBatches(studentIds.slice(0, studentCount / 5), 2))
    linkSiblings(transaction, siblingIds);
  const teacherIds = Array.from({ length: Math.ceil(classCount / 25) + 1 }, () =>
    saveTeacher(transaction, { name: chooseOne(GIVEN_NAMES), payRate: PRICE }),
  );
  savePackageTemplate(transaction, {
    name: '10 sessions',
    sessionCount: 10,
    price: multiplyAmount(PRICE, 10),
  });

  const studentGroups = groupBy([...studentIds.entries()], ([index]) => index % classCount);
  for (const [index, group] of studentGroups) {
    const weekdays = (index % 2 === 0 ? [0, 2] : [0]).map((offset) => ((index + offset) % 7) as Weekday);
    const classId = saveClass(transaction, {
      name: `${chooseOne(SUBJECTS)} ${index + 1}`,
      color: chooseOne(CLASS_COLORS).light,
      teacherId: chooseOne(teacherIds),
      studentIds: group.map(([, id]) => id),
      durationMinutes: 60,
      pricePerSession: PRICE,
      weekdays,
      startTime: toLocalTime((8 + chooseIndex(13)) * 60),
      startDate,
      includesPastSessions: true,
    });
    for (const [, studentId] of group)
      saveStudentRate(transaction, {
        classId,
        studentId,
        mode: 'monthly_fee',
        amount: PRICE,
        startMonth: addMonths(getMonthPart(today), 1),
      });
  }

  const packageUserIds = new Set(studentIds.filter(() => random() < 0.5));
  const pastSessions = Array.from({ length: yearCount }, (_, year) => addDays(startDate, 365 * year)).flatMap(
    (firstDate) =>
      listSessions(transaction, {
        filter: startsWithin({ startDate: firstDate, endDate: addDays(firstDate, 364) }),
      }),
  );
  const lessons = pastSessions.flatMap(({ classId, name, startsAt, roster }) =>
    roster.map(({ sessionId, studentId, studentName }) => ({
      sessionId,
      classId,
      className: name,
      date: getDatePart(startsAt),
      studentId,
      studentName,
      usesPackages: packageUserIds.has(studentId),
    })),
  );
  return { studentIds, lessons };
}
