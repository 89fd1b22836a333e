import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PAYMENT_METHODS } from '../core/allocation';
import { useLocalization } from '../hooks/useLocalization';
import { ChoiceField, type FieldProps } from './ui';

export function PaymentMethodField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useLocalization();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`common.paymentMethods.${value}`) }));
  return <ChoiceField {...props} label={t('payments.method')} options={options} />;
}
