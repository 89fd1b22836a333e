import type { ReactNode } from 'react';

import { QrCode } from '../../../components/QrCode';
import { Button, EmptySection, Stack } from '../../../components/ui';
import { useLocalization } from '../../../hooks/useLocalization';
import { useBrandingImage } from '../useBrandingImage';

const PREVIEW_SIZE = 180;

export function UploadedQr({ fileName }: { fileName: string | null }): ReactNode {
  const { t } = useLocalization();
  const { pickImage, removeImage } = useBrandingImage('paymentQr');

  if (fileName === null) {
    return (
      <EmptySection icon="qr-code-outline" hint={t('settings.qr.imageHint')}>
        <Button variant="text" icon="add" label={t('settings.qr.addImage')} onPress={pickImage} />
      </EmptySection>
    );
  }
  return (
    <>
      <QrCode paymentQr={{ source: 'image', image: fileName }} maxSize={PREVIEW_SIZE} />
      <Stack gap="xs">
        <Button icon="image-outline" label={t('settings.qr.changeImage')} onPress={pickImage} />
        <Button variant="text" tone="danger" label={t('settings.qr.removeImage')} onPress={removeImage} />
      </Stack>
    </>
  );
}
