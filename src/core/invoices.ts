import { addDays, getLaterDate, type LocalDate } from './dates';
import { clampToZero, type Money, multiplyAmount, subtractAmount, sumAmounts, ZERO_AMOUNT } from './money';

export const INVOICE_STATUSES = ['draft', 'issued', 'partially_paid', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const ISSUED_STATUSES: readonly InvoiceStatus[] = ['issued', 'partially_paid', 'paid'];
export const UNPAID_STATUSES: readonly InvoiceStatus[] = ['issued', 'partially_paid'];

/** `session` is the charge for one mark; `prepaid_session` sells a one-session package. */
export const LINE_KINDS = ['package', 'prepaid_session', 'session', 'monthly_fee', 'custom'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface PricedLine {
  quantity: number;
  unitPrice: Money;
}

export function isIssued(status: InvoiceStatus): boolean {
  return ISSUED_STATUSES.includes(status);
}

export function getLineAmount({ quantity, unitPrice }: PricedLine): Money {
  return multiplyAmount(unitPrice, quantity);
}

export function getSubtotal(lines: readonly PricedLine[]): Money {
  return sumAmounts(lines.map(getLineAmount));
}

export function getInvoiceTotal(lines: readonly PricedLine[], discountAmount: Money): Money {
  return clampToZero(subtractAmount(getSubtotal(lines), discountAmount));
}

interface InvoiceAmounts {
  status: InvoiceStatus;
  totalAmount: Money;
  paidAmount: Money;
}

/** Zero for a draft or a void invoice. */
export function getOutstandingAmount({ status, totalAmount, paidAmount }: InvoiceAmounts): Money {
  return isIssued(status) ? subtractAmount(totalAmount, paidAmount) : ZERO_AMOUNT;
}

export function getIssuedStatus(totalAmount: Money, paidAmount: Money): InvoiceStatus {
  if (paidAmount >= totalAmount) return 'paid';
  return paidAmount > 0 ? 'partially_paid' : 'issued';
}

export function isOverdue(
  { status, dueDate }: { status: InvoiceStatus; dueDate: LocalDate | null },
  today: LocalDate,
): boolean {
  return UNPAID_STATUSES.includes(status) && dueDate !== null && dueDate < today;
}

export function formatInvoiceNumber(counter: number): string {
  return `INV-${String(counter).padStart(4, '0')}`;
}

/** Fills in the dates of a draft that the user has not set. */
export function resolveInvoiceDates(
  draft: { issueDate: LocalDate | null; dueDate: LocalDate | null },
  today: LocalDate,
  paymentTermDays: number,
): { issueDate: LocalDate; dueDate: LocalDate } {
  const issueDate = draft.issueDate ?? today;
  return {
    issueDate,
    dueDate: getLaterDate(issueDate, draft.dueDate ?? addDays(issueDate, paymentTermDays)),
  };
}
