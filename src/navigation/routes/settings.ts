import { BrandingScreen } from '../../screens/Branding';
import { SettingsScreen } from '../../screens/Settings';
import type { ScreenMap } from '../params';

export type SettingsParamList = {
  Settings: undefined;
  Branding: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsParamList> = {
  Settings: () => SettingsScreen,
  Branding: () => BrandingScreen,
};
