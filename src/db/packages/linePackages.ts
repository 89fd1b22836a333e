import { desc, eq, inArray } from 'drizzle-orm';

import { addDays } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import { waiveMarks } from '../attendance/billMark';
import { getToday, type Transaction } from '../context';
import {
  type Attendance,
  attendances,
  type InvoiceLine,
  packageTemplateClasses,
  packageTemplates,
  sessions,
  type StudentPackage,
  studentPackageClasses,
  studentPackages,
  students,
} from '../schema';
import { selectNextSequence } from '../sequence';
import { refreshPackageUsage } from './packageUsage';

interface PackageTerms {
  validityDays: number | null;
  classIds: string[] | null;
}

function getPackageTerms({ db }: Transaction, { templateId, classId }: InvoiceLine): PackageTerms {
  if (templateId === null) return { validityDays: null, classIds: classId === null ? null : [classId] };
  const { validityDays, isClassLimited } = requireRecord(
    db.select().from(packageTemplates).where(eq(packageTemplates.id, templateId)).get(),
  );
  const limits = db
    .select()
    .from(packageTemplateClasses)
    .where(eq(packageTemplateClasses.templateId, templateId))
    .all();
  return { validityDays, classIds: isClassLimited ? limits.map((limit) => limit.classId) : null };
}

function getLineFields(
  line: InvoiceLine,
): Pick<StudentPackage, 'invoiceLineId' | 'name' | 'price' | 'sessionCount'> {
  return {
    invoiceLineId: line.id,
    name: line.description,
    price: line.unitPrice,
    sessionCount: line.sessionCount ?? 1,
  };
}

function createPackage(transaction: Transaction, studentId: string, line: InvoiceLine): void {
  const { db } = transaction;
  const { validityDays, classIds } = getPackageTerms(transaction, line);
  const id = transaction.createId();
  const purchaseDate = getToday(transaction);
  db.insert(studentPackages)
    .values({
      ...getLineFields(line),
      id,
      studentId,
      sequence: selectNextSequence(studentPackages.sequence, eq(studentPackages.studentId, studentId)),
      kind: line.kind === 'package' ? 'package' : 'prepaid_session',
      templateId: line.templateId,
      purchaseDate,
      expiryDate: validityDays === null ? null : addDays(purchaseDate, validityDays),
      isClassLimited: classIds !== null,
    })
    .run();
  for (const classId of classIds ?? [])
    db.insert(studentPackageClasses).values({ studentPackageId: id, classId }).run();
  if (line.kind === 'package')
    db.update(students).set({ isPackageAlertDismissed: false }).where(eq(students.id, studentId)).run();
}

/** Detaches the latest marks that exceed `sessionCount` from the package, and returns them. */
export function displaceExcessMarks(
  transaction: Transaction,
  studentPackage: StudentPackage,
  sessionCount: number,
): Attendance[] {
  const excessCount = studentPackage.usedSessionCount - sessionCount;
  if (excessCount <= 0) return [];
  const latestMarkIds = transaction.db
    .select({ id: attendances.id })
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .where(eq(attendances.studentPackageId, studentPackage.id))
    .orderBy(desc(sessions.startsAt))
    .limit(excessCount);
  const displacedMarks = waiveMarks(transaction, inArray(attendances.id, latestMarkIds));
  refreshPackageUsage(transaction, studentPackage.id);
  return displacedMarks;
}

/** Returns the packages that `lineIds` sold, most used first. */
export function listLinePackages({ db }: Transaction, lineIds: string[]): StudentPackage[] {
  return db
    .select()
    .from(studentPackages)
    .where(inArray(studentPackages.invoiceLineId, lineIds))
    .orderBy(desc(studentPackages.usedSessionCount), studentPackages.sequence)
    .all();
}

/** Deletes `packages`. Returns the marks that they paid for, which the caller passes to rebillMarks. */
export function revokePackages(transaction: Transaction, packages: StudentPackage[]): Attendance[] {
  return packages.flatMap((studentPackage) => {
    const displacedMarks = displaceExcessMarks(transaction, studentPackage, 0);
    transaction.db.delete(studentPackages).where(eq(studentPackages.id, studentPackage.id)).run();
    return displacedMarks;
  });
}

/** Leaves one package per unit of `line`, keeping the first of `packages`. Returns the displaced marks. */
export function syncLinePackages(
  transaction: Transaction,
  studentId: string,
  line: InvoiceLine,
  packages: StudentPackage[],
): Attendance[] {
  const fields = getLineFields(line);
  const displacedMarks = revokePackages(transaction, packages.slice(line.quantity));
  for (const studentPackage of packages.slice(0, line.quantity)) {
    displacedMarks.push(...displaceExcessMarks(transaction, studentPackage, fields.sessionCount));
    transaction.db.update(studentPackages).set(fields).where(eq(studentPackages.id, studentPackage.id)).run();
  }
  for (let count = packages.length; count < line.quantity; count += 1)
    createPackage(transaction, studentId, line);
  return displacedMarks;
}
