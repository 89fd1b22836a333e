import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { countUnusedSessions, isPackageUsable, type PackageUsage } from '../../core/packages';
import { type DatabaseContext, getToday, type Transaction } from '../context';
import { attendances, type StudentPackage, studentPackageClasses, studentPackages } from '../schema';

export type PackageWithClasses = StudentPackage & PackageUsage;

/** Matches the partial index student_packages_unused. */
export const hasUnusedSessions = sql`${studentPackages.usedSessionCount} < ${studentPackages.sessionCount}`;

export function listPackages({ db }: DatabaseContext, filter: SQL | undefined): PackageWithClasses[] {
  const classIdsJson = db
    .select({ json: sql`json_group_array(${studentPackageClasses.classId})` })
    .from(studentPackageClasses)
    .where(eq(studentPackageClasses.studentPackageId, studentPackages.id));
  return db
    .select({ ...getTableColumns(studentPackages), classIdsJson: sql<string>`${classIdsJson}` })
    .from(studentPackages)
    .where(filter)
    .all()
    .map(({ classIdsJson: json, ...row }) => ({
      ...row,
      classIds: row.isClassLimited ? (JSON.parse(json) as string[]) : null,
    }));
}

/** Returns the packages with unused sessions, expired or not, by student id. */
export function getUnusedPackages(
  context: DatabaseContext,
  studentIds: string[],
): Map<string, PackageWithClasses[]> {
  return groupBy(
    listPackages(context, and(inArray(studentPackages.studentId, studentIds), hasUnusedSessions)),
    ({ studentId }) => studentId,
  );
}

/** Returns the sessions left in unexpired packages, by student id. A student without any has no entry. */
export function getRemainingSessionCounts(
  context: DatabaseContext,
  studentIds: string[],
): Map<string, number> {
  const today = getToday(context);
  const usablePackages = [...getUnusedPackages(context, studentIds).values()]
    .flat()
    .filter((item) => isPackageUsable(item, today));
  const packagesByStudentId = groupBy(usablePackages, ({ studentId }) => studentId);
  return new Map(
    [...packagesByStudentId].map(([studentId, packages]) => [studentId, countUnusedSessions(packages)]),
  );
}

export function getRemainingSessionCount(context: DatabaseContext, studentId: string): number {
  return getRemainingSessionCounts(context, [studentId]).get(studentId) ?? 0;
}

export function refreshPackageUsage({ db }: Transaction, packageId: string): void {
  db.update(studentPackages)
    .set({
      usedSessionCount: sql`(select count(*) from ${attendances} where ${attendances.studentPackageId} = ${packageId})`,
    })
    .where(eq(studentPackages.id, packageId))
    .run();
}
