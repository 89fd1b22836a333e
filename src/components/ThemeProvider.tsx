import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEME_COLORS } from '../constants/theme';
import { useRuntime } from '../hooks/useRuntime';
import { ColorSchemeContext } from '../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { settingsStore, device } = useRuntime();
  const themePreference = useStore(settingsStore, (state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  useEffect(
    () => void device.systemUi.setBackgroundColor(THEME_COLORS[colorScheme].background),
    [device, colorScheme],
  );
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
