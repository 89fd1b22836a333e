import { and, desc, eq, exists, gte, isNull, ne, or, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { getPackageAlertReason, type PackageAlertReason } from '../../core/packageAlerts';
import { type DatabaseContext, getToday, runCommand } from '../context';
import { definePreparedQuery } from '../preparedQuery';
import { packageTemplates, studentPackages, students } from '../schema';
import { getStudent, isVisibleStudent } from '../students/getStudent';
import { hasUnusedSessions } from './packageUsage';

export interface PackageAlert {
  studentId: string;
  studentName: string;
  /** The template of the latest package. Null if it had none, or the template has been deleted. */
  templateId: string | null;
  reason: PackageAlertReason;
}

const isAlertPackage = ne(studentPackages.kind, 'prepaid_session');

/** Selects the unarchived students who have bought a package. */
const getPurchasersQuery = definePreparedQuery((db) => {
  const isOwnPackage = and(eq(studentPackages.studentId, students.id), isAlertPackage);
  const lastTemplateId = db
    .select({ id: packageTemplates.id })
    .from(studentPackages)
    .leftJoin(
      packageTemplates,
      and(eq(packageTemplates.id, studentPackages.templateId), eq(packageTemplates.isDeleted, false)),
    )
    .where(isOwnPackage)
    .orderBy(desc(studentPackages.sequence))
    .limit(1);
  return db
    .select({
      studentId: students.id,
      studentName: students.name,
      isDismissed: students.isPackageAlertDismissed,
      templateId: sql<string | null>`${lastTemplateId}`,
    })
    .from(students)
    .where(
      and(
        isVisibleStudent,
        eq(students.isArchived, false),
        exists(db.select({ id: studentPackages.id }).from(studentPackages).where(isOwnPackage)),
      ),
    )
    .orderBy(students.searchText);
});

const getUsablePackagesQuery = definePreparedQuery((db) => {
  const { id, studentId, sessionCount, usedSessionCount, purchaseDate, expiryDate } = studentPackages;
  return db
    .select({ id, studentId, sessionCount, usedSessionCount, purchaseDate, expiryDate })
    .from(studentPackages)
    .where(
      and(
        hasUnusedSessions,
        isAlertPackage,
        or(isNull(expiryDate), gte(expiryDate, sql.placeholder('today'))),
      ),
    );
});

/** Returns at most one alert for each unarchived student who has bought a package. */
export function listPackageAlerts(context: DatabaseContext): PackageAlert[] {
  const { db } = context;
  const today = getToday(context);
  const packagesByStudentId = groupBy(
    getUsablePackagesQuery(db).all({ today }),
    ({ studentId }) => studentId,
  );

  return getPurchasersQuery(db)
    .all()
    .flatMap(({ isDismissed, ...purchaser }) => {
      const reason = getPackageAlertReason(packagesByStudentId.get(purchaser.studentId) ?? [], today);
      return reason === null || (isDismissed && reason.type === 'exhausted') ? [] : { ...purchaser, reason };
    });
}

/** Hides or shows the student's `exhausted` alert. The next package sale shows it again. */
export function setPackageAlertDismissed(
  context: DatabaseContext,
  studentId: string,
  isDismissed: boolean,
): void {
  runCommand(context, (transaction) => {
    getStudent(transaction, studentId);
    transaction.db
      .update(students)
      .set({ isPackageAlertDismissed: isDismissed })
      .where(eq(students.id, studentId))
      .run();
  });
}
