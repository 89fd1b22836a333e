import { sql } from 'drizzle-orm';
import { type AnySQLiteColumn, check, type CheckBuilder, integer, text } from 'drizzle-orm/sqlite-core';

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

/** Avoids IN, whose lookup table SQLite rebuilds for every row in a CHECK constraint. */
export function checkEnum(name: string, column: AnySQLiteColumn): CheckBuilder {
  const comparisons = (column.enumValues ?? []).map((value) => sql`${column} = ${sql.raw(`'${value}'`)}`);
  return check(name, sql.join(comparisons, sql` or `));
}
