import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { MAX_VALIDITY_DAYS } from '../../constants/limits';
import { groupBy } from '../../core/collections';
import { requireRecord } from '../../core/errors';
import {
  amountSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  optionalIdSchema,
  parseInput,
  sessionCountSchema,
} from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { packageTemplateClasses, packageTemplates } from '../schema';

export const packageTemplateSchema = z.object({
  id: optionalIdSchema,
  name: nameSchema,
  sessionCount: sessionCountSchema,
  price: amountSchema,
  validityDays: createIntegerSchema(1, MAX_VALIDITY_DAYS, 'invalidValidity').nullable().default(null),
  /** Empty means every class. */
  classIds: z.array(idSchema).default([]),
});

export type PackageTemplate = typeof packageTemplates.$inferSelect & { classIds: string[] };

const isVisibleTemplate = eq(packageTemplates.isDeleted, false);

export function listPackageTemplates({ db }: DatabaseContext): PackageTemplate[] {
  const limits = groupBy(db.select().from(packageTemplateClasses).all(), ({ templateId }) => templateId);
  return db
    .select()
    .from(packageTemplates)
    .where(isVisibleTemplate)
    .orderBy(packageTemplates.sessionCount, packageTemplates.name)
    .all()
    .map((template) => ({
      ...template,
      classIds: (limits.get(template.id) ?? []).map(({ classId }) => classId),
    }));
}

/** Packages already sold keep their terms. Returns the template's id. */
export function savePackageTemplate(
  context: DatabaseContext,
  input: z.input<typeof packageTemplateSchema>,
): string {
  const { id, classIds, ...fields } = parseInput(packageTemplateSchema, input);
  const values = { ...fields, isClassLimited: classIds.length > 0 };

  return runCommand(context, ({ db, createId }) => {
    const templateId = id ?? createId();
    if (id === null)
      db.insert(packageTemplates)
        .values({ ...values, id: templateId })
        .run();
    else
      requireRecord(
        db
          .update(packageTemplates)
          .set(values)
          .where(and(eq(packageTemplates.id, id), isVisibleTemplate))
          .returning()
          .get(),
      );
    db.delete(packageTemplateClasses).where(eq(packageTemplateClasses.templateId, templateId)).run();
    for (const classId of new Set(classIds))
      db.insert(packageTemplateClasses).values({ templateId, classId }).run();
    return templateId;
  });
}

export function deletePackageTemplate(context: DatabaseContext, templateId: string): void {
  runCommand(context, ({ db }) => {
    db.update(packageTemplates).set({ isDeleted: true }).where(eq(packageTemplates.id, templateId)).run();
  });
}
