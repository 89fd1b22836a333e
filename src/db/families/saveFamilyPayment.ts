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
    /** Receives whatever exceeds the family's debts. */
    creditStudentId: idSchema,
  });

/** Records one payment for each sibling who receives a share. Returns the payments' ids. */
export function saveFamilyPayment(
  context: DatabaseContext,
  input: z.input<typeof familyPaymentSchema>,
): string[] {
  const { familyId, creditStudentId, ...payment } = parseInput(familyPaymentSchema, input);
  return runCommand(context, (transaction) => {
    const { members, debts } = getFamily(transaction, familyId);
    const creditStudent = requireRecord(members.find(({ id }) => id === creditStudentId));
    const { amountByStudentId } = splitFamilyPayment(payment.amount, debts, creditStudent.id);
    return [...amountByStudentId].map(([studentId, amount]) =>
      savePayment(transaction, { ...payment, studentId, amount }),
    );
  });
}
