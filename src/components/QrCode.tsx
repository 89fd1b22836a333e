import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, THEME_COLORS } from '../constants/theme';
import {
  buildPaymentPayload,
  EMPTY_PAYMENT_REQUEST,
  encodeQrPath,
  type PaymentQr,
  type PaymentRequest,
} from '../core/paymentQr';
import { useLocalization } from '../hooks/useLocalization';
import { useWorkflowContext } from '../hooks/useNotebook';
import { getImageUri } from '../workflows/images';

// Dark on white in both themes, because many scanners cannot read an inverted code.
const { surface, text, border } = THEME_COLORS.light;

function GeneratedCode({ payload }: { payload: string }): ReactNode {
  const { path, size } = encodeQrPath(payload);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} fill={text} />
    </Svg>
  );
}

interface QrCodeProps {
  paymentQr: PaymentQr;
  request?: PaymentRequest;
  maxSize: number;
}

/** The uploaded or generated payment QR code, as a square that fills the available width. */
export function QrCode({ paymentQr, request = EMPTY_PAYMENT_REQUEST, maxSize }: QrCodeProps): ReactNode {
  const { t } = useLocalization();
  const context = useWorkflowContext();
  return (
    <View
      accessible
      role="img"
      aria-label={t('documents.payment.qrCode')}
      style={[styles.container, { maxWidth: maxSize }]}
    >
      <View style={styles.frame}>
        {paymentQr.source === 'generated' ? (
          <GeneratedCode payload={buildPaymentPayload(paymentQr.account, request)} />
        ) : (
          <Image
            source={{ uri: getImageUri(context, paymentQr.image) }}
            resizeMode="contain"
            style={styles.image}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: border,
    borderRadius: RADIUS.card,
    backgroundColor: surface,
  },
  image: { flex: 1, margin: '5%' },
});
