import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqlValue } from '../../src/core/sqlConnection';
import type { DatabaseService } from '../../src/device/database';

export function loadSqlite(): Promise<SqlJsStatic> {
  return initSqlJs();
}

/** Closing the connection keeps `database`, as closing a connection keeps its file. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  let isOpen = true;
  return {
    executeStatement(sql, params) {
      if (!isOpen) throw new Error('The database connection is closed');
      const statement = database.prepare(sql, params);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return { columnNames: statement.getColumnNames(), rows };
      } finally {
        statement.free();
      }
    },
    close() {
      isOpen = false;
    },
  };
}

/** Real SQLite, with each database of `databases` in memory. */
export function createMemoryDatabases(
  sqlite: SqlJsStatic,
  databases: Map<string, SqlJsDatabase>,
): DatabaseService {
  return {
    openDatabase: async (name) => {
      const database = databases.get(name) ?? new sqlite.Database();
      databases.set(name, database);
      return createSqlJsConnection(database);
    },
    deleteDatabase: async (name) => {
      if (!databases.delete(name)) throw new Error(`Database ${name} does not exist`);
    },
  };
}
