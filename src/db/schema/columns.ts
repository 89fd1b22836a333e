import { isNotNull, sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  check,
  type CheckBuilder,
  index,
  type IndexBuilder,
  integer,
  type SQLiteColumn,
  text,
} from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT, type Money } from '../../core/money';

export const idColumn = () => text().primaryKey();
export const moneyColumn = () => integer().$type<Money>();
export const flagColumn = () => integer({ mode: 'boolean' }).notNull().default(false);
/** Optional text is stored as an empty string, never as NULL. */
export const optionalTextColumn = () => text().notNull().default('');

export function checkRange(name: string, column: AnySQLiteColumn, min: number, max: number): CheckBuilder {
  return check(name, sql`${column} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`);
}

export function checkAmount(name: string, column: AnySQLiteColumn): CheckBuilder {
  return checkRange(name, column, 0, MAX_AMOUNT);
}

/** Written with OR, because SQLite builds a temporary index of a CHECK's IN list for every row that it writes. */
export function checkEnum(name: string, column: AnySQLiteColumn): CheckBuilder {
  const comparisons = (column.enumValues ?? []).map((value) => sql`${column} = '${sql.raw(value)}'`);
  return check(name, sql.join(comparisons, sql` or `));
}

/** Leaves out the rows in which `column` is null. Equality lookups and foreign key checks still use it. */
export function createSparseIndex(name: string, column: SQLiteColumn): IndexBuilder {
  return index(name).on(column).where(isNotNull(column));
}
