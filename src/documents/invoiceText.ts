import type { LocalDate } from '../core/dates';
import type { LineGroup } from '../core/lineGroups';
import type { Localization } from '../i18n';
import { joinDetails } from '../i18n/phrases';
import { formatInvoiceNotes, listInvoiceTotals, type PrintableInvoice } from './invoice';
import { type Branding, getSenderName } from './layout';
import { formatPaymentDetails } from './paymentDetails';
import { formatAddresseeName, formatInvoiceName, formatLineDetail } from './phrases';
import { formatField, joinParagraphs } from './plainText';

export type Sender = Pick<Branding, 'displayName' | 'businessName' | 'paymentQr' | 'paymentDetails'>;

function formatLine(localization: Localization, line: LineGroup): string {
  const { formatAmount } = localization.formatter;
  const calculation = line.quantity > 1 ? `${line.quantity} × ${formatAmount(line.unitPrice)} = ` : '';
  const label = joinDetails(line.description, formatLineDetail(localization, line));
  return `• ${formatField(localization, { label, value: calculation + formatAmount(line.amount) })}`;
}

function listPaymentLines(
  localization: Localization,
  sender: Sender,
  { dueAmount, number }: PrintableInvoice,
): string[] {
  const { t } = localization;
  const details = formatPaymentDetails(localization, sender);
  if (dueAmount === 0 || details === '') return [];
  return [t('documents.payment.title'), details, t('documents.payment.reference', { number: number ?? '' })];
}

/** Returns the invoice as a message for a chat app. */
export function formatInvoiceText(
  localization: Localization,
  sender: Sender,
  invoice: PrintableInvoice,
): string {
  const { t, formatter } = localization;
  return joinParagraphs(
    [t('documents.text.greeting', { name: formatAddresseeName(localization, invoice) })],
    [
      joinDetails(
        formatInvoiceName(localization, invoice.number),
        invoice.billedStudentName,
        invoice.status === 'void' && t('common.invoiceStatuses.void'),
      ),
      ...invoice.lines.map((line) => formatLine(localization, line)),
    ],
    [
      ...listInvoiceTotals(localization, invoice).map((row) => formatField(localization, row)),
      invoice.dueAmount > 0 &&
        formatField(localization, {
          label: t('documents.invoice.dueDate'),
          value: formatter.formatDate(invoice.dueDate),
        }),
    ],
    [formatInvoiceNotes(localization, invoice)],
    listPaymentLines(localization, sender, invoice),
    [t('documents.text.closing'), getSenderName(sender)],
  );
}

export function formatReminderText(
  localization: Localization,
  sender: Sender,
  invoice: PrintableInvoice,
  today: LocalDate,
): string {
  const { t, formatter } = localization;
  const values = {
    number: invoice.number ?? '',
    name: invoice.billedStudentName,
    amount: formatter.formatShortAmount(invoice.dueAmount),
    date: formatter.formatDate(invoice.dueDate),
  };
  return joinParagraphs(
    [t('documents.text.greeting', { name: formatAddresseeName(localization, invoice) })],
    [
      invoice.dueDate < today
        ? t('documents.reminder.overdue', values)
        : t('documents.reminder.upcoming', values),
      t('documents.reminder.alreadyPaid'),
    ],
    listPaymentLines(localization, sender, invoice),
    [t('documents.text.closing'), getSenderName(sender)],
  );
}
