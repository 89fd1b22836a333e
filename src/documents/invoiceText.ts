import type { LocalDate } from '../core/dates';
import type { LineGroup } from '../core/lineGroups';
import type { Localization } from '../i18n';
import { joinDetails } from '../i18n/phrases';
import { formatInvoiceNotes, listInvoiceTotals, type PrintableInvoice } from './invoice';
import { type Branding, getSenderName } from './layout';
import { formatPaymentDetails } from './paymentDetails';
import { formatAddresseeName, formatLineDetail } from './phrases';

export type Sender = Pick<Branding, 'displayName' | 'businessName' | 'paymentQr' | 'paymentDetails'>;

/** Joins the non-empty lines of each paragraph, and the non-empty paragraphs with a blank line. */
function joinParagraphs(...paragraphs: (string | false)[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatField({ t }: Localization, label: string, value: string): string {
  return t('documents.text.field', { label, value });
}

function formatLine(localization: Localization, line: LineGroup): string {
  const { formatAmount } = localization.formatter;
  const calculation = line.quantity > 1 ? `${line.quantity} × ${formatAmount(line.unitPrice)} = ` : '';
  const label = joinDetails(line.description, formatLineDetail(localization, line));
  return `• ${formatField(localization, label, calculation + formatAmount(line.amount))}`;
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
        `${t('documents.invoice.title')} ${invoice.number}`,
        invoice.billedStudentName,
        invoice.status === 'void' && t('common.invoiceStatuses.void'),
      ),
      ...invoice.lines.map((line) => formatLine(localization, line)),
    ],
    [
      ...listInvoiceTotals(localization, invoice).map(({ label, value }) =>
        formatField(localization, label, value),
      ),
      invoice.dueAmount > 0 &&
        formatField(localization, t('documents.invoice.dueDate'), formatter.formatDate(invoice.dueDate)),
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
