import { compareStrings } from './collections';
import { countDaysBetween, type LocalDate } from './dates';
import { countUnusedSessions, isPackageUsable, type PackageUsage } from './packages';

const LOW_SESSION_COUNT = 2;
const EXPIRY_NOTICE_DAY_COUNT = 7;

type AlertPackage = Omit<PackageUsage, 'classIds' | 'sequence'>;

export type PackageAlertReason =
  | { type: 'exhausted' }
  | { type: 'low'; remainingCount: number }
  | {
      type: 'expiring';
      packageId: string;
      remainingCount: number;
      expiryDate: LocalDate;
      /** Another usable package expires later, or never. */
      isRenewed: boolean;
    };

function isExpiringSoon<Item extends AlertPackage>(
  item: Item,
  today: LocalDate,
): item is Item & { expiryDate: LocalDate } {
  return (
    item.expiryDate !== null &&
    countDaysBetween(today, item.expiryDate) <= EXPIRY_NOTICE_DAY_COUNT &&
    countDaysBetween(item.purchaseDate, item.expiryDate) > EXPIRY_NOTICE_DAY_COUNT
  );
}

/**
 * Returns the most urgent alert for a student who has bought a package, or null. A package that was
 * already below a threshold when it was sold raises no alert until it is exhausted.
 */
export function getPackageAlertReason(
  packages: readonly AlertPackage[],
  today: LocalDate,
): PackageAlertReason | null {
  const usablePackages = packages.filter((item) => isPackageUsable(item, today));
  if (usablePackages.length === 0) return { type: 'exhausted' };

  const largePackages = usablePackages.filter(({ sessionCount }) => sessionCount > LOW_SESSION_COUNT);
  const [expiringPackage] = largePackages
    .filter((item) => isExpiringSoon(item, today))
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate));
  if (expiringPackage) {
    return {
      type: 'expiring',
      packageId: expiringPackage.id,
      remainingCount: countUnusedSessions([expiringPackage]),
      expiryDate: expiringPackage.expiryDate,
      isRenewed: usablePackages.some(
        ({ expiryDate }) => expiryDate === null || expiryDate > expiringPackage.expiryDate,
      ),
    };
  }

  const remainingCount = countUnusedSessions(usablePackages);
  return largePackages.length > 0 && remainingCount <= LOW_SESSION_COUNT
    ? { type: 'low', remainingCount }
    : null;
}
