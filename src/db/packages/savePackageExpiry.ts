import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { getDatePart, getEarlierDate, getLaterDate, type LocalDate } from '../../core/dates';
import { AppError } from '../../core/errors';
import { idSchema, optionalDateSchema, parseInput } from '../../core/validation';
import { coverChargedLessons } from '../attendance/draftCharges';
import { type DatabaseContext, runCommand } from '../context';
import { studentPackages } from '../schema';
import { getPackageDetail, type PackageDetail } from './getPackageDetail';

export const packageExpirySchema = z.object({
  packageId: idSchema,
  /** Null means no expiry. */
  expiryDate: optionalDateSchema,
  /** An extended package pays for lessons that are charged on a draft. */
  coversChargedLessons: z.boolean().default(true),
});

function getEarliestExpiryDate({ lessons, purchaseDate, expiryDate }: PackageDetail): LocalDate {
  const lastUseDate = lessons.map(({ startsAt }) => getDatePart(startsAt)).reduce(getLaterDate, purchaseDate);
  // A make-up can use a package after its expiry.
  return getEarlierDate(lastUseDate, expiryDate ?? lastUseDate);
}

/** An expiry can be brought forward, but not to before a lesson that used the package. */
export function savePackageExpiry(
  context: DatabaseContext,
  input: z.input<typeof packageExpirySchema>,
): void {
  const { packageId, expiryDate, coversChargedLessons } = parseInput(packageExpirySchema, input);
  runCommand(context, (transaction) => {
    const previous = getPackageDetail(transaction, packageId);
    const earliestDate = getEarliestExpiryDate(previous);
    if (expiryDate !== null && expiryDate < earliestDate)
      throw new AppError('expiryTooEarly', { field: 'expiryDate', values: { date: earliestDate } });

    transaction.db.update(studentPackages).set({ expiryDate }).where(eq(studentPackages.id, packageId)).run();
    const isExtended =
      previous.expiryDate !== null && (expiryDate === null || expiryDate > previous.expiryDate);
    if (isExtended && coversChargedLessons) coverChargedLessons(transaction, previous.studentId);
  });
}
