import { and, desc, eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { studentPackages } from '../schema';
import { getOptionalStudent } from '../students/getStudent';
import { listPackageTemplates, type PackageTemplate } from './packageTemplates';

export interface SaleDefaults {
  studentId: string | undefined;
  template: PackageTemplate | undefined;
}

function findLastTemplateId({ db }: DatabaseContext, studentId: string): string | null | undefined {
  return db
    .select({ templateId: studentPackages.templateId })
    .from(studentPackages)
    .where(and(eq(studentPackages.studentId, studentId), eq(studentPackages.kind, 'package')))
    .orderBy(desc(studentPackages.sequence))
    .limit(1)
    .get()?.templateId;
}

/** The template is `templateId`, or else the one that the student bought last, or else the only one. */
export function getSaleDefaults(
  context: DatabaseContext,
  studentId: string | null,
  templateId: string | null,
): SaleDefaults {
  const student = getOptionalStudent(context, studentId);
  const templates = listPackageTemplates(context);
  const preferredId = templateId ?? (student && findLastTemplateId(context, student.id));
  const onlyTemplate = templates.length === 1 ? templates[0] : undefined;
  return { studentId: student?.id, template: templates.find(({ id }) => id === preferredId) ?? onlyTemplate };
}
