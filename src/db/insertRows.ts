import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '../core/collections';
import type { Transaction } from './context';

/** Keeps one insert below SQLite's limit of 32,766 variables. */
export const INSERT_BATCH_SIZE = 500;

/** Inserts any number of `rows`, including none. */
export function insertRows<Table extends SQLiteTable>(
  { db }: Transaction,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) db.insert(table).values(batch).run();
}
