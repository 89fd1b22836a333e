import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { requireRecord } from '../../core/errors';
import { amountSchema, idSchema, parseInput, sessionCountSchema } from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { getOrCreateOpenDraft } from '../invoices/drafts';
import { listInvoiceLines } from '../invoices/getInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { packageTemplates } from '../schema';
import { getStudent } from '../students/getStudent';

export const packageSaleSchema = z.object({
  studentId: idSchema,
  templateId: idSchema,
  sessionCount: sessionCountSchema,
  price: amountSchema,
  coversChargedLessons: z.boolean().default(true),
});

/** Adds a package line to the student's open draft. Returns the draft's id. */
export function sellPackage(context: DatabaseContext, input: z.input<typeof packageSaleSchema>): string {
  const { studentId, templateId, sessionCount, price, coversChargedLessons } = parseInput(
    packageSaleSchema,
    input,
  );
  return runCommand(context, (transaction) => {
    const template = requireRecord(
      transaction.db.select().from(packageTemplates).where(eq(packageTemplates.id, templateId)).get(),
    );
    const draft = getOrCreateOpenDraft(transaction, getStudent(transaction, studentId).id);
    const packageLine = {
      kind: 'package',
      description: template.name,
      quantity: 1,
      unitPrice: price,
      sessionCount,
      templateId,
    } as const;
    return saveInvoice(transaction, {
      ...draft,
      lines: [...listInvoiceLines(transaction, draft.id), packageLine],
      coversChargedLessons,
    });
  });
}
