import { type Account, allocatePayments, getDebtAmount } from '../../core/allocation';
import type { LocalDate } from '../../core/dates';
import { getSubtotal } from '../../core/invoices';
import { groupLines, type LineGroup } from '../../core/lineGroups';
import { type Money, subtractAmount, sumAmounts, ZERO_AMOUNT } from '../../core/money';
import { getAccount } from '../accounts/settleAccount';
import type { DatabaseContext } from '../context';
import { getInvoice, listInvoiceLines } from '../invoices/getInvoice';
import { getIssueFields } from '../invoices/issueInvoice';
import type { Invoice } from '../schema';

interface Settlement {
  paidAmount: Money;
  dueAmount: Money;
  /** Still owed on older invoices and the opening balance. It is not part of `dueAmount`. */
  earlierUnpaidAmount: Money;
}

/** An invoice as a family sees it. A draft keeps its status, but has the dates, names and amounts of its issue. */
export interface InvoiceDocument extends Invoice, Settlement {
  issueDate: LocalDate;
  dueDate: LocalDate;
  lines: LineGroup[];
  subtotal: Money;
  /** Limited to the subtotal, so that the printed figures add up. */
  discountAmount: Money;
  replacedInvoiceNumber: string | null;
}

type DatedInvoice = Invoice & { issueDate: LocalDate; dueDate: LocalDate };
type AccountInvoice = Account['issuedInvoices'][number];

const VOID_SETTLEMENT: Settlement = {
  paidAmount: ZERO_AMOUNT,
  dueAmount: ZERO_AMOUNT,
  earlierUnpaidAmount: ZERO_AMOUNT,
};

function getDatedInvoice(context: DatabaseContext, invoiceId: string): DatedInvoice {
  const invoice = getInvoice(context, invoiceId);
  // The invoices_issued constraint guarantees both dates for every other status.
  return invoice.status === 'draft'
    ? { ...invoice, ...getIssueFields(context, invoice) }
    : (invoice as DatedInvoice);
}

function getSettlement(context: DatabaseContext, invoice: DatedInvoice, batch: DatedInvoice[]): Settlement {
  const account = getAccount(context, invoice.studentId);
  const drafts = batch.filter(
    ({ status, studentId }) => status === 'draft' && studentId === invoice.studentId,
  );
  const issuedInvoices: AccountInvoice[] = [...account.issuedInvoices, ...drafts];
  const { paidAmountByInvoiceId, balance } = allocatePayments({ ...account, issuedInvoices });
  const getPaidAmount = ({ id }: AccountInvoice): Money => paidAmountByInvoiceId.get(id) ?? ZERO_AMOUNT;
  const getDueAmount = (item: AccountInvoice): Money => subtractAmount(item.totalAmount, getPaidAmount(item));
  // The allocation lists the invoices oldest first.
  const orderedIds = [...paidAmountByInvoiceId.keys()];
  const earlierIds = new Set(orderedIds.slice(0, orderedIds.indexOf(invoice.id)));
  const currentAndLaterInvoices = issuedInvoices.filter(({ id }) => !earlierIds.has(id));
  return {
    paidAmount: getPaidAmount(invoice),
    dueAmount: getDueAmount(invoice),
    earlierUnpaidAmount: subtractAmount(
      getDebtAmount(balance),
      sumAmounts(currentAndLaterInvoices.map(getDueAmount)),
    ),
  };
}

/** `batch` holds `invoice` and the invoices that are sent with it. */
function buildInvoiceDocument(
  context: DatabaseContext,
  invoice: DatedInvoice,
  batch: DatedInvoice[],
): InvoiceDocument {
  const lines = groupLines(listInvoiceLines(context, invoice.id));
  const subtotal = getSubtotal(lines);
  return {
    ...invoice,
    ...(invoice.status === 'void' ? VOID_SETTLEMENT : getSettlement(context, invoice, batch)),
    lines,
    subtotal,
    discountAmount: subtractAmount(subtotal, invoice.totalAmount),
    replacedInvoiceNumber:
      invoice.replacedInvoiceId === null ? null : getInvoice(context, invoice.replacedInvoiceId).number,
  };
}

export function getInvoiceDocument(context: DatabaseContext, invoiceId: string): InvoiceDocument {
  const invoice = getDatedInvoice(context, invoiceId);
  return buildInvoiceDocument(context, invoice, [invoice]);
}

/** Treats the drafts as issued together, so that a student's credit is not counted on two of them. */
export function listInvoiceDocuments(context: DatabaseContext, invoiceIds: string[]): InvoiceDocument[] {
  const batch = invoiceIds.map((id) => getDatedInvoice(context, id));
  return batch.map((invoice) => buildInvoiceDocument(context, invoice, batch));
}
