import { sql } from 'drizzle-orm';

import { applyMigrations } from './applyMigrations';
import type { Database } from './database';
import migrations from './migrations/statements.json';

/** Migrates a notebook's database and sets the pragmas of its connection. */
export function prepareDatabase(db: Database): void {
  applyMigrations(db, migrations);
  db.run(sql`pragma foreign_keys = on`);
  db.run(sql`pragma journal_mode = wal`);
  db.run(sql`pragma busy_timeout = 5000`);
  // 32 MB. With the default of 2 MB, a year of statistics evicts the index pages that it is reading.
  db.run(sql`pragma cache_size = -32000`);
  // Overwrites erased contacts and notes in the file.
  db.run(sql`pragma secure_delete = on`);
}
