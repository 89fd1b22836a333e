import { and, inArray, not, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { DateRange } from '../../core/dates';
import { dateSchema, idSchema, optionalNameSchema, parseInput, withCode } from '../../core/validation';
import { getClass } from '../classes/getClass';
import { type DatabaseContext, runCommand } from '../context';
import { countRows } from '../rowCounts';
import { dayOffClasses, daysOff, sessions } from '../schema';
import { cancelMakeups } from '../sessions/cancelMakeups';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { isScheduledSession, isUnmarkedSession, startsWithin } from '../sessions/sessionExpressions';

const MAX_LISTED_SESSION_COUNT = 3;

export const dayOffSchema = z
  .object({
    name: optionalNameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    /** Empty for every session. */
    classIds: z.array(idSchema).default([]),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, withCode('endBeforeStart', 'endDate'));

export interface DayOffPreview {
  /** The existing sessions that createDayOff would cancel. */
  cancelledCount: number;
  /** The first of the marked sessions, which stay. */
  keptSessions: SessionSummary[];
  unlistedKeptCount: number;
}

function isCoveredSession(range: DateRange, classIds: string[]): SQL | undefined {
  return and(startsWithin(range), classIds.length > 0 ? inArray(sessions.classId, classIds) : undefined);
}

function isAffectedSession(range: DateRange, classIds: string[]): SQL | undefined {
  return and(isScheduledSession, isCoveredSession(range, classIds), isUnmarkedSession);
}

export function previewDayOff(context: DatabaseContext, range: DateRange, classIds: string[]): DayOffPreview {
  const isKept = and(isCoveredSession(range, classIds), not(isUnmarkedSession));
  const keptSessions = listSessions(context, { filter: isKept, limit: MAX_LISTED_SESSION_COUNT });
  return {
    cancelledCount: countRows(context, sessions, isAffectedSession(range, classIds)),
    keptSessions,
    unlistedKeptCount: countRows(context, sessions, isKept) - keptSessions.length,
  };
}

/** Cancels the unmarked sessions in the range, now and as they are generated. Returns the day off's id. */
export function createDayOff(context: DatabaseContext, input: z.input<typeof dayOffSchema>): string {
  const { classIds, ...fields } = parseInput(dayOffSchema, input);
  return runCommand(context, (transaction) => {
    const { db } = transaction;
    const dayOffId = transaction.createId();
    db.insert(daysOff)
      .values({ ...fields, id: dayOffId, isClassLimited: classIds.length > 0 })
      .run();
    for (const classId of new Set(classIds)) {
      getClass(transaction, classId);
      db.insert(dayOffClasses).values({ dayOffId, classId }).run();
    }

    const isAffected = isAffectedSession(fields, classIds);
    cancelMakeups(transaction, isAffected);
    db.update(sessions).set({ status: 'cancelled', dayOffId }).where(isAffected).run();
    return dayOffId;
  });
}
