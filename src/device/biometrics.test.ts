import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { biometricService } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel', allowsDeviceCredential: false };

test.each([
  [0, 'none'],
  [1, 'deviceCredential'],
  [2, 'biometric'],
  [3, 'biometric'],
])('security level %d is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await biometricService.getEnrolledCredential()).toBe(expected);
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])('%s does not authenticate', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometricService.authenticate(PROMPT)).toBe(false);
});

test("a biometric prompt does not accept the phone's passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometricService.authenticate(PROMPT);

  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
});
