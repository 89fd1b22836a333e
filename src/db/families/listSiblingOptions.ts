import { eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { listStudentOptions, type RecordOption } from '../options';
import { students } from '../schema';
import { getStudent } from '../students/getStudent';

/** Returns the students who are not yet in a family with `studentId`. Archived ones are included, as they can owe money. */
export function listSiblingOptions(context: DatabaseContext, studentId: string): RecordOption[] {
  const { familyId } = getStudent(context, studentId);
  const memberIds = context.db
    .select({ id: students.id })
    .from(students)
    .where(familyId === null ? eq(students.id, studentId) : eq(students.familyId, familyId))
    .all()
    .map(({ id }) => id);
  return listStudentOptions(context).filter(({ id }) => !memberIds.includes(id));
}
