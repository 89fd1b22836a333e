import { type ReactNode, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenFrame } from '../../components/ui';
import { useWorkflowContext } from '../../hooks/useNotebook';
import type { RouteProps } from '../../navigation/params';
import { getImageUri } from '../../workflows/images';

const ZOOM_SCALE = 2.5;

export function ReceiptViewerScreen({ route }: RouteProps<'ReceiptViewer'>): ReactNode {
  const context = useWorkflowContext();
  const { t } = context;
  const { bottom } = useSafeAreaInsets();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;
  const centerOffset = { x: (viewport.width * (scale - 1)) / 2, y: (viewport.height * (scale - 1)) / 2 };

  return (
    <ScreenFrame
      title={t('expenses.receipt.title')}
      actions={
        <IconButton
          icon={isZoomed ? 'remove-circle-outline' : 'add-circle-outline'}
          label={isZoomed ? t('expenses.receipt.zoomOut') : t('expenses.receipt.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <View
        style={{ flex: 1, marginBottom: bottom }}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        {/* Android scrolls a ScrollView along one axis only. */}
        <ScrollView key={scale} contentOffset={{ x: 0, y: centerOffset.y }}>
          <ScrollView horizontal contentOffset={{ x: centerOffset.x, y: 0 }}>
            <Image
              alt={t('expenses.receipt.title')}
              aria-label={t('expenses.receipt.title')}
              source={{ uri: getImageUri(context, route.params.fileName) }}
              resizeMode="contain"
              style={{ width: viewport.width * scale, height: viewport.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}
