import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  title: string;
  body: string;
  date: Date;
  data: NotificationData;
}

export interface NotificationService {
  /** Must precede requestPermission and schedule: Android 13 shows no prompt without a channel. */
  configure(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False if Android may deliver reminders late. */
  canScheduleExactly(): Promise<boolean>;
  requestExactScheduling(): Promise<void>;
  /** Returns the notification's id. */
  schedule(notification: LocalNotification): Promise<string>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function toPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  const response = await Notifications.getPermissionsAsync();
  // From API 33, Android reports a permission that was never requested as denied.
  const hasRuntimePrompt = Platform.OS === 'android' && Platform.Version >= 33;
  return hasRuntimePrompt && !response.granted && response.canAskAgain
    ? 'undetermined'
    : toPermission(response);
}

export const notificationService: NotificationService = {
  async configure(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },
  getPermission,
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  canScheduleExactly: async () =>
    Platform.OS !== 'android' || (await Notifications.getExactAlarmPermissionsAsync()).granted,
  async requestExactScheduling() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
  schedule: ({ title, body, date, data }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    }),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
