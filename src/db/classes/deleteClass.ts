import { and, eq, notInArray } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { type DatabaseContext, runCommand } from '../context';
import {
  attendances,
  classes,
  dayOffClasses,
  daysOff,
  monthlyFeeCharges,
  packageTemplateClasses,
  packageTemplates,
  sessions,
  studentPackageClasses,
} from '../schema';
import { cancelMakeups } from '../sessions/cancelMakeups';
import { getClass } from './getClass';

/** A package or template limited to the class counts, because without the class it could cover nothing. */
function hasHistory({ db }: DatabaseContext, classId: string): boolean {
  const queries = [
    db
      .select({ id: attendances.id })
      .from(sessions)
      .innerJoin(attendances, eq(attendances.sessionId, sessions.id))
      .where(eq(sessions.classId, classId)),
    db.select().from(monthlyFeeCharges).where(eq(monthlyFeeCharges.classId, classId)),
    db.select().from(studentPackageClasses).where(eq(studentPackageClasses.classId, classId)),
    db
      .select({ id: packageTemplates.id })
      .from(packageTemplateClasses)
      .innerJoin(packageTemplates, eq(packageTemplates.id, packageTemplateClasses.templateId))
      .where(and(eq(packageTemplateClasses.classId, classId), eq(packageTemplates.isDeleted, false))),
  ];
  return queries.some((query) => query.limit(1).get() !== undefined);
}

/** Deletes the class with its sessions and enrolments. Throws classHasHistory if it can only be archived. */
export function deleteClass(context: DatabaseContext, classId: string): void {
  runCommand(context, (transaction) => {
    const { db } = transaction;
    const { name } = getClass(transaction, classId);
    if (hasHistory(transaction, classId)) throw new AppError('classHasHistory');
    transaction.consequences.push({ code: 'classDeleted', values: { name } });
    // An absence from another class can have joined one of this class's make-ups.
    cancelMakeups(transaction, eq(sessions.classId, classId));
    db.delete(classes).where(eq(classes.id, classId)).run();

    const idsWithClasses = db.select({ id: dayOffClasses.dayOffId }).from(dayOffClasses);
    db.delete(daysOff)
      .where(and(eq(daysOff.isClassLimited, true), notInArray(daysOff.id, idsWithClasses)))
      .run();
  });
}
