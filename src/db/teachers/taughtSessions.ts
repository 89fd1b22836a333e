import { and, asc, desc, eq, type SQL } from 'drizzle-orm';

import { getMonthPart, type LocalMonth } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { sessions } from '../schema';
import { isHeldSession } from '../sessions/sessionExpressions';

export function isTaughtBy(teacherId: string): SQL | undefined {
  return and(eq(sessions.teacherId, teacherId), isHeldSession);
}

/** Returns the month of the teacher's first or last taught session, or null if they have taught none. */
export function findTaughtMonth(
  { db }: DatabaseContext,
  teacherId: string,
  bound: 'first' | 'last',
): LocalMonth | null {
  const { startsAt } = sessions;
  const session = db
    .select({ startsAt })
    .from(sessions)
    .where(isTaughtBy(teacherId))
    .orderBy(bound === 'first' ? asc(startsAt) : desc(startsAt))
    .limit(1)
    .get();
  return session ? getMonthPart(session.startsAt) : null;
}
