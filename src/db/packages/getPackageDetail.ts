import { eq } from 'drizzle-orm';

import { MAX_PACKAGE_SESSION_COUNT } from '../../constants/limits';
import { requireRecord } from '../../core/errors';
import { listDraftCharges } from '../attendance/draftCharges';
import type { DatabaseContext } from '../context';
import { listClassOptions, type RecordOption } from '../options';
import { attendances, type Invoice, invoiceLines, invoices, studentPackages } from '../schema';
import { getStudent } from '../students/getStudent';
import { listMarkedLessons, type MarkedLesson } from '../students/listMarkedLessons';
import { listPackages, type PackageWithClasses } from './packageUsage';

export interface PackageDetail extends PackageWithClasses {
  studentName: string;
  /** Every class, for the names of `classIds`. */
  classes: RecordOption[];
  /** Undefined for an opening package. */
  invoice: Invoice | undefined;
  /** Newest first. */
  lessons: MarkedLesson[];
  /** The student has lessons that are charged on a draft. */
  hasDraftCharges: boolean;
}

function findLineInvoice({ db }: DatabaseContext, lineId: string | null): Invoice | undefined {
  if (lineId === null) return undefined;
  return db
    .select({ invoice: invoices })
    .from(invoiceLines)
    .innerJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
    .where(eq(invoiceLines.id, lineId))
    .get()?.invoice;
}

export function getPackageDetail(context: DatabaseContext, packageId: string): PackageDetail {
  const studentPackage = requireRecord(listPackages(context, eq(studentPackages.id, packageId))[0]);
  const { studentId, invoiceLineId } = studentPackage;
  return {
    ...studentPackage,
    studentName: getStudent(context, studentId).name,
    classes: listClassOptions(context),
    invoice: findLineInvoice(context, invoiceLineId),
    lessons: listMarkedLessons(
      context,
      eq(attendances.studentPackageId, packageId),
      MAX_PACKAGE_SESSION_COUNT,
    ),
    hasDraftCharges: listDraftCharges(context, studentId).length > 0,
  };
}
