import { count, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { requireRecord } from '../core/errors';
import type { DatabaseContext } from './context';

export function countRows({ db }: DatabaseContext, table: SQLiteTable, filter?: SQL): number {
  return requireRecord(db.select({ rowCount: count() }).from(table).where(filter).get()).rowCount;
}

export function hasRows({ db }: DatabaseContext, table: SQLiteTable, filter?: SQL): boolean {
  return (
    db
      .select({ one: sql`1` })
      .from(table)
      .where(filter)
      .limit(1)
      .get() !== undefined
  );
}
