import { isNotNull } from 'drizzle-orm';

import type { DatabaseContext } from './context';
import { findProfile } from './profile/profile';
import { expenses } from './schema';

/** Returns the file names of the logo, the payment QR image and every receipt, each once. */
export function listReferencedImageNames(context: DatabaseContext): string[] {
  const profile = findProfile(context);
  const receipts = context.db
    .select({ fileName: expenses.receiptFileName })
    .from(expenses)
    .where(isNotNull(expenses.receiptFileName))
    .all();
  const fileNames = [
    profile?.logoFileName,
    profile?.paymentQrFileName,
    ...receipts.map(({ fileName }) => fileName),
  ];
  return [...new Set(fileNames.filter((fileName) => typeof fileName === 'string'))];
}
