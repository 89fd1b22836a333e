import { type SQL, sql } from 'drizzle-orm';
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

export function checkEnum(name: string, column: AnySQLiteColumn): CheckBuilder {
  const values: SQL = sql.raw((column.enumValues ?? []).map((value) => `'${value}'`).join(', '));
  return check(name, sql`${column} in (${values})`);
}
