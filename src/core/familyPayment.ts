import { compareStrings } from './collections';
import type { LocalDate } from './dates';
import { getMinAmount, type Money, subtractAmount, sumAmounts } from './money';

export interface Debt {
  studentId: string;
  /** Null for an opening debt, which is older than any invoice. */
  issueDate: LocalDate | null;
  amount: Money;
}

export interface PayableDraft {
  studentId: string;
  invoiceId: string;
  totalAmount: Money;
  /** The part of `totalAmount` that the student's credit does not cover. */
  amount: Money;
}

/** One payment to record. Recording it on a draft `invoiceId` issues that draft. */
export interface PaymentShare {
  studentId: string;
  invoiceId: string | null;
  amount: Money;
}

export interface PaymentSplit {
  /** Every share is positive. */
  shares: PaymentShare[];
  /** The part that no debt or draft takes. It is included in a share of `creditStudentId`. */
  excessAmount: Money;
}

/** Pays the oldest debt first, then the drafts. Debts of the same date, and drafts, are paid in the order given. */
export function splitFamilyPayment(
  amount: Money,
  { debts, drafts }: { debts: readonly Debt[]; drafts: readonly PayableDraft[] },
  creditStudentId: string,
): PaymentSplit {
  const shares: PaymentShare[] = [];
  let unallocatedAmount = amount;
  function allocateUpTo(limit: Money, studentId: string, invoiceId: string | null): void {
    const shareAmount = getMinAmount(limit, unallocatedAmount);
    if (shareAmount <= 0) return;
    unallocatedAmount = subtractAmount(unallocatedAmount, shareAmount);
    const share = shares.find((item) => item.studentId === studentId && item.invoiceId === invoiceId);
    if (share) share.amount = sumAmounts([share.amount, shareAmount]);
    else shares.push({ studentId, invoiceId, amount: shareAmount });
  }

  const sortedDebts = [...debts].sort((left, right) =>
    compareStrings(left.issueDate ?? '', right.issueDate ?? ''),
  );
  for (const debt of sortedDebts) allocateUpTo(debt.amount, debt.studentId, null);
  for (const draft of drafts) allocateUpTo(draft.amount, draft.studentId, draft.invoiceId);
  const excessAmount = unallocatedAmount;
  allocateUpTo(excessAmount, creditStudentId, null);
  return { shares, excessAmount };
}

/** Returns what a student receives from `shares`, and their balance once the drafts that they pay are issued. */
export function getShareOutcome(
  student: { id: string; balance: Money },
  shares: readonly PaymentShare[],
  drafts: readonly PayableDraft[],
): { amount: Money; balance: Money; issuesDraft: boolean } {
  const ownShares = shares.filter(({ studentId }) => studentId === student.id);
  const issuedDrafts = drafts.filter((draft) =>
    ownShares.some(({ invoiceId }) => invoiceId === draft.invoiceId),
  );
  const amount = sumAmounts(ownShares.map((share) => share.amount));
  const issuedAmount = sumAmounts(issuedDrafts.map(({ totalAmount }) => totalAmount));
  return {
    amount,
    balance: subtractAmount(sumAmounts([student.balance, amount]), issuedAmount),
    issuesDraft: issuedDrafts.length > 0,
  };
}
