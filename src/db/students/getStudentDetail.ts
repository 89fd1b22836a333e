import { and, eq, ne } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import { listDraftCharges } from '../attendance/draftCharges';
import type { DatabaseContext } from '../context';
import { listCurrentPackages } from '../packages/listStudentPackages';
import { type Class, type Student, type StudentPackage, students } from '../schema';
import { type StudentAccount, summarizeAccounts } from './accountSummaries';
import { getStudent } from './getStudent';
import { listStudentClasses } from './listStudentClasses';
import { getOpeningPosition, type OpeningPositionInput } from './openingPosition';

export interface StudentDetail extends StudentAccount {
  siblingNames: string[];
  classes: Class[];
  packages: StudentPackage[];
  openingPosition: OpeningPositionInput;
  /** Lessons are charged on a draft. */
  hasDraftCharges: boolean;
}

function listSiblingNames({ db }: DatabaseContext, { id, familyId }: Student): string[] {
  if (familyId === null) return [];
  return db
    .select({ name: students.name })
    .from(students)
    .where(and(eq(students.familyId, familyId), ne(students.id, id)))
    .all()
    .map(({ name }) => name);
}

export function getStudentDetail(context: DatabaseContext, studentId: string): StudentDetail {
  const student = getStudent(context, studentId);
  return {
    ...requireRecord(summarizeAccounts(context, [student])[0]),
    siblingNames: listSiblingNames(context, student),
    classes: listStudentClasses(context, studentId).filter(({ isArchived }) => !isArchived),
    packages: listCurrentPackages(context, studentId),
    openingPosition: getOpeningPosition(context, studentId),
    hasDraftCharges: listDraftCharges(context, studentId).length > 0,
  };
}
