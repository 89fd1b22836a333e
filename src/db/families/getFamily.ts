import { eq } from 'drizzle-orm';

import type { PaymentMethod } from '../../core/allocation';
import { requireRecord } from '../../core/errors';
import type { Debt } from '../../core/familyPayment';
import { type Money, sumAmounts } from '../../core/money';
import type { DatabaseContext } from '../context';
import { getLastPaymentMethod } from '../payments/listPayments';
import { families, students } from '../schema';
import { type AccountSummary, type StudentAccount, summarizeAccounts } from '../students/accountSummaries';

/** Its figures are the sums of its members' figures. */
export interface Family extends AccountSummary {
  id: string;
  name: string;
  members: StudentAccount[];
  debts: Debt[];
  /** Unlike `balance`, it is not offset by a sibling's credit. */
  debtAmount: Money;
  lastPaymentMethod: PaymentMethod;
}

export function getFamily(context: DatabaseContext, familyId: string): Family {
  const { db } = context;
  const family = requireRecord(db.select().from(families).where(eq(families.id, familyId)).get());
  const members = summarizeAccounts(
    context,
    db
      .select()
      .from(students)
      .where(eq(students.familyId, familyId))
      .orderBy(students.name, students.id)
      .all(),
  );
  const debts = members.flatMap((member) => member.debts);
  return {
    ...family,
    members,
    debts,
    debtAmount: sumAmounts(debts.map(({ amount }) => amount)),
    lastPaymentMethod: getLastPaymentMethod(context),
    balance: sumAmounts(members.map(({ balance }) => balance)),
    uninvoicedAmount: sumAmounts(members.map(({ uninvoicedAmount }) => uninvoicedAmount)),
    openingDebtAmount: sumAmounts(members.map(({ openingDebtAmount }) => openingDebtAmount)),
    remainingSessionCount: members.reduce((count, member) => count + member.remainingSessionCount, 0),
  };
}
