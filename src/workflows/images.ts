import { z } from 'zod';

import { AppError } from '../core/errors';
import { joinUri } from '../core/filePaths';
import { listReferencedImageNames } from '../db/images';
import type { ResizeOptions } from '../device/images';
import { runDeviceOperation, type WorkflowContext } from './context';

const imageTargetSchema = z.object({
  kind: z.enum(['logo', 'paymentQr', 'receipt']),
  /** The saved expense that a receipt is picked for. */
  expenseId: z.string().nullable(),
});

type ImageTarget = z.output<typeof imageTargetSchema>;
type ImageKind = ImageTarget['kind'];

export interface PendingImage extends ImageTarget {
  /** The picker's temporary copy. */
  uri: string;
}

const IMAGE_TARGET_KEY = 'imagePickerTarget';

const RESIZE_OPTIONS: Record<ImageKind, ResizeOptions> = {
  logo: { maxSize: 512, format: 'png' },
  // A payment QR image is often a bank app's screenshot, of which the code itself is only a small part.
  paymentQr: { maxSize: 1600, format: 'png' },
  receipt: { maxSize: 1600, format: 'jpeg' },
};

const FILE_EXTENSIONS = { png: 'png', jpeg: 'jpg' };

/** Re-encodes the temporary file at `uri` into the image directory and deletes it. Returns the new file name. */
export function storeImage(context: WorkflowContext, kind: ImageKind, uri: string): Promise<string> {
  const { files, images } = context.device;
  const options = RESIZE_OPTIONS[kind];
  const fileName = `${context.createId()}.${FILE_EXTENSIONS[options.format]}`;
  return runDeviceOperation('imagePickFailed', async () => {
    const resizedUri = await images.resizeImage(uri, options).finally(() => files.deleteFile(uri));
    await files
      .move(resizedUri, joinUri(context.imageDirectory, fileName))
      .finally(() => files.deleteFile(resizedUri));
    return fileName;
  });
}

/**
 * Resolves the name of a new file in the image directory, or null if the user cancels. Until a record
 * refers to that file, deleteUnreferencedImages deletes it.
 */
export function pickAndStoreImage(
  context: WorkflowContext,
  kind: ImageKind,
  expenseId: string | null = null,
): Promise<string | null> {
  const { images, settingsStorage } = context.device;
  return runDeviceOperation('imagePickFailed', async () => {
    if (!(await images.requestPermission())) throw new AppError('photoAccessDenied');
    // Android may destroy the activity while the picker is open; see takePendingImage.
    await settingsStorage.setItem(
      IMAGE_TARGET_KEY,
      JSON.stringify({ kind, expenseId } satisfies ImageTarget),
    );
    const uri = await images.pickImage().finally(() => settingsStorage.removeItem(IMAGE_TARGET_KEY));
    return uri === null ? null : storeImage(context, kind, uri);
  });
}

/** Resolves, once, the image that was picked after Android destroyed the activity. */
export async function takePendingImage({ device }: WorkflowContext): Promise<PendingImage | null> {
  const targetJson = await device.settingsStorage.getItem(IMAGE_TARGET_KEY);
  if (targetJson === null) return null;
  await device.settingsStorage.removeItem(IMAGE_TARGET_KEY);
  const uri = await device.images.getPendingImage();
  return uri === null ? null : { ...imageTargetSchema.parse(JSON.parse(targetJson)), uri };
}

/** Returns a URI that an Image component can load. */
export function getImageUri({ device, imageDirectory }: WorkflowContext, fileName: string): string {
  return device.files.getImageUri(joinUri(imageDirectory, fileName));
}

/** Never throws, because the save that precedes it has succeeded. It runs again at the next launch. */
export function deleteUnreferencedImages(context: WorkflowContext): void {
  const { device, imageDirectory } = context;
  try {
    const referencedNames = new Set(listReferencedImageNames(context));
    for (const fileName of device.files.listNames(imageDirectory)) {
      if (!referencedNames.has(fileName)) device.files.deleteFile(joinUri(imageDirectory, fileName));
    }
  } catch (error) {
    console.warn(`Deleting unreferenced images in ${imageDirectory} failed`, error);
  }
}
