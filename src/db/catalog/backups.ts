import { desc, eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { Database } from '../database';
import { type Backup, backups } from './schema';

const MAX_BACKUP_COUNT = 5;

export type BackupSummary = Pick<Backup, 'byteCount' | 'studentCount' | 'invoiceCount'>;

/** Returns the newest first. */
export function listBackups(catalog: Database): Backup[] {
  return catalog
    .select()
    .from(backups)
    .where(eq(backups.isListed, true))
    .orderBy(desc(backups.sequence))
    .all();
}

export function listDeletableBackups(catalog: Database): Backup[] {
  return catalog.select().from(backups).where(eq(backups.isListed, false)).all();
}

export function addUnlistedBackup(catalog: Database, values: typeof backups.$inferInsert): Backup {
  return catalog.insert(backups).values(values).returning().get();
}

export function unlistBackup(catalog: Database, id: string): void {
  catalog.update(backups).set({ isListed: false }).where(eq(backups.id, id)).run();
}

/** Atomically lists a verified backup and unlists those beyond the newest five. */
export function publishBackup(catalog: Database, id: string, summary: BackupSummary): Backup {
  return catalog.transaction(() => {
    const backup = requireRecord(
      catalog
        .update(backups)
        .set({ ...summary, isListed: true })
        .where(eq(backups.id, id))
        .returning()
        .get(),
    );
    for (const oldBackup of listBackups(catalog).slice(MAX_BACKUP_COUNT)) unlistBackup(catalog, oldBackup.id);
    return backup;
  });
}

export function markBackupExported(catalog: Database, id: string): void {
  catalog.update(backups).set({ isExported: true }).where(eq(backups.id, id)).run();
}

export function deleteBackupEntry(catalog: Database, id: string): void {
  catalog.delete(backups).where(eq(backups.id, id)).run();
}
