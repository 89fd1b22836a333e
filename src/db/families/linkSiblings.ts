import { eq, inArray, or } from 'drizzle-orm';
import { z } from 'zod';

import { AppError, requireRecord } from '../../core/errors';
import { idSchema, nameSchema, optionalNameSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { countRows } from '../rowCounts';
import { families, type Student, students } from '../schema';
import { getStudent } from '../students/getStudent';
import { saveStudent } from '../students/saveStudent';

const MIN_MEMBER_COUNT = 2;

export const familyNameSchema = z.object({ id: idSchema, name: nameSchema });

function getDefaultFamilyName(members: Student[]): string {
  const memberWithGuardian = members.find(({ guardianName }) => guardianName !== '');
  return memberWithGuardian?.guardianName ?? requireRecord(members[0]).name;
}

/**
 * Puts the students, and the siblings that they already have, in one family. `name` applies only to a
 * new family, and defaults to the first guardian's name. Returns the family's id.
 */
export function linkSiblings(context: DatabaseContext, studentIds: string[], name?: string): string {
  const familyName = parseInput(optionalNameSchema, name);
  return runCommand(context, (transaction) => {
    const { db } = transaction;
    const members = [...new Set(studentIds)].map((studentId) => getStudent(transaction, studentId));
    if (members.length < MIN_MEMBER_COUNT) throw new AppError('siblingRequired');

    const existingIds = new Set(members.flatMap(({ familyId }) => familyId ?? []));
    const [familyId = transaction.createId(), ...mergedFamilyIds] = existingIds;
    if (existingIds.size === 0)
      db.insert(families)
        .values({ id: familyId, name: familyName || getDefaultFamilyName(members) })
        .run();
    db.update(students)
      .set({ familyId })
      .where(or(inArray(students.id, studentIds), inArray(students.familyId, mergedFamilyIds)))
      .run();
    db.delete(families).where(inArray(families.id, mergedFamilyIds)).run();
    return familyId;
  });
}

/** Creates a student named `name` with the guardian and contacts of `studentId`, and links the two. */
export function createSibling(context: DatabaseContext, studentId: string, name: string): void {
  runCommand(context, (transaction) => {
    const { guardianName, phone, email } = getStudent(transaction, studentId);
    linkSiblings(transaction, [studentId, saveStudent(transaction, { name, guardianName, phone, email })]);
  });
}

/** Takes the student out of their family, and deletes a family that is left with one member. */
export function unlinkSibling(context: DatabaseContext, studentId: string): { isFamilyDeleted: boolean } {
  return runCommand(context, (transaction) => {
    const { db } = transaction;
    const { familyId } = getStudent(transaction, studentId);
    if (familyId === null) return { isFamilyDeleted: false };
    db.update(students).set({ familyId: null }).where(eq(students.id, studentId)).run();
    const isFamilyDeleted =
      countRows(transaction, students, eq(students.familyId, familyId)) < MIN_MEMBER_COUNT;
    if (isFamilyDeleted) db.delete(families).where(eq(families.id, familyId)).run();
    return { isFamilyDeleted };
  });
}

export function renameFamily(context: DatabaseContext, input: z.input<typeof familyNameSchema>): void {
  const { id, name } = parseInput(familyNameSchema, input);
  runCommand(context, ({ db }) => {
    requireRecord(db.update(families).set({ name }).where(eq(families.id, id)).returning().get());
  });
}
