import { and, eq, gt, lte } from 'drizzle-orm';

import type { LocalDate } from '../../core/dates';
import { findRateOnDate, type StudentRate } from '../../core/lessonBilling';
import { type DatabaseContext, getNow, getToday } from '../context';
import { listTeacherOptions } from '../options';
import { type Page, toPage } from '../page';
import { type Class, enrollments, sessions, studentRates, students } from '../schema';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { isVisibleStudent } from '../students/getStudent';
import { hasNotEndedBefore } from './enrollments';
import { getClass } from './getClass';

export const SESSION_PERIODS = ['upcoming', 'past'] as const;
export type SessionPeriod = (typeof SESSION_PERIODS)[number];

export interface ClassMember {
  enrollmentId: string;
  studentId: string;
  name: string;
  joinDate: LocalDate;
  endDate: LocalDate | null;
  currentRate: StudentRate | undefined;
  /** The first rate that starts after today. */
  nextRate: StudentRate | undefined;
}

export interface ClassDetail extends Class {
  teacherName: string | null;
  members: ClassMember[];
  sessionPage: Page<SessionSummary>;
}

/** Returns the enrolments that have not ended, including those that start later. */
function listMembers(context: DatabaseContext, classId: string): ClassMember[] {
  const { db } = context;
  const today = getToday(context);
  const classRates = db
    .select()
    .from(studentRates)
    .where(eq(studentRates.classId, classId))
    .orderBy(studentRates.startDate)
    .all();
  const { id: enrollmentId, studentId, joinDate, endDate } = enrollments;
  return db
    .select({ enrollmentId, studentId, joinDate, endDate, name: students.name })
    .from(enrollments)
    .innerJoin(students, eq(students.id, studentId))
    .where(and(eq(enrollments.classId, classId), hasNotEndedBefore(today), isVisibleStudent))
    .orderBy(joinDate)
    .all()
    .map((member) => {
      const rates = classRates.filter((rate) => rate.studentId === member.studentId);
      return {
        ...member,
        currentRate: findRateOnDate(rates, today),
        nextRate: rates.find(({ startDate }) => startDate > today),
      };
    });
}

export function getClassDetail(
  context: DatabaseContext,
  classId: string,
  period: SessionPeriod,
  limit: number,
): ClassDetail {
  const classRecord = getClass(context, classId);
  const now = getNow(context);
  const isPast = period === 'past';
  const rows = listSessions(context, {
    filter: and(
      eq(sessions.classId, classId),
      isPast ? lte(sessions.startsAt, now) : gt(sessions.startsAt, now),
    ),
    isNewestFirst: isPast,
    limit: limit + 1,
  });
  return {
    ...classRecord,
    teacherName: listTeacherOptions(context).find(({ id }) => id === classRecord.teacherId)?.name ?? null,
    members: listMembers(context, classId),
    sessionPage: toPage(rows, limit),
  };
}
