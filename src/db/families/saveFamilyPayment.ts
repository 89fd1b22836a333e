import type { z } from 'zod';

import { requireRecord } from '../../core/errors';
import { splitFamilyPayment } from '../../core/familyPayment';
import { idSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { paymentSchema, savePayment } from '../payments/savePayment';
import { getFamily } from './getFamily';

export const familyPaymentSchema = paymentSchema
  .pick({ amount: true, date: true, method: true, note: true })
  .extend({
    familyId: idSchema,
    /** Receives whatever exceeds the family's debts and drafts. */
    creditStudentId: idSchema,
  });

/** Records one payment for each share, which issues the drafts that it pays. Returns the payments' ids. */
export function saveFamilyPayment(
  context: DatabaseContext,
  input: z.input<typeof familyPaymentSchema>,
): string[] {
  const { familyId, creditStudentId, ...payment } = parseInput(familyPaymentSchema, input);
  return runCommand(context, (transaction) => {
    const family = getFamily(transaction, familyId);
    const creditStudent = requireRecord(family.members.find(({ id }) => id === creditStudentId));
    const { shares } = splitFamilyPayment(payment.amount, family, creditStudent.id);
    return shares.map((share) => savePayment(transaction, { ...payment, ...share }));
  });
}
