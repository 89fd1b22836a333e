import { compareStrings, groupBy } from './collections';
import type { LocalDate } from './dates';
import {
  clampToZero,
  getMinAmount,
  type Money,
  negateAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
} from './money';

export const PAYMENT_KINDS = ['payment', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'transfer', 'qr', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

interface AccountInvoice {
  id: string;
  issueDate: LocalDate;
  sequence: number;
  totalAmount: Money;
}

interface AccountPayment {
  kind: PaymentKind;
  invoiceId: string | null;
  amount: Money;
}

export interface Account {
  /** Credit (positive) or debt (negative) from before the app was used. */
  openingBalance: Money;
  issuedInvoices: readonly AccountInvoice[];
  payments: readonly AccountPayment[];
}

export interface Allocation {
  paidAmountByInvoiceId: Map<string, Money>;
  /** Negative if the student owes money. */
  balance: Money;
}

export function getSignedAmount({ kind, amount }: Pick<AccountPayment, 'kind' | 'amount'>): Money {
  return kind === 'refund' ? negateAmount(amount) : amount;
}

export function getDebtAmount(balance: Money): Money {
  return clampToZero(negateAmount(balance));
}

export function getCreditAmount(balance: Money): Money {
  return clampToZero(balance);
}

/** Returns opening credit plus payments less refunds. */
export function getReceivedAmount({ openingBalance, payments }: Account): Money {
  return sumAmounts([getCreditAmount(openingBalance), ...payments.map(getSignedAmount)]);
}

/**
 * Each invoice first takes the payments recorded on it. The remainder settles the opening debt,
 * then the open invoices, oldest first. What is left is credit.
 */
export function allocatePayments(account: Account): Allocation {
  const invoices = [...account.issuedInvoices].sort(
    (left, right) => compareStrings(left.issueDate, right.issueDate) || left.sequence - right.sequence,
  );
  const paymentsByInvoiceId = groupBy(account.payments, (payment) => payment.invoiceId);
  const receivedAmount = getReceivedAmount(account);
  const openingDebt = getDebtAmount(account.openingBalance);

  let unallocatedAmount = clampToZero(receivedAmount);
  function allocateUpTo(limit: Money): Money {
    const amount = getMinAmount(limit, unallocatedAmount);
    unallocatedAmount = subtractAmount(unallocatedAmount, amount);
    return amount;
  }

  const paidAmountByInvoiceId = new Map<string, Money>();
  for (const { id, totalAmount } of invoices) {
    const recordedAmount = sumAmounts((paymentsByInvoiceId.get(id) ?? []).map(({ amount }) => amount));
    paidAmountByInvoiceId.set(id, allocateUpTo(getMinAmount(totalAmount, recordedAmount)));
  }
  allocateUpTo(openingDebt);
  for (const { id, totalAmount } of invoices) {
    const paidAmount = paidAmountByInvoiceId.get(id) ?? ZERO_AMOUNT;
    paidAmountByInvoiceId.set(
      id,
      sumAmounts([paidAmount, allocateUpTo(subtractAmount(totalAmount, paidAmount))]),
    );
  }

  const billedAmount = sumAmounts([openingDebt, ...invoices.map(({ totalAmount }) => totalAmount)]);
  return { paidAmountByInvoiceId, balance: subtractAmount(receivedAmount, billedAmount) };
}
