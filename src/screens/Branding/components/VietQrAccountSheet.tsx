import type { ReactNode } from 'react';

import { SelectField, TextField } from '../../../components/ui';
import { VIETQR_BANKS } from '../../../core/paymentQr';
import { saveVietQrAccount, vietQrAccountSchema } from '../../../db/profile/branding';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { BankAccountSheet } from './BankAccountSheet';

const BANK_OPTIONS = VIETQR_BANKS.map(({ bin, shortName, name }) => ({
  value: bin,
  label: shortName,
  detail: name,
}));

export function VietQrAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const { bankAccountName, bankBin, bankAccountNumber } = useProfile();

  return (
    <BankAccountSheet
      scheme="vietQr"
      schema={vietQrAccountSchema}
      defaultValues={{ bankAccountName, bankBin, bankAccountNumber }}
      save={saveVietQrAccount}
      renderFields={(control) => (
        <>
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
            isLast
          />
        </>
      )}
      onClose={onClose}
    />
  );
}
