import { friendlyFormatIBAN } from 'ibantools';
import type { ReactNode } from 'react';

import { TextField } from '../../../components/ui';
import { saveSepaAccount, sepaAccountSchema } from '../../../db/profile/branding';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { BankAccountSheet } from './BankAccountSheet';

export function SepaAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const { bankAccountName, iban, bic } = useProfile();

  return (
    <BankAccountSheet
      scheme="sepa"
      schema={sepaAccountSchema}
      defaultValues={{ bankAccountName, iban: friendlyFormatIBAN(iban) ?? '', bic }}
      save={saveSepaAccount}
      renderFields={(control) => (
        <>
          <TextField control={control} name="iban" label={t('settings.account.iban')} keyboard="code" />
          <TextField control={control} name="bic" label={t('settings.account.bic')} keyboard="code" isLast />
        </>
      )}
      onClose={onClose}
    />
  );
}
