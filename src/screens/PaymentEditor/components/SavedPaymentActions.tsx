import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../../components/ui';
import type { PaymentKind } from '../../../core/allocation';
import { deletePayment } from '../../../db/payments/savePayment';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { sharePaymentReceipt } from '../../../workflows/billingDocuments';

interface SavedPaymentActionsProps {
  paymentId: string;
  kind: PaymentKind;
  /** Both actions apply to the saved payment, so they are unavailable while it has unsaved changes. */
  isDirty: boolean;
}

export function SavedPaymentActions({ paymentId, kind, isDirty }: SavedPaymentActionsProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`payments.${kind}.deleteTitle`),
      message: t(`payments.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand((context) => deletePayment(context, paymentId), {
      onSuccess() {
        showToast({ message: t(`payments.${kind}.deleted`) });
        navigation.goBack();
      },
    });
  }

  return (
    <ButtonRow>
      <Button
        icon="receipt-outline"
        label={t('payments.receipt')}
        isDisabled={isDirty}
        onPress={() => runCommand((context) => sharePaymentReceipt(context, paymentId))}
      />
      <Button
        tone="danger"
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={isDirty}
        onPress={confirmDeletion}
      />
    </ButtonRow>
  );
}
