import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { AppError } from '../../core/errors';
import type { Database } from '../database';
import { flagColumn, idColumn } from '../schema/columns';

// The catalog is a database of its own, so that it outlives a restore and opens when the notebook does not.
// A row is written before its files exist and deleted after they are gone, so no file is ever untracked.

export const notebooks = sqliteTable('notebooks', {
  id: idColumn(),
  /** An `unused` notebook is being filled by a restore or awaits deletion. */
  role: text({ enum: ['active', 'safety_copy', 'unused'] }).notNull(),
  replacedAt: text(),
  isReplacedByUndo: flagColumn(),
  /** It could not be opened when it was replaced, and is never deleted. */
  isProtected: flagColumn(),
});

export const backups = sqliteTable('backups', {
  /** Creation order, which a change of the clock does not affect. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  notebookId: text().notNull(),
  fileName: text().notNull(),
  createdAt: text().notNull(),
  /** False while the file is being written, and while it awaits deletion. */
  isListed: flagColumn(),
  isExported: flagColumn(),
  schemaVersion: integer().notNull(),
  byteCount: integer().notNull().default(0),
  studentCount: integer().notNull().default(0),
  invoiceCount: integer().notNull().default(0),
});

export type NotebookEntry = typeof notebooks.$inferSelect;
export type Backup = typeof backups.$inferSelect;

const CATALOG_VERSION = 1;

const INITIAL_STATEMENTS = [
  `create table notebooks (
    id text primary key not null,
    role text not null,
    replaced_at text,
    is_replaced_by_undo integer not null default 0,
    is_protected integer not null default 0
  )`,
  `create unique index notebooks_role on notebooks (role) where role <> 'unused'`,
  `create table backups (
    sequence integer primary key autoincrement,
    id text not null,
    notebook_id text not null,
    file_name text not null,
    created_at text not null,
    is_listed integer not null default 0,
    is_exported integer not null default 0,
    schema_version integer not null,
    byte_count integer not null default 0,
    student_count integer not null default 0,
    invoice_count integer not null default 0
  )`,
  `insert into notebooks (id, role) values ('initial', 'active')`,
  `pragma user_version = ${CATALOG_VERSION}`,
];

/** Creates the tables on first use. A catalog from a newer version is rejected unchanged. */
export function prepareCatalog(catalog: Database): void {
  const { user_version: version } = catalog.get<{ user_version: number }>(sql`pragma user_version`);
  if (version > CATALOG_VERSION) throw new AppError('databaseTooNew');
  if (version === CATALOG_VERSION) return;
  catalog.transaction(() => {
    for (const statement of INITIAL_STATEMENTS) catalog.run(sql.raw(statement));
  });
}
