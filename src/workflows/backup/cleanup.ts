import { deleteBackupEntry, listDeletableBackups, unlistBackup } from '../../db/catalog/backups';
import { deleteNotebookEntry, discardSafetyCopy, listDeletableNotebooks } from '../../db/catalog/notebooks';
import type { DeviceServices } from '../../device';
import { deleteNotebookFiles } from '../notebook';
import { getBackupDirectory, withCatalog } from './catalog';

/**
 * Deletes the backups and notebooks that the catalog no longer needs, including those of an interrupted
 * backup or restore, so it must not start while one runs. It never rejects, and runs again at the next launch.
 */
export async function deleteUnusedFiles(device: DeviceServices): Promise<void> {
  try {
    const { backups, notebooks } = await withCatalog(device, (catalog) => ({
      backups: listDeletableBackups(catalog),
      notebooks: listDeletableNotebooks(catalog),
    }));
    // Files go first: on a full disk the catalog cannot be written until they have.
    for (const backup of backups) device.files.deleteDirectory(getBackupDirectory(device, backup));
    for (const { id } of notebooks) await deleteNotebookFiles(device, id);
    await withCatalog(device, (catalog) => {
      for (const { id } of backups) deleteBackupEntry(catalog, id);
      for (const { id } of notebooks) deleteNotebookEntry(catalog, id);
    });
  } catch (error) {
    console.warn('Deleting unused backups and notebooks failed', error);
  }
}

export async function deleteBackup(device: DeviceServices, backupId: string): Promise<void> {
  await withCatalog(device, (catalog) => unlistBackup(catalog, backupId));
  await deleteUnusedFiles(device);
}

export async function deleteSafetyCopy(device: DeviceServices): Promise<void> {
  await withCatalog(device, discardSafetyCopy);
  await deleteUnusedFiles(device);
}
