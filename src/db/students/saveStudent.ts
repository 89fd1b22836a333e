import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { buildStudentSearchText } from '../../core/search';
import {
  emailSchema,
  nameSchema,
  optionalIdSchema,
  optionalNameSchema,
  parseInput,
  phoneSchema,
  textSchema,
} from '../../core/validation';
import { type DatabaseContext, getTimestamp, runCommand } from '../context';
import { students } from '../schema';
import { getStudent } from './getStudent';

export const studentSchema = z.object({
  id: optionalIdSchema,
  name: nameSchema,
  guardianName: optionalNameSchema,
  phone: phoneSchema,
  email: emailSchema,
  notes: textSchema,
});

/** Creates the student if `input.id` is null. Returns the student's id. */
export function saveStudent(context: DatabaseContext, input: z.input<typeof studentSchema>): string {
  const { id, ...fields } = parseInput(studentSchema, input);
  const values = { ...fields, searchText: buildStudentSearchText(fields) };

  return runCommand(context, (transaction) => {
    if (id !== null) {
      getStudent(transaction, id);
      transaction.db.update(students).set(values).where(eq(students.id, id)).run();
      return id;
    }
    const newId = transaction.createId();
    transaction.db
      .insert(students)
      .values({ ...values, id: newId, createdAt: getTimestamp(transaction) })
      .run();
    return newId;
  });
}
