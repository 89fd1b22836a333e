import { type ReactNode, useState } from 'react';

import { PaymentQrSheet } from '../../../components/PaymentQrSheet';
import { PaymentRow } from '../../../components/PaymentRow';
import { Card, IconButton, RowGroup, Screen, Section, Text } from '../../../components/ui';
import { hasPaymentQr } from '../../../core/paymentQr';
import type { InvoiceDetail } from '../../../db/invoices/invoiceDetail';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { getActionLayout } from '../actionLayout';
import { useInvoiceActions } from '../useInvoiceActions';
import { InvoiceNotices } from './InvoiceNotices';
import { LinesCard } from './LinesCard';
import { StudentLink } from './StudentLink';
import { SummaryCard } from './SummaryCard';
import { TermsSheet } from './TermsSheet';

export function InvoiceView({
  detail,
  onLoadMorePayments,
}: {
  detail: InvoiceDetail;
  onLoadMorePayments: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { showActions } = useDialogs();
  const [openSheet, setOpenSheet] = useState<'qr' | 'terms' | null>(null);
  const { invoice, payments } = detail;
  const actions = useInvoiceActions(invoice, {
    openQrSheet: () => setOpenSheet('qr'),
    openTermsSheet: () => setOpenSheet('terms'),
  });
  const layout = getActionLayout(detail, hasPaymentQr(useProfile()));
  const title = invoice.number ?? t('invoices.draftTitle');
  const closeSheet = (): void => setOpenSheet(null);

  const headerActions = (
    <>
      {layout.header.map((name) => (
        <IconButton key={name} {...actions[name]} />
      ))}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() =>
          showActions(
            title,
            layout.menu.map((name) => actions[name]),
          )
        }
      />
    </>
  );
  return (
    <Screen title={title} actions={headerActions}>
      <StudentLink detail={detail} />
      <SummaryCard invoice={invoice} actions={layout.buttons.map((name) => actions[name])} />
      <InvoiceNotices detail={detail} remindAction={actions.remind} />
      <Section title={t('invoices.lines')}>
        <LinesCard invoice={invoice} />
      </Section>
      {payments.items.length > 0 && (
        <Section
          title={t('invoices.detail.payments')}
          action={payments.hasMore ? { label: t('common.showMore'), onPress: onLoadMorePayments } : undefined}
        >
          <RowGroup>
            {payments.items.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} isReadOnly={detail.isStudentDeleted} />
            ))}
          </RowGroup>
        </Section>
      )}
      {invoice.notes !== '' && (
        <Section title={t('common.fields.notes')}>
          <Card>
            <Text selectable>{invoice.notes}</Text>
          </Card>
        </Section>
      )}
      {openSheet === 'qr' && <PaymentQrSheet invoiceId={invoice.id} onClose={closeSheet} />}
      {openSheet === 'terms' && <TermsSheet invoice={invoice} onClose={closeSheet} />}
    </Screen>
  );
}
