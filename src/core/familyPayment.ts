import { compareStrings } from './collections';
import type { LocalDate } from './dates';
import { getMinAmount, type Money, subtractAmount, sumAmounts, ZERO_AMOUNT } from './money';

export interface Debt {
  studentId: string;
  /** Null for an opening debt, which is older than any invoice. */
  issueDate: LocalDate | null;
  amount: Money;
}

export interface PaymentSplit {
  /** A student who receives nothing has no entry. */
  amountByStudentId: Map<string, Money>;
  /** The part that no debt takes. It is included in the share of `creditStudentId`. */
  excessAmount: Money;
}

/** Pays the oldest debt first; debts of the same date are paid in the order given. */
export function splitFamilyPayment(
  amount: Money,
  debts: readonly Debt[],
  creditStudentId: string,
): PaymentSplit {
  const amountByStudentId = new Map<string, Money>();
  function addShare(studentId: string, share: Money): void {
    if (share > 0)
      amountByStudentId.set(studentId, sumAmounts([amountByStudentId.get(studentId) ?? ZERO_AMOUNT, share]));
  }

  const sortedDebts = [...debts].sort((left, right) =>
    compareStrings(left.issueDate ?? '', right.issueDate ?? ''),
  );
  let excessAmount = amount;
  for (const debt of sortedDebts) {
    const share = getMinAmount(debt.amount, excessAmount);
    addShare(debt.studentId, share);
    excessAmount = subtractAmount(excessAmount, share);
  }
  addShare(creditStudentId, excessAmount);
  return { amountByStudentId, excessAmount };
}
