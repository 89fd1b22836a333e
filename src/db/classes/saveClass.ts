import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { addDays, getLaterDate } from '../../core/dates';
import {
  amountSchema,
  dateSchema,
  durationSchema,
  idSchema,
  nameSchema,
  optionalDateSchema,
  optionalIdSchema,
  optionalNameSchema,
  parseInput,
  timeSchema,
  withCode,
} from '../../core/validation';
import { type DatabaseContext, getTimestamp, getToday, runCommand, type Transaction } from '../context';
import { type Class, classes, enrollments } from '../schema';
import { joinClass, leaveClass, listMemberIds, refreshClassStatuses } from './enrollments';
import { generateClassSessions } from './generateSessions';
import { getClass } from './getClass';
import { insertEarlierSessions, rescheduleClass } from './rescheduleClass';

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

export const classSchema = z
  .object({
    id: optionalIdSchema,
    name: nameSchema,
    subject: optionalNameSchema,
    color: colorSchema,
    teacherId: optionalIdSchema,
    studentIds: z.array(idSchema),
    durationMinutes: durationSchema,
    pricePerSession: amountSchema,
    location: optionalNameSchema,
    weekdays: z
      .array(z.literal([0, 1, 2, 3, 4, 5, 6]))
      .overwrite((weekdays) => [...new Set(weekdays)].sort()),
    startTime: timeSchema,
    startDate: dateSchema,
    endDate: optionalDateSchema,
    /** Also generates the sessions between a past `startDate` and today. */
    includesPastSessions: z.boolean().default(false),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    withCode('endBeforeStart', 'endDate'),
  );

export type ClassInput = z.input<typeof classSchema>;
type ClassValues = Omit<z.output<typeof classSchema>, 'id'>;

function createClass(
  transaction: Transaction,
  { studentIds, includesPastSessions, ...fields }: ClassValues,
): string {
  const firstDate = includesPastSessions
    ? fields.startDate
    : getLaterDate(fields.startDate, getToday(transaction));
  const classRecord = transaction.db
    .insert(classes)
    .values({
      ...fields,
      id: transaction.createId(),
      lastGeneratedDate: addDays(firstDate, -1),
      createdAt: getTimestamp(transaction),
    })
    .returning()
    .get();
  for (const studentId of studentIds)
    joinClass(transaction, { classId: classRecord.id, studentId, date: fields.startDate });
  generateClassSessions(transaction, classRecord);
  return classRecord.id;
}

/** Added students join today, and removed ones left yesterday. */
function updateMembers(
  transaction: Transaction,
  { id: classId, startDate }: Class,
  studentIds: string[],
): void {
  const today = getToday(transaction);
  const memberIds = listMemberIds(transaction, classId);
  for (const studentId of studentIds.filter((id) => !memberIds.includes(id))) {
    joinClass(transaction, { classId, studentId, date: getLaterDate(today, startDate) });
  }
  for (const studentId of memberIds.filter((id) => !studentIds.includes(id))) {
    leaveClass(transaction, { classId, studentId, date: addDays(today, -1) });
  }
}

function updateClass(
  transaction: Transaction,
  classId: string,
  { studentIds, includesPastSessions, ...fields }: ClassValues,
): string {
  const { db } = transaction;
  const previous = getClass(transaction, classId);
  // Dates that have already passed are generated under the previous recurrence.
  generateClassSessions(transaction, previous);
  db.update(classes).set(fields).where(eq(classes.id, classId)).run();
  const current = getClass(transaction, classId);
  rescheduleClass(transaction, previous, current);

  if (current.startDate < previous.startDate) {
    const joinedAtStart = and(eq(enrollments.classId, classId), eq(enrollments.joinDate, previous.startDate));
    db.update(enrollments).set({ joinDate: current.startDate }).where(joinedAtStart).run();
    if (includesPastSessions) insertEarlierSessions(transaction, previous, current);
    refreshClassStatuses(transaction, classId, current.startDate);
  }
  updateMembers(transaction, current, studentIds);
  return classId;
}

/** Creates the class if `input.id` is null, and brings its sessions in line. Returns the class's id. */
export function saveClass(context: DatabaseContext, input: ClassInput): string {
  const { id, ...values } = parseInput(classSchema, input);
  return runCommand(context, (transaction) =>
    id === null ? createClass(transaction, values) : updateClass(transaction, id, values),
  );
}
