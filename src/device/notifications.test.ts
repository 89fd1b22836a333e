import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { planId: 'a' } } } } }),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('only Android gets a channel', async () => {
  await notificationService.configure('Reminders');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test.each(['granted', 'denied', 'undetermined'])('the permission %s is reported', async (status) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });

  expect(await notificationService.getPermission()).toBe(status);
});

test('only Android can be denied exact alarms', async () => {
  expect(await notificationService.canScheduleExactly()).toBe(Platform.OS === 'ios');
});

test('a reminder has a date trigger on the channel', async () => {
  const date = new Date(2027, 0, 11);

  await notificationService.schedule({ title: 'Maths', body: '', date, data: {} });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date,
    channelId: 'reminders',
  });
});

test('the tap that launched the app is reported', () => {
  const listener = jest.fn();

  notificationService.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ planId: 'a' }]]);
});

test.each([
  [33, true, 'undetermined'],
  [33, false, 'denied'],
  [32, true, 'denied'],
])('on Android API %d, a denial with canAskAgain %s is %s', async (version, canAskAgain, expected) => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });

  const permission = await notificationService.getPermission();
  system.restore();
  versionGetter.mockRestore();

  expect(permission).toBe(expected);
});
