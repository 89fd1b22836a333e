import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { toMoney } from '../../core/money';
import { getPaymentForm } from '../../db/payments/paymentForm';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { sharePaymentReceipt } from '../../workflows/billingDocuments';
import { PaymentForm } from './components/PaymentForm';
import type { PaymentValues } from './paymentValues';

export function PaymentEditorScreen({ navigation, route }: RouteProps<'PaymentEditor'>): ReactNode {
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const query = useQuery(getPaymentForm, route.params);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const { student, values } = query.data;

  function handleSaved(paymentId: string, { amount }: PaymentValues): void {
    showToast({
      message: t(`payments.${values.kind}.saved`, { amount: formatter.formatShortAmount(toMoney(amount)) }),
      action: {
        label: t('payments.receipt'),
        onPress: () => void runCommand((context) => sharePaymentReceipt(context, paymentId)),
      },
    });
    navigation.goBack();
  }

  // The key restarts the form with the defaults of a newly chosen student.
  return (
    <PaymentForm
      key={student?.id}
      data={query.data}
      onSelectStudent={(studentId) => navigation.setParams({ studentId })}
      onSaved={handleSaved}
    />
  );
}
