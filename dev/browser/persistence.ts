import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import type { SqlConnection } from '../../src/core/sqlConnection';
import type { DeviceServices } from '../../src/device';
import type { PhoneState } from '../standIns/phoneState';

type StoredState = Pick<PhoneState, 'files' | 'settings' | 'secrets'>;
type Snapshot = StoredState & { databases: [string, Uint8Array][] };

const SAVE_DELAY_MS = 50;

export async function loadSnapshot(
  sqlitePromise: Promise<SqlJsStatic>,
  key: string,
): Promise<Partial<PhoneState>> {
  const [sqlite, snapshot] = await Promise.all([sqlitePromise, get<Snapshot>(key)]);
  if (!snapshot) return {};
  return {
    ...snapshot,
    databases: new Map(snapshot.databases.map(([name, bytes]) => [name, new sqlite.Database(bytes)])),
  };
}

function saveSnapshot({ databases, files, settings, secrets }: PhoneState, key: string): Promise<void> {
  const exportedDatabases = [...databases].map(([name, database]): [string, Uint8Array] => {
    const bytes = database.export();
    // export() reopens the database, which resets its pragmas.
    database.run('pragma foreign_keys = on');
    return [name, bytes];
  });
  return set(key, { databases: exportedDatabases, files, settings, secrets } satisfies Snapshot);
}

/** Returns `device` with every change also saving `phone` to IndexedDB under `key`. */
export function withPersistence(device: DeviceServices, phone: PhoneState, key: string): DeviceServices {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function scheduleSave(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => void saveSnapshot(phone, key), SAVE_DELAY_MS);
  }

  function observeMap<Value>(map: Map<string, Value>): void {
    const [setEntry, deleteEntry] = [map.set.bind(map), map.delete.bind(map)];
    map.set = (entryKey, value) => {
      if (map.get(entryKey) !== value) scheduleSave();
      return setEntry(entryKey, value);
    };
    map.delete = (entryKey) => {
      if (map.has(entryKey)) scheduleSave();
      return deleteEntry(entryKey);
    };
  }
  observeMap(phone.files);
  observeMap(phone.settings);
  observeMap(phone.secrets);

  async function openDatabase(name: string): Promise<SqlConnection> {
    const connection = await device.databases.openDatabase(name);
    return {
      ...connection,
      executeStatement(sql, params) {
        const result = connection.executeStatement(sql, params);
        const isWrite = /^\s*(insert|update|delete)/i.test(sql);
        if (isWrite && connection.executeStatement('select changes()', []).rows[0]?.[0] !== 0) scheduleSave();
        return result;
      },
    };
  }
  return { ...device, databases: { ...device.databases, openDatabase } };
}
