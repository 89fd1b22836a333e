import { DrizzleError } from 'drizzle-orm';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import { AppError } from '../core/errors';
import type { SqlConnection, SqlParameter, SqlResult, SqlValue } from '../core/sqlConnection';

export type Database = ExpoSQLiteDatabase;

function toRowObjects({ columnNames, rows }: SqlResult): Record<string, SqlValue | undefined>[] {
  return rows.map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])));
}

/** Drizzle wraps the failure of a raw statement, such as a commit on a full disk. This rethrows the AppError inside. */
export function withStorageErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw error instanceof DrizzleError && error.cause instanceof AppError ? error.cause : error;
  }
}

/**
 * Runs Drizzle's Expo driver on `connection`. The driver never finalizes the statements that it
 * prepares, so preparation is deferred to `executeStatement`, which does. `run()` reports no
 * change count; use `returning()` to learn which rows a statement changed.
 */
export function createDatabase(connection: SqlConnection): Database {
  function executeStatement(sql: string, params: SqlParameter[]): SqlResult {
    try {
      return connection.executeStatement(sql, params);
    } catch (cause) {
      throw new AppError('storageFailed', { cause });
    }
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlParameter[]) => {
        const result = executeStatement(sql, params);
        return { getAllSync: () => toRowObjects(result), getFirstSync: () => toRowObjects(result)[0] };
      },
      executeForRawResultSync: (params: SqlParameter[]) => ({
        getAllSync: () => executeStatement(sql, params).rows,
      }),
    }),
  };
  return drizzle(client as unknown as Parameters<typeof drizzle>[0], { casing: 'snake_case' });
}
