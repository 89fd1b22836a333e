import { Linking } from 'react-native';

export interface LinkService {
  /** Rejects if no app handles the URL's scheme. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export const linkService: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
