import {
  EPILOGUE,
  formatImageSection,
  formatPrologue,
  formatTableSection,
  MAX_BACKUP_BYTE_COUNT,
  SECTION_SEPARATOR,
} from '../../core/backupFormat';
import { AppError } from '../../core/errors';
import { joinUri } from '../../core/filePaths';
import { BACKUP_TABLES } from '../../db/backups/backupTables';
import { countBackupRows, getChangeCount, readRowBatch } from '../../db/backups/exportRows';
import type { DatabaseContext } from '../../db/context';
import { listReferencedImageNames } from '../../db/images';
import type { FileService } from '../../device/files';
import type { Notebook } from '../notebook';
import type { ProgressReporter } from './progress';

/** For the progress bar: an image takes about as long to write as this many rows. */
const ROWS_PER_IMAGE = 500;

function* readTableSections(context: DatabaseContext): Generator<{ json: string; rowCount: number }> {
  for (const table of BACKUP_TABLES) {
    let batch = readRowBatch(context, table, 0);
    while (batch.rowCount > 0) {
      yield {
        json: formatTableSection(table.name, table.columnNames, batch.rowsJson),
        rowCount: batch.rowCount,
      };
      batch = readRowBatch(context, table, batch.lastRowId);
    }
  }
}

/**
 * Writes the notebook to `uri` section by section. Resolves false, leaving the file unfinished, if the
 * database's change count departs from `changeCount` before the last row is read. Images never change.
 */
export async function writeBackupFile(
  files: FileService,
  { context, imageDirectory }: Pick<Notebook, 'context' | 'imageDirectory'>,
  { uri, createdAt, changeCount }: { uri: string; createdAt: string; changeCount: number },
  reportProgress: ProgressReporter,
): Promise<boolean> {
  // An image whose file is lost must not prevent a backup of everything else.
  const storedNames = new Set(files.listNames(imageDirectory));
  const imageNames = listReferencedImageNames(context).filter((name) => storedNames.has(name));
  const rowCount = countBackupRows(context);
  const totalWeight = rowCount + imageNames.length * ROWS_PER_IMAGE;
  let writtenWeight = 0;

  async function appendSection(json: string, weight: number): Promise<void> {
    await files.write(uri, writtenWeight === 0 ? json : SECTION_SEPARATOR + json, { append: true });
    if ((files.getSize(uri) ?? 0) + EPILOGUE.length > MAX_BACKUP_BYTE_COUNT)
      throw new AppError('backupSizeExceeded');
    writtenWeight += weight;
    await reportProgress(writtenWeight / totalWeight);
  }

  await files.write(uri, formatPrologue({ createdAt, rowCount, imageCount: imageNames.length }));
  for (const section of readTableSections(context)) {
    await appendSection(section.json, section.rowCount);
    if (getChangeCount(context) !== changeCount) return false;
  }
  for (const name of imageNames) {
    const base64 = await files.readBase64(joinUri(imageDirectory, name));
    await appendSection(formatImageSection(name, base64), ROWS_PER_IMAGE);
  }
  await files.write(uri, EPILOGUE, { append: true });
  return true;
}
