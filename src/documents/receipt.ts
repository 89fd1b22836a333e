import type { InvoiceReceipt, PaymentReceipt } from '../db/documents/receiptDocument';
import type { Localization } from '../i18n';
import { buildTotalRow, renderItem, renderTable } from './blocks';
import { type Html, html } from './html';
import { listDiscountRows, renderLineTable } from './invoice';
import type { DocumentContent } from './layout';
import { buildAddressee, formatInvoiceName } from './phrases';

export function buildPaymentReceiptContent(
  localization: Localization,
  receipt: PaymentReceipt,
): DocumentContent {
  const { t, formatter } = localization;
  const { kind, amount, date, method, invoiceNumber } = receipt;
  const invoiceName = invoiceNumber === null ? '' : formatInvoiceName(localization, invoiceNumber);
  return {
    title: t(`documents.receipt.${kind}.title`),
    addressee: buildAddressee(localization, t(`documents.receipt.${kind}.party`), receipt),
    facts: [
      { label: t(`documents.receipt.${kind}.date`), value: formatter.formatDate(date) },
      { label: t('documents.receipt.method'), value: t(`common.paymentMethods.${method}`) },
    ],
    body: renderTable(
      [
        { label: t('documents.receipt.purposeColumn') },
        { label: t('documents.columns.amount'), isFigure: true },
      ],
      [[renderItem(t(`documents.receipt.${kind}.purpose`), invoiceName), formatter.formatAmount(amount)]],
    ),
    totals: [buildTotalRow(localization, t(`documents.receipt.${kind}.total`), amount, 'highlight')],
  };
}

function renderAcknowledgement({ t }: Localization): Html {
  return html`<p class="lead">${t('documents.receipt.paidInFull')}</p>`;
}

export function buildInvoiceReceiptContent(
  localization: Localization,
  receipt: InvoiceReceipt,
): DocumentContent {
  const { t, formatter } = localization;
  return {
    title: t('documents.receipt.payment.title'),
    subtitle: receipt.number ?? undefined,
    addressee: buildAddressee(localization, t('documents.receipt.payment.party'), receipt),
    facts: [{ label: t('documents.receipt.payment.date'), value: formatter.formatDate(receipt.paidDate) }],
    body: [renderAcknowledgement(localization), renderLineTable(localization, receipt.lines)],
    totals: [
      ...listDiscountRows(localization, receipt),
      buildTotalRow(localization, t('documents.receipt.payment.total'), receipt.totalAmount, 'highlight'),
    ],
  };
}
