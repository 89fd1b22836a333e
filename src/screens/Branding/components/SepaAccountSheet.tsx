import { friendlyFormatIBAN } from 'ibantools';
import type { ReactNode } from 'react';

import { FormSheet, Text, TextField } from '../../../components/ui';
import { saveSepaAccount, sepaAccountSchema } from '../../../db/profile/branding';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';

export function SepaAccountSheet({
  onSaved,
  onClose,
}: {
  onSaved: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { bankAccountName, iban, bic } = useProfile();
  const form = useCommandForm({
    schema: sepaAccountSchema,
    defaultValues: { bankAccountName, iban: friendlyFormatIBAN(iban) ?? '', bic },
    save: saveSepaAccount,
    onSaved,
  });
  const { control } = form;

  return (
    <FormSheet title={t('settings.account.title')} form={form} onClose={onClose}>
      <Text tone="textSecondary">{t('settings.qr.schemeHints.sepa')}</Text>
      <TextField
        control={control}
        name="bankAccountName"
        label={t('settings.account.holderName')}
        hint={t('settings.account.holderHint')}
        keyboard="name"
      />
      <TextField control={control} name="iban" label={t('settings.account.iban')} keyboard="code" />
      <TextField control={control} name="bic" label={t('settings.account.bic')} keyboard="code" isLast />
    </FormSheet>
  );
}
