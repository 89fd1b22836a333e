import { sql } from 'drizzle-orm';

import { AppError } from '../core/errors';
import type { Database } from './database';

/** Atomically runs the `migrations` that `db` lacks. A database from a newer version is rejected unchanged. */
export function applyMigrations(db: Database, migrations: string[][]): void {
  const { user_version: version } = db.get<{ user_version: number }>(sql`pragma user_version`);
  if (version > migrations.length) throw new AppError('databaseTooNew');
  if (version === migrations.length) return;

  // SQLite ignores this pragma inside a transaction, and a table rebuild would cascade-delete child rows.
  db.run(sql`pragma foreign_keys = off`);
  db.transaction(() => {
    for (const statement of migrations.slice(version).flat()) db.run(sql.raw(statement));
    const violations = db.all(sql`pragma foreign_key_check`);
    if (violations.length > 0) throw new Error(`Migration left ${violations.length} foreign key violations`);
    db.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
