import { PortalProvider } from '@gorhom/portal';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { ToastHost } from './ToastHost';

/** Draws sheets and the toast above `children`, which screen readers skip while a sheet is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { overlayStore } = useRuntime();
  const isCovered = useStore(overlayStore, ({ sheetIds }) => sheetIds.length > 0);
  const dialogs = useStore(overlayStore, (state) => state.dialogs);
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {dialogs.map(({ id, element }) => (
          <Fragment key={id}>{element}</Fragment>
        ))}
      </PortalProvider>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
