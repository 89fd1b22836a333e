import {
  type BackupHeader,
  type BackupSection,
  checkSignature,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_DEPTH,
  MAX_SECTION_LENGTH,
  parseEnvelope,
  parseSection,
  SIGNATURE_BYTE_COUNT,
} from '../../core/backupFormat';
import { AppError } from '../../core/errors';
import { createJsonSplitter } from '../../core/jsonSplitter';
import { checkTableSection } from '../../db/backups/checkTableSection';
import type { FileService } from '../../device/files';
import type { ProgressReporter } from './progress';

interface BackupParser {
  /** Returns the sections that `bytes` completes. */
  write(bytes: Uint8Array): BackupSection[];
  end(): BackupHeader;
}

const READ_BYTE_COUNT = 256 * 1024;

function createBackupParser(): BackupParser {
  // Also removes a byte order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createJsonSplitter({ maxDepth: MAX_BACKUP_DEPTH, maxLength: MAX_SECTION_LENGTH });
  const imageNames = new Set<string>();
  let rowCount = 0;

  function readSection(json: string): BackupSection {
    const section = parseSection(json);
    if ('image' in section) {
      if (imageNames.has(section.image)) throw new AppError('backupDuplicateRecord');
      imageNames.add(section.image);
    } else {
      checkTableSection(section);
      rowCount += section.rows.length;
    }
    return section;
  }

  return {
    write: (bytes) => splitter.write(decoder.decode(bytes, { stream: true })).map(readSection),
    end() {
      const envelope = splitter.end();
      if (envelope === null) throw new AppError('backupIncomplete');
      const header = parseEnvelope(envelope);
      if (rowCount < header.rowCount || imageNames.size < header.imageCount)
        throw new AppError('backupIncomplete');
      if (rowCount > header.rowCount || imageNames.size > header.imageCount)
        throw new Error(`Read ${rowCount} rows and ${imageNames.size} images, more than the header declares`);
      return header;
    },
  };
}

/** Runs a step of the parser. It does no I/O, so any failure is a fault of the file. */
function runParserStep<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('backupCorrupt', { cause });
  }
}

/**
 * Streams the file at `uri`, and passes each section to `onSection` once its values are checked. Memory
 * use is bounded by one section. Rejects with the AppError that names the file's fault.
 */
export async function readBackupFile(
  files: FileService,
  uri: string,
  reportProgress: ProgressReporter,
  onSection?: (section: BackupSection) => Promise<void> | void,
): Promise<BackupHeader> {
  const byteCount = files.getSize(uri);
  if (byteCount === null) throw new AppError('backupFileMissing');
  if (byteCount > MAX_BACKUP_BYTE_COUNT) throw new AppError('backupTooLarge');

  const parser = createBackupParser();
  const reader = files.openReader(uri);
  try {
    let bytes = await reader.readBytes(SIGNATURE_BYTE_COUNT);
    checkSignature(new TextDecoder().decode(bytes));
    let readByteCount = 0;
    while (bytes.length > 0) {
      for (const section of runParserStep(() => parser.write(bytes))) await onSection?.(section);
      readByteCount += bytes.length;
      await reportProgress(readByteCount / byteCount);
      bytes = await reader.readBytes(READ_BYTE_COUNT);
    }
    return runParserStep(() => parser.end());
  } finally {
    reader.close();
  }
}
