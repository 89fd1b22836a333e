import { eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Teacher, teachers } from '../schema';

export function getTeacher({ db }: DatabaseContext, teacherId: string): Teacher {
  return requireRecord(db.select().from(teachers).where(eq(teachers.id, teacherId)).get());
}

/** For an editor, which has no id while it creates a teacher. */
export function getOptionalTeacher(context: DatabaseContext, teacherId: string | null): Teacher | null {
  return teacherId === null ? null : getTeacher(context, teacherId);
}
