import type { ReactNode } from 'react';
import type { Control, DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { FormSheet, Text, TextField } from '../../../components/ui';
import type { BankAccount } from '../../../core/paymentQr';
import type { DatabaseContext } from '../../../db/context';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

interface BankAccountSheetProps<Values extends FieldValues> {
  scheme: BankAccount['scheme'];
  schema: z.ZodType<FieldValues, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  save: (context: DatabaseContext, values: NoInfer<Values>) => void;
  /** Returns the fields of the scheme, which follow the account holder. */
  renderFields: (control: Control<Values>) => ReactNode;
  onClose: () => void;
}

export function BankAccountSheet<Values extends { bankAccountName: string }>({
  scheme,
  renderFields,
  onClose,
  ...formOptions
}: BankAccountSheetProps<Values>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const form = useCommandForm<Values, void>({
    ...formOptions,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });

  return (
    <FormSheet title={t('settings.account.title')} form={form} onClose={onClose}>
      <Text tone="textSecondary">{t(`settings.qr.schemeHints.${scheme}`)}</Text>
      <TextField
        control={form.control}
        name={'bankAccountName' as FieldPath<Values>}
        label={t('settings.account.holderName')}
        hint={t('settings.account.holderHint')}
        keyboard="name"
      />
      {renderFields(form.control)}
    </FormSheet>
  );
}
