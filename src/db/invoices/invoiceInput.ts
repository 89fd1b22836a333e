import { z } from 'zod';

import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { LINE_KINDS } from '../../core/invoices';
import {
  amountSchema,
  createIntegerSchema,
  nameSchema,
  optionalAmountSchema,
  optionalDateSchema,
  optionalIdSchema,
  sessionCountSchema,
  textSchema,
  withCode,
} from '../../core/validation';

/** `id` is null for a new line. A `session` or `monthly_fee` line can be edited or removed, but not added. */
export const invoiceLineSchema = z
  .object({
    id: optionalIdSchema,
    kind: z.enum(LINE_KINDS),
    description: nameSchema,
    quantity: createIntegerSchema(1, MAX_LINE_QUANTITY, 'invalidQuantity'),
    unitPrice: amountSchema,
    sessionCount: sessionCountSchema.nullable().default(null),
    templateId: optionalIdSchema,
    classId: optionalIdSchema,
  })
  .refine(
    ({ kind, sessionCount }) => kind !== 'package' || sessionCount !== null,
    withCode('required', 'sessionCount'),
  )
  .refine(
    ({ id, kind, classId }) => kind !== 'prepaid_session' || id !== null || classId !== null,
    withCode('required', 'classId'),
  );

export const invoiceContentSchema = z
  .object({
    lines: z.array(invoiceLineSchema),
    discountAmount: optionalAmountSchema,
    /** Null means the day of issue. */
    issueDate: optionalDateSchema,
    /** Null means the end of the payment term. */
    dueDate: optionalDateSchema,
    notes: textSchema,
    /** A newly sold package pays for lessons that are charged on a draft. */
    coversChargedLessons: z.boolean().default(true),
  })
  .refine(
    ({ issueDate, dueDate }) => issueDate === null || dueDate === null || dueDate >= issueDate,
    withCode('dueBeforeIssue', 'dueDate'),
  );

export type LineValues = z.output<typeof invoiceLineSchema>;
export type InvoiceContent = z.output<typeof invoiceContentSchema>;
