import { BACKUP_SCHEMA_VERSION } from '../../core/backupFormat';
import { AppError } from '../../core/errors';
import { createFileName } from '../../core/filePaths';
import { countRecords } from '../../db/backups/countRecords';
import { getChangeCount } from '../../db/backups/exportRows';
import { assignChangesToBackup } from '../../db/backups/unexportedChanges';
import { addUnlistedBackup, type BackupSummary, publishBackup } from '../../db/catalog/backups';
import type { Backup } from '../../db/catalog/schema';
import { getNow, getTimestamp } from '../../db/context';
import type { DeviceServices } from '../../device';
import { runDeviceOperation } from '../context';
import type { Notebook } from '../notebook';
import { getBackupDirectory, getBackupUri, withCatalog } from './catalog';
import { deleteUnusedFiles } from './cleanup';
import {
  createProgressReporter,
  type ProgressOptions,
  type ProgressReporter,
  scaleProgress,
} from './progress';
import { readBackupFile } from './readBackupFile';
import { verifyRecords } from './verifyRecords';
import { writeBackupFile } from './writeBackupFile';

const MAX_ATTEMPT_COUNT = 3;

/** Reports a failed check as such, and not as a fault of a file that the user chose. */
function rejectUnverified(cause: unknown): never {
  const isFailedCheck = cause instanceof AppError && cause.code !== 'storageFailed';
  throw isFailedCheck ? new AppError('backupNotVerified', { cause }) : cause;
}

/**
 * Writing yields to the UI, so background work such as session generation can commit in between, on the
 * same connection. An attempt that overlaps a write is repeated instead of blocking that work.
 */
async function writeSnapshot(
  device: DeviceServices,
  notebook: Notebook,
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { context } = notebook;
  const target = { uri: getBackupUri(device, backup), createdAt: backup.createdAt };
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const changeCount = getChangeCount(context);
    await verifyRecords(context, scaleProgress(reportProgress, 0, 0.25)).catch(rejectUnverified);
    const isComplete = await writeBackupFile(
      device.files,
      notebook,
      { ...target, changeCount },
      scaleProgress(reportProgress, 0.25, 1),
    );
    if (isComplete) return;
  }
  throw new AppError('backupInterrupted');
}

/** The records and the file pass the same checks as in a restore. */
async function writeVerifiedFile(
  device: DeviceServices,
  notebook: Notebook,
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<BackupSummary> {
  const uri = getBackupUri(device, backup);
  device.files.createDirectory(getBackupDirectory(device, backup));
  await writeSnapshot(device, notebook, backup, scaleProgress(reportProgress, 0, 0.7));
  const { studentCount, invoiceCount } = countRecords(notebook.context);
  await readBackupFile(device.files, uri, scaleProgress(reportProgress, 0.7, 1)).catch(rejectUnverified);
  return { studentCount, invoiceCount, byteCount: device.files.getSize(uri) ?? 0 };
}

/** Writes and verifies a backup, and only then deletes those beyond the newest five. */
export function createBackup(
  device: DeviceServices,
  notebook: Notebook,
  options: ProgressOptions = {},
): Promise<Backup> {
  const { context } = notebook;
  return runDeviceOperation('storageFailed', async () => {
    const backup = await withCatalog(device, (catalog) =>
      addUnlistedBackup(catalog, {
        id: context.createId(),
        notebookId: notebook.id,
        fileName: createFileName(`Chalkbook ${getNow(context).replace('T', ' ').replace(':', '')}`, 'json'),
        createdAt: getTimestamp(context),
        schemaVersion: BACKUP_SCHEMA_VERSION,
      }),
    );
    try {
      assignChangesToBackup(context, backup.sequence);
      const summary = await writeVerifiedFile(
        device,
        notebook,
        backup,
        createProgressReporter(device.clock, options),
      );
      return await withCatalog(device, (catalog) => publishBackup(catalog, backup.id, summary));
    } finally {
      await deleteUnusedFiles(device);
    }
  });
}
