import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export interface ResizeOptions {
  /** Limit of both width and height, in pixels. */
  maxSize: number;
  format: 'png' | 'jpeg';
}

export interface ImageService {
  /** Resolves true if access to the photo library is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves the URI of a temporary copy, or null if cancelled. */
  pickImage(): Promise<string | null>;
  /** Resolves the image that was being picked when Android destroyed the activity, if any. */
  getPendingImage(): Promise<string | null>;
  /** Re-encodes the image, which also drops its EXIF data. Resolves the URI of a temporary file. */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
}

const JPEG_QUALITY = 0.7;

export const imageService: ImageService = {
  requestPermission: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
  pickImage: async () =>
    (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null,
  async getPendingImage() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
  async resizeImage(uri, { maxSize, format }) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSize, maxHeight: maxSize });
    try {
      const image = await context.renderAsync();
      const saveOptions =
        format === 'png' ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
      return (await image.saveAsync(saveOptions).finally(() => image.release())).uri;
    } finally {
      context.release();
    }
  },
};
