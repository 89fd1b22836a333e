import { and, eq, inArray } from 'drizzle-orm';

import { getCreditAmount, type PaymentMethod } from '../../core/allocation';
import { requireRecord } from '../../core/errors';
import type { Debt, PayableDraft } from '../../core/familyPayment';
import { clampToZero, type Money, subtractAmount, sumAmounts } from '../../core/money';
import type { DatabaseContext } from '../context';
import { getLastPaymentMethod } from '../payments/listPayments';
import { families, invoices, students } from '../schema';
import { type AccountSummary, type StudentAccount, summarizeAccounts } from '../students/accountSummaries';

/** Its figures are the sums of its members' figures. */
export interface Family extends AccountSummary {
  id: string;
  name: string;
  members: StudentAccount[];
  debts: Debt[];
  drafts: PayableDraft[];
  /** The sum of `debts`, or of `drafts` if nothing is owed. A sibling's credit does not offset it. */
  suggestedPaymentAmount: Money;
  lastPaymentMethod: PaymentMethod;
}

/** Returns the drafts that ask for money, each member's oldest first. */
function listPayableDrafts({ db }: DatabaseContext, members: StudentAccount[]): PayableDraft[] {
  const memberIds = members.map(({ id }) => id);
  const drafts = db
    .select({ invoiceId: invoices.id, studentId: invoices.studentId, totalAmount: invoices.totalAmount })
    .from(invoices)
    .where(and(inArray(invoices.studentId, memberIds), eq(invoices.status, 'draft')))
    .orderBy(invoices.sequence)
    .all();
  return members.flatMap(({ id, balance }) => {
    let creditAmount = getCreditAmount(balance);
    return drafts
      .filter(({ studentId }) => studentId === id)
      .flatMap((draft) => {
        const amount = clampToZero(subtractAmount(draft.totalAmount, creditAmount));
        creditAmount = clampToZero(subtractAmount(creditAmount, draft.totalAmount));
        return amount > 0 ? [{ ...draft, amount }] : [];
      });
  });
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
  const debtAmount = sumAmounts(debts.map(({ amount }) => amount));
  const drafts = listPayableDrafts(context, members);
  return {
    ...family,
    members,
    debts,
    drafts,
    suggestedPaymentAmount: debtAmount || sumAmounts(drafts.map(({ amount }) => amount)),
    lastPaymentMethod: getLastPaymentMethod(context),
    balance: sumAmounts(members.map(({ balance }) => balance)),
    uninvoicedAmount: sumAmounts(members.map(({ uninvoicedAmount }) => uninvoicedAmount)),
    openingDebtAmount: sumAmounts(members.map(({ openingDebtAmount }) => openingDebtAmount)),
    remainingSessionCount: members.reduce((count, member) => count + member.remainingSessionCount, 0),
  };
}
