// The services that only forward to one platform call.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { setItemAsync } from 'expo-secure-store';
import { hide } from 'expo-splash-screen';
import { AppState, BackHandler, Linking } from 'react-native';

import { appStateService } from './appState';
import { backButton } from './backButton';
import { clock } from './clock';
import { haptics } from './haptics';
import { idService } from './ids';
import { linkService } from './links';
import { secureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';
import { systemUi } from './systemUi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, selectionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6, setItemAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({}));

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['extension', 'inactive'],
])('the app state %s is reported as %s', (state, expected) => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, handler) => handler(state));
  const listener = jest.fn();

  appStateService.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('an intercepted back press is consumed', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  backButton.intercept(() => undefined);

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});

test('the monotonic clock does not read the wall clock', () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(42);

  expect(clock.getMonotonicMs()).toBe(42);
});

test('a haptics failure is logged, not thrown', async () => {
  selectionAsync.mockRejectedValue(new Error('Unavailable'));
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementationOnce(resolve));

  haptics.play('selection');

  expect(await warning).toBe('Haptic feedback "selection" failed');
});

test('ids come from the native generator', () => {
  expect(idService.createId()).toBe('native-uuid');
});

test('a URL without a handler rejects', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  await expect(linkService.openUrl('tel:600000000')).rejects.toThrow('No activity found');
});

test('a secret never leaves this device', async () => {
  await secureStorage.setItem('passcode', 'hash');

  expect(setItemAsync).toHaveBeenCalledWith('passcode', 'hash', { keychainAccessible: 6 });
});

test('a setting is kept in async storage', async () => {
  await settingsStorage.setItem('language', 'vi');

  expect(await AsyncStorage.getItem('language')).toBe('vi');
});

test('the splash screen can be hidden', () => {
  systemUi.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});
