import { and, eq, lt, sql } from 'drizzle-orm';

import { type Money, ZERO_AMOUNT } from '../../core/money';
import { normalizeSearchText } from '../../core/search';
import type { DatabaseContext } from '../context';
import { getRemainingSessionCounts } from '../packages/packageUsage';
import { students } from '../schema';
import { isVisibleStudent } from './getStudent';

export const STUDENT_FILTERS = ['active', 'owing', 'archived'] as const;
export type StudentFilter = (typeof STUDENT_FILTERS)[number];

export interface StudentListItem {
  id: string;
  name: string;
  guardianName: string;
  balance: Money;
  remainingSessionCount: number;
}

const FILTER_CONDITIONS = {
  active: eq(students.isArchived, false),
  // Includes archived students, whose debts stay visible.
  owing: lt(students.balance, ZERO_AMOUNT),
  archived: eq(students.isArchived, true),
};

/** Unsorted and unpaged: name order depends on the language, which SQLite cannot collate. */
export function listStudents(
  context: DatabaseContext,
  filter: StudentFilter,
  search: string,
): StudentListItem[] {
  const { id, name, guardianName, balance } = students;
  const rows = context.db
    .select({ id, name, guardianName, balance })
    .from(students)
    .where(
      and(
        isVisibleStudent,
        FILTER_CONDITIONS[filter],
        sql`instr(${students.searchText}, ${normalizeSearchText(search)}) > 0`,
      ),
    )
    .all();
  const sessionCounts = getRemainingSessionCounts(
    context,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, remainingSessionCount: sessionCounts.get(row.id) ?? 0 }));
}
