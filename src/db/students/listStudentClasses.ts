import { and, eq, inArray } from 'drizzle-orm';

import { hasNotEndedBefore } from '../classes/enrollments';
import { type DatabaseContext, getToday } from '../context';
import { type Class, classes, enrollments } from '../schema';

/** Returns the classes in which the student's enrolment has not ended, including those that they join later. */
export function listStudentClasses(context: DatabaseContext, studentId: string): Class[] {
  const classIds = context.db
    .select({ classId: enrollments.classId })
    .from(enrollments)
    .where(and(eq(enrollments.studentId, studentId), hasNotEndedBefore(getToday(context))));
  return context.db.select().from(classes).where(inArray(classes.id, classIds)).all();
}
