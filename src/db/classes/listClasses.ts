import { and, countDistinct, eq, getTableColumns } from 'drizzle-orm';

import { matchesSearch } from '../../core/search';
import { type DatabaseContext, getToday } from '../context';
import { type Class, classes, enrollments } from '../schema';
import { hasNotEndedBefore } from './enrollments';

export const CLASS_FILTERS = ['active', 'archived'] as const;
export type ClassFilter = (typeof CLASS_FILTERS)[number];

export interface ClassListItem extends Class {
  studentCount: number;
}

/** Unsorted and unpaged: name order depends on the language, which SQLite cannot collate. */
export function listClasses(context: DatabaseContext, filter: ClassFilter, search: string): ClassListItem[] {
  return context.db
    .select({ ...getTableColumns(classes), studentCount: countDistinct(enrollments.studentId) })
    .from(classes)
    .leftJoin(enrollments, and(eq(enrollments.classId, classes.id), hasNotEndedBefore(getToday(context))))
    .where(eq(classes.isArchived, filter === 'archived'))
    .groupBy(classes.id)
    .all()
    .filter(({ name, subject }) => search === '' || matchesSearch(`${name} ${subject}`, search));
}
