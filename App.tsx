import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { LocalizationProvider } from './src/components/LocalizationProvider';
import { ThemeProvider } from './src/components/ThemeProvider';
import { FONT_ASSETS } from './src/components/ui/fonts';
import { OverlayHost } from './src/components/ui/OverlayHost';
import type { DeviceServices } from './src/device';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useRuntime } from './src/hooks/useRuntime';
import { LockGate } from './src/navigation/LockGate';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createRuntime, RuntimeContext } from './src/state/runtime';

/** Renders nothing, under the splash screen, until fonts, settings, the lock and the notebook have loaded. */
function AppContent(): ReactNode {
  const { device, lockStore, settingsStore, notebookStore } = useRuntime();
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useStore(settingsStore, (state) => state.isLoaded);
  const isNotebookSettled = useStore(
    notebookStore,
    ({ notebook, openError }) => notebook !== null || openError !== null,
  );
  const isLockLoaded = useStore(lockStore, (state) => state.isLoaded);
  const isReady =
    (areFontsLoaded || fontError !== null) && areSettingsLoaded && isLockLoaded && isNotebookSettled;

  useEffect(() => {
    if (isReady) device.systemUi.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <LocalizationProvider>
      <ThemeProvider>
        <ErrorBoundary>
          <LockGate>
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </LockGate>
        </ErrorBoundary>
      </ThemeProvider>
    </LocalizationProvider>
  );
}

export function App({ device }: { device: DeviceServices }): ReactNode {
  const [runtime] = useState(() => createRuntime(device));
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
