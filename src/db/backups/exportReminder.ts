import { between, eq, min } from 'drizzle-orm';

import { countDaysBetween, type LocalDate } from '../../core/dates';
import { type DatabaseContext, getToday } from '../context';
import { unexportedChanges } from '../schema';

// unexported_changes has one row per interval between backups. runCommand writes the current interval
// with CURRENT_INTERVAL_ID; an interval that a backup ended has that backup's negated sequence as its id.
const CURRENT_INTERVAL_ID = 1;
const REMINDER_DAY_COUNT = 14;

/** `firstChangeDate` is the date of the oldest change that no exported backup contains. */
export type ExportStatus =
  { state: 'exported' } | { state: 'unexported' | 'due'; firstChangeDate: LocalDate };

export function getExportStatus(context: DatabaseContext): ExportStatus {
  const firstChangeDate = context.db
    .select({ date: min(unexportedChanges.firstChangeDate) })
    .from(unexportedChanges)
    .get()?.date;
  if (!firstChangeDate) return { state: 'exported' };
  const isDue = countDaysBetween(firstChangeDate, getToday(context)) >= REMINDER_DAY_COUNT;
  return { state: isDue ? 'due' : 'unexported', firstChangeDate };
}

export function isBackupDue(context: DatabaseContext): boolean {
  return getExportStatus(context).state === 'due';
}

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
