import { BackHandler } from 'react-native';

export interface BackButton {
  /** Consumes presses of Android's back button; the latest handler wins. Returns the unsubscribe function. */
  intercept(handler: () => void): () => void;
}

export const backButton: BackButton = {
  intercept(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
