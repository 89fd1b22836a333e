import { joinUri } from '../core/filePaths';
import { getActiveNotebookId } from '../db/catalog/notebooks';
import type { DatabaseContext } from '../db/context';
import { createDatabase } from '../db/database';
import { prepareDatabase } from '../db/migrate';
import type { DeviceServices } from '../device';
import { withCatalog } from './backup/catalog';

/** One database and the directory of its images. */
export interface Notebook {
  id: string;
  context: DatabaseContext;
  imageDirectory: string;
  close(): void;
}

function getDatabaseName(id: string): string {
  return `notebook-${id}.db`;
}

function getImageDirectory({ files }: DeviceServices, id: string): string {
  return joinUri(files.documentDirectory, `images-${id}`);
}

/** Creates the notebook if it does not exist, and migrates it. */
export async function openNotebook(device: DeviceServices, id: string): Promise<Notebook> {
  const connection = await device.databases.openDatabase(getDatabaseName(id));
  try {
    const db = createDatabase(connection);
    prepareDatabase(db);
    const imageDirectory = getImageDirectory(device, id);
    device.files.createDirectory(imageDirectory);
    const context = { db, getCurrentInstant: device.clock.getCurrentInstant, createId: device.ids.createId };
    return { id, context, imageDirectory, close: () => connection.close() };
  } catch (error) {
    connection.close();
    throw error;
  }
}

export async function openActiveNotebook(device: DeviceServices): Promise<Notebook> {
  return openNotebook(device, await withCatalog(device, getActiveNotebookId));
}

/** The notebook must be closed. Its files need not exist. */
export async function deleteNotebookFiles(device: DeviceServices, id: string): Promise<void> {
  device.files.deleteDirectory(getImageDirectory(device, id));
  // Opening creates a missing database, which deleteDatabase would reject.
  (await device.databases.openDatabase(getDatabaseName(id))).close();
  await device.databases.deleteDatabase(getDatabaseName(id));
}
