import { eq, sql } from 'drizzle-orm';

import { AppError, requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { type Student, students } from '../schema';

export const isVisibleStudent = eq(students.isDeleted, false);

const getStudentQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(students)
    .where(eq(students.id, sql.placeholder('studentId'))),
);

/** For an invoice, which outlives the deletion of its student. */
export function getStudentIncludingDeleted({ db }: DatabaseContext, studentId: string): Student {
  return requireRecord(getStudentQuery(db).get({ studentId }));
}

/** Throws recordNotFound for a deleted student. */
export function getStudent(context: DatabaseContext, studentId: string): Student {
  const student = getStudentIncludingDeleted(context, studentId);
  if (student.isDeleted) throw new AppError('recordNotFound');
  return student;
}

/** For an editor, which has no id while it creates a student. */
export function getOptionalStudent(context: DatabaseContext, studentId: string | null): Student | null {
  return studentId === null ? null : getStudent(context, studentId);
}
