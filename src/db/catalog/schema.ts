import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
