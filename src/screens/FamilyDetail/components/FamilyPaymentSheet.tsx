import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PaymentMethodField } from '../../../components/PaymentMethodField';
import { AmountField, ChoiceField, DateField, FormSheet } from '../../../components/ui';
import { splitFamilyPayment } from '../../../core/familyPayment';
import { toMoney } from '../../../core/money';
import type { Family } from '../../../db/families/getFamily';
import { familyPaymentSchema, saveFamilyPayment } from '../../../db/families/saveFamilyPayment';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { PaymentSplit } from './PaymentSplit';

export function FamilyPaymentSheet({ family, onClose }: { family: Family; onClose: () => void }): ReactNode {
  const { t, formatter } = useLocalization();
  const showToast = useToast();
  const today = useToday();
  const { members } = family;
  const form = useCommandForm({
    schema: familyPaymentSchema,
    defaultValues: {
      familyId: family.id,
      amount: family.suggestedPaymentAmount || undefined,
      date: today,
      method: family.lastPaymentMethod,
      creditStudentId: (members.find(({ isArchived }) => !isArchived) ?? members[0])?.id,
    },
    save: saveFamilyPayment,
    onSaved(_paymentIds, { amount }) {
      onClose();
      showToast({
        message: t('families.payment.saved', { amount: formatter.formatShortAmount(toMoney(amount)) }),
      });
    },
  });
  const { control } = form;
  const [amount, creditStudentId] = useWatch({ control, name: ['amount', 'creditStudentId'] });
  const { shares, excessAmount } = splitFamilyPayment(toMoney(amount || 0), family, creditStudentId);

  return (
    <FormSheet form={form} title={t('families.payment.title')} onClose={onClose}>
      <AmountField control={control} name="amount" label={t('common.fields.amount')} />
      <DateField control={control} name="date" label={t('common.fields.date')} />
      <PaymentMethodField control={control} name="method" />
      {excessAmount > 0 && (
        <ChoiceField
          control={control}
          name="creditStudentId"
          label={t('families.payment.creditStudent', { amount: formatter.formatShortAmount(excessAmount) })}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <PaymentSplit family={family} shares={shares} />
    </FormSheet>
  );
}
