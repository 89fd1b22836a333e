import { and, eq, gt, gte, isNull, lte, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { addDays, type DateRange, getEarlierDate, type LocalDate } from '../../core/dates';
import { dateSchema, idSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, getToday, runCommand, type Transaction } from '../context';
import { enrollments, sessions } from '../schema';
import { refreshSessionStatuses } from '../sessions/roster';
import { getStudent } from '../students/getStudent';
import { getClass } from './getClass';

export const enrollmentChangeSchema = z.object({ classId: idSchema, studentId: idSchema, date: dateSchema });
type EnrollmentChange = z.input<typeof enrollmentChangeSchema>;

export function hasNotEndedBefore(date: LocalDate): SQL | undefined {
  return or(isNull(enrollments.endDate), gte(enrollments.endDate, date));
}

function isEnrollmentOf({ classId, studentId }: EnrollmentChange): SQL | undefined {
  return and(eq(enrollments.classId, classId), eq(enrollments.studentId, studentId));
}

export function refreshClassStatuses(transaction: Transaction, classId: string, firstDate: LocalDate): void {
  refreshSessionStatuses(transaction, and(eq(sessions.classId, classId), gte(sessions.startsAt, firstDate)));
}

/** Returns the students whose enrolment has not ended, including those who join later. */
export function listMemberIds(context: DatabaseContext, classId: string): string[] {
  return context.db
    .selectDistinct({ studentId: enrollments.studentId })
    .from(enrollments)
    .where(and(eq(enrollments.classId, classId), hasNotEndedBefore(getToday(context))))
    .all()
    .map(({ studentId }) => studentId);
}

/** Enrols the student from `date`, absorbing any enrolment that would overlap. */
export function joinClass(context: DatabaseContext, input: EnrollmentChange): void {
  const change = parseInput(enrollmentChangeSchema, input);
  const { classId, studentId, date } = change;
  runCommand(context, (transaction) => {
    const { db } = transaction;
    getClass(transaction, classId);
    getStudent(transaction, studentId);
    const overlapping = db
      .delete(enrollments)
      .where(and(isEnrollmentOf(change), hasNotEndedBefore(date)))
      .returning()
      .all();
    const joinDate = overlapping.map((enrollment) => enrollment.joinDate).reduce(getEarlierDate, date);
    db.insert(enrollments)
      .values({ id: overlapping[0]?.id ?? transaction.createId(), classId, studentId, joinDate })
      .run();
    refreshClassStatuses(transaction, classId, date);
  });
}

/** Ends the student's enrolment; `date` is their last day. */
export function leaveClass(context: DatabaseContext, input: EnrollmentChange): void {
  const change = parseInput(enrollmentChangeSchema, input);
  runCommand(context, (transaction) => {
    const { db } = transaction;
    db.delete(enrollments)
      .where(and(isEnrollmentOf(change), gt(enrollments.joinDate, change.date)))
      .run();
    db.update(enrollments)
      .set({ endDate: change.date })
      .where(and(isEnrollmentOf(change), hasNotEndedBefore(change.date)))
      .run();
    refreshClassStatuses(transaction, change.classId, change.date);
  });
}

/** Takes the dates of `gap` out of every enrolment in the class, splitting those that span it. */
export function interruptEnrollments(transaction: Transaction, classId: string, gap: DateRange): void {
  const { db, createId } = transaction;
  const overlapping = db
    .delete(enrollments)
    .where(
      and(
        eq(enrollments.classId, classId),
        lte(enrollments.joinDate, gap.endDate),
        hasNotEndedBefore(gap.startDate),
      ),
    )
    .returning()
    .all();
  for (const enrollment of overlapping) {
    if (enrollment.joinDate < gap.startDate)
      db.insert(enrollments)
        .values({ ...enrollment, endDate: addDays(gap.startDate, -1) })
        .run();
    if (enrollment.endDate === null || enrollment.endDate > gap.endDate)
      db.insert(enrollments)
        .values({ ...enrollment, id: createId(), joinDate: addDays(gap.endDate, 1) })
        .run();
  }
}
