import { and, count, eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { classes, type Teacher, teachers } from '../schema';

export interface TeacherListItem extends Pick<Teacher, 'id' | 'name' | 'isArchived'> {
  classCount: number;
}

/** Unsorted and unpaged: name order depends on the language, which SQLite cannot collate. */
export function listTeachers({ db }: DatabaseContext): TeacherListItem[] {
  const { id, name, isArchived } = teachers;
  return db
    .select({ id, name, isArchived, classCount: count(classes.id) })
    .from(teachers)
    .leftJoin(classes, and(eq(classes.teacherId, id), eq(classes.isArchived, false)))
    .groupBy(id)
    .all();
}
