import { and, eq } from 'drizzle-orm';

import { addMonths } from '../../core/dates';
import type { DatabaseContext } from '../context';
import { type Class, classes, type Teacher } from '../schema';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { getTeacher } from './getTeacher';
import { findTaughtMonth, isTaughtBy } from './taughtSessions';
import { listTeacherMonths, type TeacherMonth } from './teacherPay';

const RECENT_SESSION_COUNT = 5;

export interface TeacherDetail {
  teacher: Teacher;
  classes: Class[];
  months: TeacherMonth[];
  hasEarlierMonths: boolean;
  recentSessions: SessionSummary[];
}

/** `months` spans the `monthCount` calendar months that end with the teacher's last taught session. */
export function getTeacherDetail(
  context: DatabaseContext,
  teacherId: string,
  monthCount: number,
): TeacherDetail {
  const teacher = getTeacher(context, teacherId);
  const assignedClasses = context.db
    .select()
    .from(classes)
    .where(and(eq(classes.teacherId, teacherId), eq(classes.isArchived, false)))
    .all();
  const firstMonth = findTaughtMonth(context, teacherId, 'first');
  const lastMonth = findTaughtMonth(context, teacherId, 'last');
  if (firstMonth === null || lastMonth === null) {
    return { teacher, classes: assignedClasses, months: [], hasEarlierMonths: false, recentSessions: [] };
  }

  const firstListedMonth = addMonths(lastMonth, 1 - monthCount);
  return {
    teacher,
    classes: assignedClasses,
    months: listTeacherMonths(context, teacher, firstListedMonth, lastMonth),
    hasEarlierMonths: firstMonth < firstListedMonth,
    recentSessions: listSessions(context, {
      filter: isTaughtBy(teacherId),
      isNewestFirst: true,
      limit: RECENT_SESSION_COUNT,
    }),
  };
}
