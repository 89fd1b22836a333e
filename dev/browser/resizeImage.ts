import type { ResizeOptions } from '../../src/device/images';

export async function resizeImageBytes(
  bytes: Uint8Array<ArrayBuffer>,
  { maxSize, format }: ResizeOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob({ type: `image/${format}` })).arrayBuffer());
}
