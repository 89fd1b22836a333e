import { and, desc, eq } from 'drizzle-orm';

import { isPackageUsable } from '../../core/packages';
import { type DatabaseContext, getToday } from '../context';
import { type Page, toPage } from '../page';
import { type StudentPackage, studentPackages } from '../schema';
import { hasUnusedSessions } from './packageUsage';

/** Returns every package of the student, newest first. */
export function listStudentPackages(
  { db }: DatabaseContext,
  studentId: string,
  limit: number,
): Page<StudentPackage> {
  const rows = db
    .select()
    .from(studentPackages)
    .where(eq(studentPackages.studentId, studentId))
    .orderBy(desc(studentPackages.sequence))
    .limit(limit + 1)
    .all();
  return toPage(rows, limit);
}

/** Returns the usable packages in the order of use. Without any it returns the newest, to be extended or renewed. */
export function listCurrentPackages(context: DatabaseContext, studentId: string): StudentPackage[] {
  const today = getToday(context);
  const usablePackages = context.db
    .select()
    .from(studentPackages)
    .where(and(eq(studentPackages.studentId, studentId), hasUnusedSessions))
    .orderBy(studentPackages.purchaseDate, studentPackages.sequence)
    .all()
    .filter((studentPackage) => isPackageUsable(studentPackage, today));
  return usablePackages.length > 0 ? usablePackages : listStudentPackages(context, studentId, 1).items;
}
