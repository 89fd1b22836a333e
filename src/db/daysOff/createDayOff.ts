import { and, count, eq, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { DateRange } from '../../core/dates';
import { dateSchema, idSchema, optionalNameSchema, parseInput, withCode } from '../../core/validation';
import { getClass } from '../classes/getClass';
import { type DatabaseContext, runCommand } from '../context';
import { dayOffClasses, daysOff, sessions } from '../schema';
import { cancelMakeups } from '../sessions/cancelMakeups';
import { isUnmarkedSession, startsWithin } from '../sessions/getSession';

export const dayOffSchema = z
  .object({
    name: optionalNameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    /** Empty for every session. */
    classIds: z.array(idSchema).default([]),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, withCode('endBeforeStart', 'endDate'));

function isAffectedSession(range: DateRange, classIds: string[]): SQL | undefined {
  return and(
    eq(sessions.status, 'scheduled'),
    startsWithin(range),
    isUnmarkedSession,
    classIds.length > 0 ? inArray(sessions.classId, classIds) : undefined,
  );
}

/** Counts the existing sessions that createDayOff would cancel. */
export function countAffectedSessions({ db }: DatabaseContext, range: DateRange, classIds: string[]): number {
  return (
    db.select({ sessionCount: count() }).from(sessions).where(isAffectedSession(range, classIds)).get()
      ?.sessionCount ?? 0
  );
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
