import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves null if cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers report inconsistent MIME types, so callers validate the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
