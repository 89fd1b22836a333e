import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { getPaymentQr } from '../core/paymentQr';
import { getInvoiceDocument, type InvoiceDocument } from '../db/documents/invoiceDocument';
import { assignInvoiceNumber } from '../db/invoices/issueInvoice';
import { buildPaymentRequest } from '../documents/invoice';
import { formatPaymentDetails } from '../documents/paymentDetails';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { useProfile } from '../hooks/useNotebook';
import { useQuery } from '../hooks/useQuery';
import { joinDetails } from '../i18n/phrases';
import { LabeledAmount } from './LabeledAmount';
import { QrCode } from './QrCode';
import { EmptySection, ErrorBanner, Sheet, Stack, Text } from './ui';

const MAX_CODE_SIZE = 400;

function PaymentQrContent({ invoice }: { invoice: InvoiceDocument }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const profile = useProfile();
  const paymentQr = getPaymentQr(profile);
  if (paymentQr === null)
    return <EmptySection icon="qr-code-outline" hint={t('documents.payment.missingQr')} />;

  return (
    <>
      <Stack gap="none" align="center">
        <LabeledAmount label={t('documents.totals.due')} amount={invoice.dueAmount} align="center" />
        <Text tone="textSecondary" align="center">
          {joinDetails(invoice.number, invoice.billedStudentName)}
        </Text>
      </Stack>
      <QrCode paymentQr={paymentQr} request={buildPaymentRequest(invoice)} maxSize={MAX_CODE_SIZE} />
      <Text selectable align="center">
        {formatPaymentDetails(localization, { paymentQr, paymentDetails: profile.paymentDetails })}
      </Text>
    </>
  );
}

/** Shows an invoice's payment QR code at full height, for a parent to scan. It numbers a draft but does not issue it. */
export function PaymentQrSheet({
  invoiceId,
  onClose,
}: {
  invoiceId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const query = useQuery(getInvoiceDocument, invoiceId);
  const runCommand = useCommand();
  const needsNumber = query.status !== 'error' && query.data.number === null;
  const numberDraft = useEffectEvent(() => runCommand((context) => assignInvoiceNumber(context, invoiceId)));
  useEffect(() => {
    if (needsNumber) void numberDraft();
  }, [needsNumber]);

  return (
    <Sheet isList title={t('documents.payment.scan')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {query.status === 'error' ? <ErrorBanner query={query} /> : <PaymentQrContent invoice={query.data} />}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: SPACING.gutter },
});
