import { min } from 'drizzle-orm';

import { countDaysBetween, type LocalDate } from '../../core/dates';
import { type DatabaseContext, getToday } from '../context';
import { unexportedChanges } from '../schema';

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
