import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../core/sqlConnection';

export interface DatabaseService {
  /** Creates the database if it does not exist. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** Rejects if the database is open or does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

export const databaseService: DatabaseService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      executeStatement(sql, params) {
        const statement = database.prepareSync(sql);
        try {
          const rows = statement.executeForRawResultSync<Record<string, SqlValue>>(params).getAllSync();
          return { columnNames: statement.getColumnNamesSync(), rows };
        } finally {
          statement.finalizeSync();
        }
      },
      close: () => database.closeSync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
