import { type SQL, sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A subquery for the next value of an ordering `column` among the rows that match `scope`. */
export function selectNextSequence(column: AnySQLiteColumn, scope: SQL = sql`true`): SQL<number> {
  return sql`(select coalesce(max(${column}), 0) + 1 from ${column.table} where ${scope})`;
}
