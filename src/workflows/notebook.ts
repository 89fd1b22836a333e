import { joinUri } from '../core/filePaths';
import type { DatabaseContext } from '../db/context';
import { createDatabase } from '../db/database';
import { prepareDatabase } from '../db/migrate';
import type { DeviceServices } from '../device';

/** One database and the directory of its images. */
export interface Notebook {
  id: string;
  context: DatabaseContext;
  imageDirectory: string;
  close(): void;
}

const INITIAL_NOTEBOOK_ID = 'initial';

async function openNotebook(device: DeviceServices, id: string): Promise<Notebook> {
  const connection = await device.databases.openDatabase(`notebook-${id}.db`);
  try {
    const db = createDatabase(connection);
    prepareDatabase(db);
    const imageDirectory = joinUri(device.files.documentDirectory, `images-${id}`);
    device.files.createDirectory(imageDirectory);
    const context = { db, getCurrentInstant: device.clock.getCurrentInstant, createId: device.ids.createId };
    return { id, context, imageDirectory, close: () => connection.close() };
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function openActiveNotebook(device: DeviceServices): Promise<Notebook> {
  return openNotebook(device, INITIAL_NOTEBOOK_ID);
}
