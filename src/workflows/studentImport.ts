import { decodeCsv } from '../core/csv/readCsv';
import { readStudentTable, type StudentTable } from '../core/csv/studentTable';
import { AppError } from '../core/errors';
import type { FileService } from '../device/files';
import { runDeviceOperation, type WorkflowContext } from './context';

export interface StudentFile {
  name: string;
  table: StudentTable;
}

const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

async function readAndDeleteFile(files: FileService, uri: string): Promise<Uint8Array> {
  try {
    const byteCount = files.getSize(uri) ?? 0;
    if (byteCount > MAX_FILE_BYTE_COUNT) throw new AppError('csvFileTooLarge');
    const reader = files.openReader(uri);
    return await reader.readBytes(byteCount).finally(() => reader.close());
  } finally {
    files.deleteFile(uri);
  }
}

/** Resolves null if the user cancels. */
export async function pickStudentFile({ device }: WorkflowContext): Promise<StudentFile | null> {
  const pickedFile = await runDeviceOperation('csvReadFailed', () => device.documentPicker.pickDocument());
  if (pickedFile === null) return null;
  const bytes = await runDeviceOperation('csvReadFailed', () =>
    readAndDeleteFile(device.files, pickedFile.uri),
  );
  return { name: pickedFile.name, table: readStudentTable(decodeCsv(bytes)) };
}
