import { joinUri } from '../src/core/filePaths';
import type { KeyValueStorage } from '../src/core/keyValueStorage';
import { createDeviceServices, type DeviceServices } from '../src/device';
import { seedIfEmpty } from './demo';

const PREFIX = 'demo-';

function prefixKeys(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(PREFIX + key),
    setItem: (key, value) => storage.setItem(PREFIX + key, value),
    removeItem: (key) => storage.removeItem(PREFIX + key),
  };
}

/** The real services, with databases, files and settings kept apart from the production entry's. */
export async function createDemoPhoneDevice(): Promise<DeviceServices> {
  const real = createDeviceServices();
  const documentDirectory = joinUri(real.files.documentDirectory, `${PREFIX}documents`);
  real.files.createDirectory(documentDirectory);
  const device: DeviceServices = {
    ...real,
    files: { ...real.files, documentDirectory },
    databases: {
      openDatabase: (name) => real.databases.openDatabase(PREFIX + name),
      deleteDatabase: (name) => real.databases.deleteDatabase(PREFIX + name),
    },
    settingsStorage: prefixKeys(real.settingsStorage),
    secureStorage: prefixKeys(real.secureStorage),
  };
  await seedIfEmpty(device, 'demo');
  return device;
}
