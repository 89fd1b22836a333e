import { AppError } from '../../core/errors';
import { clearExportedChanges } from '../../db/backups/unexportedChanges';
import { markBackupExported } from '../../db/catalog/backups';
import type { Backup } from '../../db/catalog/schema';
import type { DeviceServices } from '../../device';
import { runDeviceOperation } from '../context';
import type { Notebook } from '../notebook';
import { getBackupUri, withCatalog } from './catalog';

/** The share sheet does not report whether the file was saved; see confirmExport. */
export function shareBackup(device: DeviceServices, backup: Backup): Promise<void> {
  return runDeviceOperation('shareFailed', () => {
    const uri = getBackupUri(device, backup);
    if (device.files.getSize(uri) === null) throw new AppError('backupFileMissing');
    return device.shareSheet.shareFile(uri, 'json');
  });
}

/** Records the user's answer that the shared file is stored outside this phone. */
export async function confirmExport(
  device: DeviceServices,
  notebook: Notebook,
  backup: Backup,
): Promise<void> {
  await withCatalog(device, (catalog) => markBackupExported(catalog, backup.id));
  if (backup.notebookId === notebook.id) clearExportedChanges(notebook.context, backup.sequence);
}
