import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getSignedAmount } from '../core/allocation';
import type { PaymentListItem } from '../db/payments/listPayments';
import { useLocalization } from '../hooks/useLocalization';
import { joinDetails } from '../i18n/phrases';
import { DateTile, Row, Text } from './ui';

interface PaymentRowProps {
  payment: PaymentListItem;
  isReadOnly?: boolean;
}

/** Opens the payment or refund, unless `isReadOnly`. */
export function PaymentRow({ payment, isReadOnly }: PaymentRowProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const tone = payment.kind === 'refund' ? 'accent' : 'success';
  return (
    <Row
      title={t(`payments.kinds.${payment.kind}`)}
      subtitle={joinDetails(
        payment.invoiceNumber,
        t(`common.paymentMethods.${payment.method}`),
        payment.note,
      )}
      leading={<DateTile date={payment.date} tone={tone} />}
      trailing={
        <Text variant="rowTitle" tone={tone}>
          {formatter.formatAmount(getSignedAmount(payment))}
        </Text>
      }
      onPress={isReadOnly ? undefined : () => navigation.navigate('PaymentEditor', { paymentId: payment.id })}
    />
  );
}
