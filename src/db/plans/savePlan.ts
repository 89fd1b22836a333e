import { eq } from 'drizzle-orm';
import { z } from 'zod';

import {
  nameSchema,
  optionalDateSchema,
  optionalIdSchema,
  parseInput,
  textSchema,
  timeSchema,
  withCode,
} from '../../core/validation';
import { getClass } from '../classes/getClass';
import { type DatabaseContext, getTimestamp, runCommand } from '../context';
import { plans } from '../schema';
import { getStudent } from '../students/getStudent';
import { getPlan } from './listPlans';

export const planSchema = z
  .object({
    id: optionalIdSchema,
    title: nameSchema,
    body: textSchema,
    dueDate: optionalDateSchema,
    dueTime: timeSchema.nullable().default(null),
    classId: optionalIdSchema,
    studentId: optionalIdSchema,
    hasReminder: z.boolean().default(false),
    isDone: z.boolean().default(false),
  })
  .refine(
    ({ dueDate, dueTime, hasReminder }) => dueDate !== null || (dueTime === null && !hasReminder),
    withCode('planDateRequired', 'dueDate'),
  );

export type PlanInput = z.input<typeof planSchema>;

/** Creates the plan if `input.id` is null. Returns the plan's id. */
export function savePlan(context: DatabaseContext, input: PlanInput): string {
  const { id, ...values } = parseInput(planSchema, input);
  return runCommand(context, (transaction) => {
    if (values.classId !== null) getClass(transaction, values.classId);
    if (values.studentId !== null) getStudent(transaction, values.studentId);
    if (id !== null) {
      getPlan(transaction, id);
      transaction.db.update(plans).set(values).where(eq(plans.id, id)).run();
      return id;
    }
    const newId = transaction.createId();
    transaction.db
      .insert(plans)
      .values({ ...values, id: newId, createdAt: getTimestamp(transaction) })
      .run();
    return newId;
  });
}

export function setPlanDone(context: DatabaseContext, planId: string, isDone: boolean): void {
  runCommand(context, (transaction) => {
    getPlan(transaction, planId);
    transaction.db.update(plans).set({ isDone }).where(eq(plans.id, planId)).run();
  });
}

export function deletePlan(context: DatabaseContext, planId: string): void {
  runCommand(context, ({ db }) => {
    db.delete(plans).where(eq(plans.id, planId)).run();
  });
}
