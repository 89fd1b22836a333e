import { type ReactNode, useState } from 'react';

import { Card, PillGroup, Text } from '../../../components/ui';
import {
  getBankAccount,
  getPaymentQr,
  getQrScheme,
  PAYMENT_QR_SOURCES,
  type PaymentQrSource,
} from '../../../core/paymentQr';
import { selectPaymentQrSource } from '../../../db/profile/branding';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { GeneratedQr } from './GeneratedQr';
import { SepaAccountSheet } from './SepaAccountSheet';
import { UploadedQr } from './UploadedQr';
import { VietQrAccountSheet } from './VietQrAccountSheet';

export function PaymentQrCard(): ReactNode {
  const { t } = useLocalization();
  const profile = useProfile();
  const runCommand = useCommand();
  const [isEditingAccount, setIsEditingAccount] = useState(false);
  const scheme = getQrScheme(profile.currency);
  const paymentQr = getPaymentQr(profile);
  const title = t('documents.payment.qrCode');

  function selectSource(source: PaymentQrSource): void {
    if (source === 'generated' && getBankAccount(profile) === null) setIsEditingAccount(true);
    else void runCommand((context) => selectPaymentQrSource(context, source));
  }

  const closeSheet = (): void => setIsEditingAccount(false);
  return (
    <Card>
      <Text variant="rowTitle">{title}</Text>
      {scheme && (
        <PillGroup
          label={title}
          options={PAYMENT_QR_SOURCES.map((value) => ({ value, label: t(`settings.qr.sources.${value}`) }))}
          value={paymentQr?.source ?? 'image'}
          onChange={selectSource}
        />
      )}
      {paymentQr?.source === 'generated' ? (
        <GeneratedQr account={paymentQr.account} onEdit={() => setIsEditingAccount(true)} />
      ) : (
        <UploadedQr fileName={profile.paymentQrFileName} />
      )}
      {isEditingAccount && scheme === 'sepa' && <SepaAccountSheet onClose={closeSheet} />}
      {isEditingAccount && scheme === 'vietQr' && <VietQrAccountSheet onClose={closeSheet} />}
    </Card>
  );
}
