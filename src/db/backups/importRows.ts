import { sql } from 'drizzle-orm';

import type { TableSection } from '../../core/backupFormat';
import { AppError } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { profiles } from '../schema';
import { getBackupTable } from './checkTableSection';

const IMPORT_CACHE_KIBIBYTES = 32_768;

/**
 * Configures the connection of an empty database for insertRows, and drops the indexes that enforce
 * nothing, because building one afterwards is faster than updating it per row. Returns their definitions.
 */
export function prepareImport({ db }: DatabaseContext): string[] {
  // Sections are in no particular order, so references are checked at the end.
  db.run(sql`pragma foreign_keys = off`);
  db.run(sql.raw(`pragma cache_size = -${IMPORT_CACHE_KIBIBYTES}`));
  const indexes = db.values<[string, string]>(
    sql`select name, sql from sqlite_schema where type = 'index' and sql like 'create index %'`,
  );
  for (const [name] of indexes) db.run(sql`drop index ${sql.identifier(name)}`);
  return indexes.map(([, definition]) => definition);
}

export function createIndex({ db }: DatabaseContext, definition: string): void {
  db.run(sql.raw(definition));
}

/** Returns the message of the error that SQLite raised, which Drizzle and the driver have wrapped. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return '';
  return error.cause instanceof Error ? getRootMessage(error.cause) : error.message;
}

/** Inserts a section that passed checkTableSection, in one statement with one parameter. */
export function insertRows({ db }: DatabaseContext, section: TableSection): void {
  const { table, columnNames } = getBackupTable(section.table);
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  const values = sql.raw(columnNames.map((_, index) => `value ->> ${index}`).join(', '));
  try {
    db.run(
      sql`insert into ${table} (${columns}) select ${values} from jsonb_each(${JSON.stringify(section.rows)})`,
    );
  } catch (cause) {
    const message = getRootMessage(cause);
    if (message.includes('UNIQUE constraint failed')) throw new AppError('backupDuplicateRecord', { cause });
    if (message.includes('CHECK constraint failed')) throw new AppError('backupCorrupt', { cause });
    throw cause;
  }
}

/** Never lowers the counter, so that a number that was sent to a family is not used again. */
export function raiseInvoiceCounter({ db }: DatabaseContext, nextInvoiceNumber: number): void {
  db.update(profiles)
    .set({ nextInvoiceNumber: sql`max(${profiles.nextInvoiceNumber}, ${nextInvoiceNumber})` })
    .run();
}
