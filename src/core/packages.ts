import { compareStrings } from './collections';
import type { LocalDate } from './dates';

/** `prepaid_session` comes from a single-session invoice line; `opening` was paid for before the app was used. */
export const PACKAGE_KINDS = ['package', 'prepaid_session', 'opening'] as const;

export interface PackageUsage {
  id: string;
  sequence: number;
  sessionCount: number;
  usedSessionCount: number;
  purchaseDate: LocalDate;
  expiryDate: LocalDate | null;
  /** Null if the package covers every class. */
  classIds: string[] | null;
}

export function countUnusedSessions(
  packages: readonly Pick<PackageUsage, 'sessionCount' | 'usedSessionCount'>[],
): number {
  return packages.reduce(
    (count, { sessionCount, usedSessionCount }) => count + sessionCount - usedSessionCount,
    0,
  );
}

/** Expiry is inclusive. */
export function isPackageUsable(
  studentPackage: Pick<PackageUsage, 'sessionCount' | 'usedSessionCount' | 'expiryDate'>,
  date: LocalDate,
): boolean {
  const { expiryDate } = studentPackage;
  return countUnusedSessions([studentPackage]) > 0 && (expiryDate === null || date <= expiryDate);
}

/** Returns the packages that can pay for a lesson of `classId` on `date`, oldest first. */
export function listEligiblePackages(
  packages: readonly PackageUsage[],
  classId: string | null,
  date: LocalDate,
): PackageUsage[] {
  return packages
    .filter((studentPackage) => isPackageUsable(studentPackage, date))
    .filter(({ classIds }) => classIds === null || (classId !== null && classIds.includes(classId)))
    .sort(
      (left, right) =>
        compareStrings(left.purchaseDate, right.purchaseDate) || left.sequence - right.sequence,
    );
}
