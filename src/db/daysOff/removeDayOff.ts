import { eq, inArray } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { getDatePart } from '../../core/dates';
import { findCoveringDayOff } from '../../core/daysOff';
import { requireRecord } from '../../core/errors';
import { type DatabaseContext, runCommand } from '../context';
import { daysOff, sessions } from '../schema';
import { listDaysOff } from './listDaysOff';

/** Reinstates the sessions that it cancelled, except those that another day off covers. */
export function removeDayOff(context: DatabaseContext, dayOffId: string): void {
  runCommand(context, (transaction) => {
    const { db } = transaction;
    const cancelledSessions = db.select().from(sessions).where(eq(sessions.dayOffId, dayOffId)).all();
    const { startDate } = requireRecord(db.delete(daysOff).where(eq(daysOff.id, dayOffId)).returning().get());
    const remainingDaysOff = listDaysOff(transaction, startDate);
    const sessionsByDayOffId = groupBy(
      cancelledSessions,
      ({ classId, startsAt }) =>
        findCoveringDayOff(remainingDaysOff, classId, getDatePart(startsAt))?.id ?? null,
    );

    for (const [coveringId, group] of sessionsByDayOffId) {
      const sessionIds = group.map(({ id }) => id);
      db.update(sessions)
        .set({ dayOffId: coveringId, status: coveringId === null ? 'scheduled' : 'cancelled' })
        .where(inArray(sessions.id, sessionIds))
        .run();
    }

    const count = sessionsByDayOffId.get(null)?.length ?? 0;
    transaction.consequences.push({
      code: count > 0 ? 'dayOffSessionsReinstated' : 'dayOffRemoved',
      values: { count },
    });
  });
}
