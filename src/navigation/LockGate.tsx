import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { LockScreen } from '../screens/Lock';

/**
 * Covers `children` while the app is locked. They stay mounted, so that a half-filled form survives,
 * but are first mounted only after the launch lock has been passed.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { device, lockStore } = useRuntime();
  const { colors } = useTheme();
  const isEnabled = useStore(lockStore, (state) => state.isEnabled);
  const isLocked = useStore(lockStore, (state) => state.isLocked);
  // Hidden in the background too, so that no frame shows between returning and locking.
  const isHidden = useStore(
    lockStore,
    (state) => state.isLocked || (state.isEnabled && state.backgroundStart !== null),
  );
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => device.appState.subscribe(lockStore.getState().handleAppStatus), [device, lockStore]);
  useEffect(() => {
    device.screenProtection
      .setEnabled(isEnabled)
      .catch((error: unknown) => console.warn('Setting the screen protection failed', error));
  }, [device, isEnabled]);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    return device.backButton.intercept(() => undefined);
  }, [device, isLocked]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View aria-hidden={isHidden} collapsable={false} style={[styles.fill, isHidden && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
