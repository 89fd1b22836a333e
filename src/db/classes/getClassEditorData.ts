import { eq } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { type Class, classes } from '../schema';
import { listMemberIds } from './enrollments';
import { getClass } from './getClass';

export interface ClassEditorData {
  /** Null while the class is being created. */
  savedClass: (Class & { studentIds: string[] }) | null;
  usedColors: string[];
}

export function getClassEditorData(context: DatabaseContext, classId: string | null): ClassEditorData {
  const activeClasses = context.db
    .select({ color: classes.color })
    .from(classes)
    .where(eq(classes.isArchived, false))
    .all();
  return {
    savedClass:
      classId === null
        ? null
        : { ...getClass(context, classId), studentIds: listMemberIds(context, classId) },
    usedColors: activeClasses.map(({ color }) => color),
  };
}
