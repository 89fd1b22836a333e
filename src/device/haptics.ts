import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  play(feedback) {
    const playback =
      feedback === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
    playback.catch((error: unknown) => console.warn(`Haptic feedback "${feedback}" failed`, error));
  },
};
