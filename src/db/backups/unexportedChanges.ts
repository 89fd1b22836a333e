import { between, eq } from 'drizzle-orm';

import type { LocalDate } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { unexportedChanges } from '../schema';

// unexported_changes has one row per interval between backups. runCommand writes the current interval
// with CURRENT_INTERVAL_ID; an interval that a backup ended has that backup's negated sequence as its id.
const CURRENT_INTERVAL_ID = 1;

export function recordUnexportedChange({ db }: DatabaseContext, firstChangeDate: LocalDate): void {
  db.insert(unexportedChanges)
    .values({ id: CURRENT_INTERVAL_ID, firstChangeDate })
    .onConflictDoNothing()
    .run();
}

/** Records that the changes so far are contained in the backup with `backupSequence` and in all later ones. */
export function assignChangesToBackup({ db }: DatabaseContext, backupSequence: number): void {
  db.update(unexportedChanges)
    .set({ id: -backupSequence })
    .where(eq(unexportedChanges.id, CURRENT_INTERVAL_ID))
    .run();
}

/** Changes made after the backup with `backupSequence` remain unexported. */
export function clearExportedChanges({ db }: DatabaseContext, backupSequence: number): void {
  db.delete(unexportedChanges)
    .where(between(unexportedChanges.id, -backupSequence, -1))
    .run();
}
