import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { classes } from './classes';
import { flagColumn, idColumn, optionalTextColumn } from './columns';
import { students } from './people';

export const plans = sqliteTable(
  'plans',
  {
    id: idColumn(),
    title: text().notNull(),
    body: optionalTextColumn(),
    dueDate: text(),
    dueTime: text(),
    classId: text().references(() => classes.id, { onDelete: 'set null' }),
    studentId: text().references(() => students.id),
    hasReminder: flagColumn(),
    isDone: flagColumn(),
    /** Belongs to this device. Not backed up. */
    notificationId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('plans_due').on(table.isDone, table.dueDate),
    index('plans_created').on(table.isDone, table.createdAt),
    index('plans_class').on(table.classId),
    index('plans_student').on(table.studentId),
    check('plans_due_time', sql`${table.dueTime} is null or ${table.dueDate} is not null`),
  ],
);
