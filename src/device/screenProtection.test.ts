import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenProtection } from './screenProtection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

test.each([
  [
    true,
    { ios: ScreenCapture.enableAppSwitcherProtectionAsync, android: ScreenCapture.preventScreenCaptureAsync },
  ],
  [
    false,
    { ios: ScreenCapture.disableAppSwitcherProtectionAsync, android: ScreenCapture.allowScreenCaptureAsync },
  ],
])("setEnabled(%s) uses the platform's mechanism", async (isEnabled, functions) => {
  await screenProtection.setEnabled(isEnabled);

  expect(Platform.select(functions)).toHaveBeenCalledTimes(1);
});
