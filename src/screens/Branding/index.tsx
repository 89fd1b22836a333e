import { type ReactNode, useState } from 'react';

import { TextSettingRow } from '../../components/TextSettingRow';
import { Button, RowGroup, Screen, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { previewSampleInvoice } from '../../workflows/branding';
import { LogoRow } from './components/LogoRow';
import { PaymentQrCard } from './components/PaymentQrCard';

export function BrandingScreen(): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const [isRendering, setIsRendering] = useState(false);

  async function openPreview(): Promise<void> {
    setIsRendering(true);
    await runCommand(previewSampleInvoice);
    setIsRendering(false);
  }

  const footer = (
    <Button
      variant="filled"
      icon="eye-outline"
      label={t('settings.branding.preview')}
      isBusy={isRendering}
      onPress={openPreview}
    />
  );
  return (
    <Screen title={t('settings.branding.title')} footer={footer}>
      <Section title={t('settings.branding.letterhead')}>
        <RowGroup>
          <LogoRow />
          <TextSettingRow name="displayName" icon="person-outline" />
          <TextSettingRow name="contactDetails" icon="call-outline" />
        </RowGroup>
      </Section>
      <Section title={t('settings.branding.payment')}>
        <PaymentQrCard />
        <RowGroup>
          <TextSettingRow name="paymentDetails" icon="card-outline" tone="success" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
