import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenProtection {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
