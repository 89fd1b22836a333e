import { type SQL, sql } from 'drizzle-orm';

import type { TableSection } from '../../core/backupFormat';
import { AppError } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { getBackupTable } from './backupTables';

/** Returns the message of the error that SQLite raised, which Drizzle and the driver have wrapped. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return '';
  return error.cause instanceof Error ? getRootMessage(error.cause) : error.message;
}

/** Reports a violated constraint as a fault of the backup file. */
function runImportStatement({ db }: DatabaseContext, statement: SQL): void {
  try {
    db.run(statement);
  } catch (cause) {
    const message = getRootMessage(cause);
    if (message.includes('UNIQUE constraint failed')) throw new AppError('backupDuplicateRecord', { cause });
    if (message.includes('CHECK constraint failed')) throw new AppError('backupCorrupt', { cause });
    throw cause;
  }
}

/**
 * Configures the connection of an empty database for bulk insertion, and drops its indexes, because
 * building one afterwards is much faster than updating it per row. Returns their definitions.
 */
export function prepareImport({ db }: DatabaseContext): string[] {
  // A database whose import fails or is interrupted is deleted, so it needs no journal.
  db.run(sql`pragma journal_mode = off`);
  db.run(sql`pragma synchronous = off`);
  // A row may refer to one in a later section; listForeignKeyViolations checks references at the end.
  db.run(sql`pragma foreign_keys = off`);
  const indexes = db.values<[string, string]>(
    sql`select name, sql from sqlite_schema where type = 'index' and sql is not null`,
  );
  for (const [name] of indexes) db.run(sql`drop index ${sql.identifier(name)}`);
  return indexes.map(([, definition]) => definition);
}

/** Inserts a section that passed checkTableSection, in one statement with one parameter. */
export function importTableSection(context: DatabaseContext, section: TableSection): void {
  const { table, columnNames } = getBackupTable(section.table);
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  const values = sql.raw(columnNames.map((_, index) => `jsonb_extract(value, '$[${index}]')`).join(', '));
  // A driver copies bytes in one step, but converts a string character by character.
  const rowBytes = new TextEncoder().encode(JSON.stringify(section.rows));
  runImportStatement(
    context,
    sql`insert into ${table} (${columns}) select ${values} from jsonb_each(cast(${rowBytes} as text))`,
  );
}

/** Recreates an index that prepareImport dropped. Its commit also flushes the inserted rows to storage. */
export function createIndex(context: DatabaseContext, definition: string): void {
  context.db.run(sql`pragma synchronous = full`);
  runImportStatement(context, sql.raw(definition));
}
