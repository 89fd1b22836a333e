import { createStore, type StoreApi } from 'zustand';

import { THEME_PREFERENCES, type ThemePreference } from '../constants/theme';
import { type DeviceLocale, getDefaultLanguage, isLanguage, type Language } from '../core/locale';
import type { DeviceServices } from '../device';

export const SETTINGS_KEYS = { language: 'language', theme: 'theme' };

/** Preferences of this phone. They apply before the notebook is open and are not backed up. */
export interface SettingsState {
  isLoaded: boolean;
  language: Language;
  themePreference: ThemePreference;
  deviceLocale: DeviceLocale;
  load: () => Promise<void>;
  refreshDeviceLocale: () => void;
  setLanguage: (language: Language) => Promise<void>;
  setThemePreference: (themePreference: ThemePreference) => Promise<void>;
}

export function createSettingsStore({ settingsStorage, locale }: DeviceServices): StoreApi<SettingsState> {
  const initialLocale = locale.getLocale();
  return createStore<SettingsState>((set, get) => ({
    isLoaded: false,
    language: getDefaultLanguage(initialLocale),
    themePreference: 'system',
    deviceLocale: initialLocale,
    async load() {
      try {
        const [language, theme] = await Promise.all([
          settingsStorage.getItem(SETTINGS_KEYS.language),
          settingsStorage.getItem(SETTINGS_KEYS.theme),
        ]);
        if (isLanguage(language)) set({ language });
        set({ themePreference: THEME_PREFERENCES.find((preference) => preference === theme) ?? 'system' });
      } catch (error) {
        console.warn('Reading the language and theme failed; using the device defaults', error);
      }
      set({ isLoaded: true });
    },
    refreshDeviceLocale() {
      const deviceLocale = locale.getLocale();
      if (JSON.stringify(deviceLocale) !== JSON.stringify(get().deviceLocale)) set({ deviceLocale });
    },
    async setLanguage(language) {
      await settingsStorage.setItem(SETTINGS_KEYS.language, language);
      set({ language });
    },
    async setThemePreference(themePreference) {
      await settingsStorage.setItem(SETTINGS_KEYS.theme, themePreference);
      set({ themePreference });
    },
  }));
}
