import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { requireRecord } from '../../core/errors';
import { PAY_RATE_UNITS } from '../../core/teacherPay';
import {
  amountSchema,
  emailSchema,
  nameSchema,
  optionalIdSchema,
  parseInput,
  phoneSchema,
  textSchema,
} from '../../core/validation';
import { type DatabaseContext, getTimestamp, runCommand } from '../context';
import { teachers } from '../schema';

export const teacherSchema = z.object({
  id: optionalIdSchema,
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema,
  notes: textSchema,
  payRate: amountSchema.nullable().default(null),
  payRateUnit: z.enum(PAY_RATE_UNITS).default('hour'),
});

/** Creates the teacher if `input.id` is null. Returns the teacher's id. */
export function saveTeacher(context: DatabaseContext, input: z.input<typeof teacherSchema>): string {
  const { id, ...values } = parseInput(teacherSchema, input);

  return runCommand(context, (transaction) => {
    const { db } = transaction;
    if (id !== null) {
      return requireRecord(
        db.update(teachers).set(values).where(eq(teachers.id, id)).returning({ id: teachers.id }).get(),
      ).id;
    }
    const newId = transaction.createId();
    db.insert(teachers)
      .values({ ...values, id: newId, createdAt: getTimestamp(transaction) })
      .run();
    return newId;
  });
}
