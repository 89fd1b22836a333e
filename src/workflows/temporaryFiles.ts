import { joinUri } from '../core/filePaths';
import type { DeviceServices } from '../device';

function getTemporaryDirectory({ files }: DeviceServices): string {
  return joinUri(files.cacheDirectory, 'outgoing');
}

/** Returns an unused URI that ends in `fileName`. The file stays until the next launch, because other apps read it late. */
export function createTemporaryUri(device: DeviceServices, fileName: string): string {
  const directory = joinUri(getTemporaryDirectory(device), device.ids.createId());
  device.files.createDirectory(directory);
  return joinUri(directory, fileName);
}

export function deleteTemporaryFiles(device: DeviceServices): void {
  device.files.deleteDirectory(getTemporaryDirectory(device));
}
