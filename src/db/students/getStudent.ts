import { and, eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Student, students } from '../schema';

export const isVisibleStudent = eq(students.isDeleted, false);

/** Throws recordNotFound for a deleted student. */
export function getStudent({ db }: DatabaseContext, studentId: string): Student {
  return requireRecord(
    db
      .select()
      .from(students)
      .where(and(eq(students.id, studentId), isVisibleStudent))
      .get(),
  );
}

/** For an editor, which has no id while it creates a student. */
export function getOptionalStudent(context: DatabaseContext, studentId: string | null): Student | null {
  return studentId === null ? null : getStudent(context, studentId);
}
