import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export type SharedFileType = keyof typeof FILE_TYPES;

/** Neither platform reports whether the user completed a share. */
export interface ShareSheet {
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** May never settle on iOS, if the user cancels inside the chosen app. */
  shareText(message: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  shareFile: (uri, type) => shareAsync(uri, FILE_TYPES[type]),
  async shareText(message) {
    await Share.share({ message });
  },
};
