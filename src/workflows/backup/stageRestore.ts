import type { BackupHeader } from '../../core/backupFormat';
import { toLocalDate } from '../../core/dates';
import { AppError } from '../../core/errors';
import { joinUri } from '../../core/filePaths';
import { countRecords, type RecordCounts } from '../../db/backups/countRecords';
import { createIndex, importTableSection, prepareImport } from '../../db/backups/importRows';
import { recordUnexportedChange } from '../../db/backups/unexportedChanges';
import { addUnusedNotebook } from '../../db/catalog/notebooks';
import { listReferencedImageNames } from '../../db/images';
import { getProfile } from '../../db/profile/profile';
import type { DeviceServices } from '../../device';
import type { FileService } from '../../device/files';
import { runDeviceOperation } from '../context';
import { type Notebook, openNotebook } from '../notebook';
import { withCatalog } from './catalog';
import { deleteUnusedFiles } from './cleanup';
import {
  createProgressReporter,
  type ProgressOptions,
  type ProgressReporter,
  scaleProgress,
} from './progress';
import { readBackupFile } from './readBackupFile';
import { verifyRecords, verifyReferences } from './verifyRecords';

export interface RestoreSource {
  uri: string;
  /** A copy of the file exists outside this phone. */
  isExported: boolean;
}

/** A verified notebook that is not active yet, and what it holds. */
export interface StagedRestore {
  notebookId: string;
  createdAt: string;
  businessName: string;
  counts: RecordCounts;
}

async function fillNotebook(
  files: FileService,
  { context, imageDirectory }: Notebook,
  uri: string,
  reportProgress: ProgressReporter,
): Promise<BackupHeader> {
  const indexDefinitions = prepareImport(context);
  const header = await readBackupFile(files, uri, scaleProgress(reportProgress, 0, 0.55), (section) =>
    'image' in section
      ? files.write(joinUri(imageDirectory, section.image), section.base64, { encoding: 'base64' })
      : importTableSection(context, section),
  );

  const reportIndexProgress = scaleProgress(reportProgress, 0.55, 0.85);
  for (const [index, definition] of indexDefinitions.entries()) {
    createIndex(context, definition);
    await reportIndexProgress(index / indexDefinitions.length);
  }

  await verifyReferences(context, scaleProgress(reportProgress, 0.85, 0.93));
  await verifyRecords(context, scaleProgress(reportProgress, 0.93, 1));
  const referencedNames = new Set(listReferencedImageNames(context));
  if (files.listNames(imageDirectory).some((name) => !referencedNames.has(name)))
    throw new AppError('backupInvalidImage');
  return header;
}

async function createStagedNotebook(
  device: DeviceServices,
  source: RestoreSource,
  reportProgress: ProgressReporter,
): Promise<StagedRestore> {
  const notebookId = device.ids.createId();
  await withCatalog(device, (catalog) => addUnusedNotebook(catalog, notebookId));
  const notebook = await openNotebook(device, notebookId);
  try {
    const { context } = notebook;
    const { createdAt } = await fillNotebook(device.files, notebook, source.uri, reportProgress);
    if (!source.isExported) recordUnexportedChange(context, toLocalDate(new Date(createdAt)));
    return {
      notebookId,
      createdAt,
      businessName: getProfile(context).businessName,
      counts: countRecords(context),
    };
  } finally {
    notebook.close();
  }
}

/**
 * Fills and verifies a new notebook from a backup file, without touching the active one. Follow it with
 * commitRestore, or with deleteUnusedFiles if the user declines.
 */
export async function stageRestore(
  device: DeviceServices,
  source: RestoreSource,
  options: ProgressOptions = {},
): Promise<StagedRestore> {
  try {
    return await runDeviceOperation('storageFailed', () =>
      createStagedNotebook(device, source, createProgressReporter(device.clock, options)),
    );
  } catch (error) {
    await deleteUnusedFiles(device);
    throw error;
  }
}
