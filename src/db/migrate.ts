import { sql } from 'drizzle-orm';

import { AppError } from '../core/errors';
import type { Database } from './database';
import migrations from './migrations/statements.json';

function applyMigrations(db: Database, pendingMigrations: string[][]): void {
  // SQLite ignores this pragma inside a transaction, and a table rebuild would cascade-delete child rows.
  db.run(sql`pragma foreign_keys = off`);
  db.transaction(() => {
    for (const statement of pendingMigrations.flat()) db.run(sql.raw(statement));
    const violations = db.all(sql`pragma foreign_key_check`);
    if (violations.length > 0) throw new Error(`Migration left ${violations.length} foreign key violations`);
    db.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}

/** Migrates `db` and sets the connection's pragmas. A database from a newer version is rejected unchanged. */
export function prepareDatabase(db: Database): void {
  const { user_version: version } = db.get<{ user_version: number }>(sql`pragma user_version`);
  if (version > migrations.length) throw new AppError('databaseTooNew');
  if (version < migrations.length) applyMigrations(db, migrations.slice(version));

  db.run(sql`pragma foreign_keys = on`);
  db.run(sql`pragma journal_mode = wal`);
  db.run(sql`pragma busy_timeout = 5000`);
  // 32 MB. With the default of 2 MB, a year of statistics evicts the index pages that it is reading.
  db.run(sql`pragma cache_size = -32000`);
  // Overwrites erased contacts and notes in the file.
  db.run(sql`pragma secure_delete = on`);
}
