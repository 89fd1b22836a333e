import { joinUri } from '../../core/filePaths';
import { applyMigrations } from '../../db/applyMigrations';
import { listBackups } from '../../db/catalog/backups';
import { CATALOG_MIGRATIONS } from '../../db/catalog/migrations';
import { findSafetyCopy } from '../../db/catalog/notebooks';
import type { Backup, NotebookEntry } from '../../db/catalog/schema';
import { createDatabase, type Database } from '../../db/database';
import type { DeviceServices } from '../../device';
import { runDeviceOperation } from '../context';

export interface CatalogContents {
  backups: Backup[];
  safetyCopy: NotebookEntry | undefined;
}

/** Opens the catalog for the duration of the synchronous `operation`. */
export function withCatalog<Result>(
  device: DeviceServices,
  operation: (catalog: Database) => Result,
): Promise<Result> {
  return runDeviceOperation('storageFailed', async () => {
    const connection = await device.databases.openDatabase('catalog.db');
    try {
      const catalog = createDatabase(connection);
      applyMigrations(catalog, CATALOG_MIGRATIONS);
      return operation(catalog);
    } finally {
      connection.close();
    }
  });
}

export function loadCatalog(device: DeviceServices): Promise<CatalogContents> {
  return withCatalog(device, (catalog) => ({
    backups: listBackups(catalog),
    safetyCopy: findSafetyCopy(catalog),
  }));
}

/** Each backup has a directory of its own, so that its file can be shared under a readable name without a copy. */
export function getBackupDirectory({ files }: DeviceServices, backup: Backup): string {
  return joinUri(files.documentDirectory, 'backups', backup.id);
}

export function getBackupUri(device: DeviceServices, backup: Backup): string {
  return joinUri(getBackupDirectory(device, backup), backup.fileName);
}
