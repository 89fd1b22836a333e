import type { LineGroup } from '../core/lineGroups';
import { negateAmount, sumAmounts } from '../core/money';
import type { PaymentRequest } from '../core/paymentQr';
import type { InvoiceDocument } from '../db/documents/invoiceDocument';
import type { Localization } from '../i18n';
import { buildTotalRow, renderItem, renderTable, type TotalRow } from './blocks';
import type { Html } from './html';
import type { DocumentContent } from './layout';
import { buildAddressee, formatLineDetail } from './phrases';

export type PrintableInvoice = Omit<
  InvoiceDocument,
  'id' | 'studentId' | 'sequence' | 'replacedInvoiceId' | 'billingMonth'
>;

export function buildPaymentRequest({ dueAmount, number }: PrintableInvoice): PaymentRequest {
  return { amount: dueAmount, message: number ?? '', invoiceNumber: number ?? undefined };
}

export function renderLineTable(localization: Localization, lines: LineGroup[]): Html {
  const { t, formatter } = localization;
  return renderTable(
    [
      { label: t('documents.columns.description') },
      { label: t('documents.columns.quantity'), isFigure: true },
      { label: t('documents.columns.unitPrice'), isFigure: true },
      { label: t('documents.columns.amount'), isFigure: true },
    ],
    lines.map((line) => [
      renderItem(line.description, formatLineDetail(localization, line)),
      formatter.formatNumber(line.quantity),
      formatter.formatAmount(line.unitPrice),
      formatter.formatAmount(line.amount),
    ]),
  );
}

/** Returns the subtotal and discount, or no row if there is no discount. */
export function listDiscountRows(
  localization: Localization,
  { subtotal, discountAmount }: PrintableInvoice,
): TotalRow[] {
  const { t } = localization;
  if (discountAmount === 0) return [];
  return [
    buildTotalRow(localization, t('documents.totals.subtotal'), subtotal),
    buildTotalRow(localization, t('documents.totals.discount'), negateAmount(discountAmount)),
  ];
}

export function listInvoiceTotals(localization: Localization, invoice: PrintableInvoice): TotalRow[] {
  const { t } = localization;
  const { status, totalAmount, paidAmount, dueAmount, earlierUnpaidAmount } = invoice;
  // A payment issues a draft, so whatever a draft has received is the student's credit.
  const paidLabel = status === 'draft' ? t('documents.totals.credit') : t('documents.totals.paid');
  return [
    ...listDiscountRows(localization, invoice),
    buildTotalRow(localization, t('documents.totals.total'), totalAmount, 'strong'),
    paidAmount > 0 && buildTotalRow(localization, paidLabel, negateAmount(paidAmount)),
    status !== 'void' && buildTotalRow(localization, t('documents.totals.due'), dueAmount, 'highlight'),
    earlierUnpaidAmount > 0 &&
      buildTotalRow(localization, t('documents.totals.earlierUnpaid'), earlierUnpaidAmount),
  ].filter((row) => row !== false);
}

/** Returns the user's notes, after a sentence that says if the invoice is void or replaces another. */
export function formatInvoiceNotes(
  { t }: Localization,
  { status, replacedInvoiceNumber, notes }: PrintableInvoice,
): string {
  return [
    status === 'void' && t('documents.invoice.voidNotice'),
    replacedInvoiceNumber && t('documents.invoice.replaces', { number: replacedInvoiceNumber }),
    notes,
  ]
    .filter(Boolean)
    .join('\n');
}

export function buildInvoiceContent(localization: Localization, invoice: PrintableInvoice): DocumentContent {
  const { t, formatter } = localization;
  const isVoid = invoice.status === 'void';
  return {
    title: t('documents.invoice.title'),
    subtitle: invoice.number ?? undefined,
    stamp: isVoid ? t('common.invoiceStatuses.void') : undefined,
    addressee: buildAddressee(localization, t('documents.invoice.billedTo'), invoice),
    facts: [
      { label: t('documents.invoice.issueDate'), value: formatter.formatDate(invoice.issueDate) },
      { label: t('documents.invoice.dueDate'), value: formatter.formatDate(invoice.dueDate) },
    ],
    body: renderLineTable(localization, invoice.lines),
    totals: listInvoiceTotals(localization, invoice),
    paymentRequest: isVoid ? null : buildPaymentRequest(invoice),
    notes: formatInvoiceNotes(localization, invoice),
  };
}

/** For invoices that are sent in one file. With several, each also shows what they ask for together. */
export function buildInvoiceContents(
  localization: Localization,
  invoices: PrintableInvoice[],
): DocumentContent[] {
  const contents = invoices.map((invoice) => buildInvoiceContent(localization, invoice));
  if (invoices.length < 2) return contents;
  const combinedRow = buildTotalRow(
    localization,
    localization.t('documents.totals.combinedDue', { total: invoices.length }),
    sumAmounts(invoices.map(({ dueAmount }) => dueAmount)),
    'strong',
  );
  return contents.map((content) => ({ ...content, totals: [...(content.totals ?? []), combinedRow] }));
}
