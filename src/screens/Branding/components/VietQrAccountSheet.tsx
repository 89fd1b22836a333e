import type { ReactNode } from 'react';

import { FormSheet, SelectField, Text, TextField } from '../../../components/ui';
import { VIETQR_BANKS } from '../../../core/paymentQr';
import { saveVietQrAccount, vietQrAccountSchema } from '../../../db/profile/branding';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';

const BANK_OPTIONS = VIETQR_BANKS.map(({ bin, shortName, name }) => ({
  value: bin,
  label: shortName,
  detail: name,
}));

export function VietQrAccountSheet({
  onSaved,
  onClose,
}: {
  onSaved: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { bankBin, bankAccountNumber, bankAccountName } = useProfile();
  const form = useCommandForm({
    schema: vietQrAccountSchema,
    defaultValues: { bankBin, bankAccountNumber, bankAccountName },
    save: saveVietQrAccount,
    onSaved,
  });
  const { control } = form;

  return (
    <FormSheet title={t('settings.account.title')} form={form} onClose={onClose}>
      <Text tone="textSecondary">{t('settings.qr.schemeHints.vietQr')}</Text>
      <SelectField
        control={control}
        name="bankBin"
        label={t('settings.account.bank')}
        options={BANK_OPTIONS}
      />
      <TextField
        control={control}
        name="bankAccountNumber"
        label={t('settings.account.number')}
        keyboard="code"
      />
      <TextField
        control={control}
        name="bankAccountName"
        label={t('settings.account.holderName')}
        hint={t('settings.account.holderHint')}
        keyboard="name"
        isLast
      />
    </FormSheet>
  );
}
