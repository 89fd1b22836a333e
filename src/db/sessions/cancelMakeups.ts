import { and, eq, type SQL } from 'drizzle-orm';

import type { Transaction } from '../context';
import { sessions } from '../schema';
import { cancelSession } from './cancelSession';
import { isScheduledSession } from './sessionExpressions';

/** Cancels the scheduled make-ups that match `filter` and reopens their absences, after a confirmation. */
export function cancelMakeups(transaction: Transaction, filter: SQL | undefined): void {
  const makeups = transaction.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(filter, eq(sessions.isMakeup, true), isScheduledSession))
    .all();
  if (makeups.length === 0) return;
  transaction.consequences.push({ code: 'scheduledMakeupsCancelled', values: { count: makeups.length } });
  for (const { id } of makeups) cancelSession(transaction, id);
}
