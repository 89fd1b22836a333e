import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Banner } from '../../../components/ui';
import { getDebtAmount } from '../../../core/allocation';
import { type PaymentPreview, previewPayment } from '../../../db/payments/previewPayment';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import { type Localization, translateError } from '../../../i18n';
import type { PaymentValues } from '../paymentValues';

function describePreview({ t, formatter }: Localization, preview: PaymentPreview, name: string): string {
  const { issuesDraft, invoiceOutstandingAmount: outstanding, balance } = preview;
  const debt = getDebtAmount(balance);
  const sentences = [
    issuesDraft && t('payments.effect.issuesDraft'),
    outstanding === 0 && t('payments.effect.invoicePaid'),
    outstanding !== null &&
      outstanding > 0 &&
      t('payments.effect.invoiceOutstanding', { amount: formatter.formatShortAmount(outstanding) }),
    debt > 0 &&
      debt !== outstanding &&
      t('payments.effect.debt', { name, amount: formatter.formatShortAmount(debt) }),
    balance === 0 && outstanding === null && t('payments.effect.settled', { name }),
    balance > 0 && t('payments.effect.credit', { name, amount: formatter.formatShortAmount(balance) }),
  ];
  return sentences.filter(Boolean).join('\n');
}

function PreviewBanner({ values, studentName }: { values: PaymentValues; studentName: string }): ReactNode {
  const localization = useLocalization();
  const query = useQuery(previewPayment, values);
  if (query.status === 'error')
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={translateError(localization, query.error)}
      />
    );
  return <Banner message={describePreview(localization, query.data, studentName)} />;
}

/** Says what saving will do, once the form has an amount. */
export function PaymentEffect({
  control,
  studentName,
}: {
  control: Control<PaymentValues>;
  studentName: string;
}): ReactNode {
  const [id, studentId, invoiceId, kind, amount, date] = useWatch({
    control,
    name: ['id', 'studentId', 'invoiceId', 'kind', 'amount', 'date'],
  });
  // `method` is a constant, because it has no effect on any amount.
  return (
    amount > 0 && (
      <PreviewBanner
        studentName={studentName}
        values={{ id, studentId, invoiceId, kind, amount, date, method: 'other' }}
      />
    )
  );
}
