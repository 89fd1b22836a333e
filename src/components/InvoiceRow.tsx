import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getOutstandingAmount } from '../core/invoices';
import type { InvoiceListItem } from '../db/invoices/listInvoices';
import { useLocalization } from '../hooks/useLocalization';
import type { Localization } from '../i18n';
import { formatLineSummary } from '../i18n/invoicePhrases';
import { joinDetails } from '../i18n/phrases';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { Avatar, DateTile, IconTile, Row, Text } from './ui';

function describeInvoice(localization: Localization, invoice: InvoiceListItem): string | null {
  const { t, formatter } = localization;
  const { status, dueDate, paidAmount } = invoice;
  if (status === 'draft') return formatLineSummary(localization, invoice.draftLines);
  if (status === 'partially_paid')
    return t('invoices.row.paid', { amount: formatter.formatShortAmount(paidAmount) });
  if (status === 'issued' && dueDate !== null)
    return t('invoices.row.due', { date: formatter.formatDate(dueDate, 'dayMonth') });
  return null;
}

function InvoiceTile({ invoice: { status, issueDate } }: { invoice: InvoiceListItem }): ReactNode {
  if (status === 'draft' || issueDate === null) return <IconTile icon="document-text-outline" />;
  return <DateTile date={issueDate} />;
}

/** Opens the invoice. It leads with the student if `showsStudent` is set, and otherwise with the issue date. */
export function InvoiceRow({
  invoice,
  showsStudent,
}: {
  invoice: InvoiceListItem;
  showsStudent?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { id, number, studentName, status } = invoice;
  const amount = status === 'partially_paid' ? getOutstandingAmount(invoice) : invoice.totalAmount;
  return (
    <Row
      title={showsStudent ? studentName : (number ?? t('invoices.draftTitle'))}
      subtitle={joinDetails(showsStudent && number, describeInvoice(localization, invoice))}
      leading={showsStudent ? <Avatar name={studentName} /> : <InvoiceTile invoice={invoice} />}
      trailing={
        <>
          <Text variant="rowTitle" tone={status === 'void' ? 'textSecondary' : 'text'}>
            {formatter.formatAmount(amount)}
          </Text>
          <InvoiceStatusChip invoice={invoice} />
        </>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
    />
  );
}
