import { eq } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { type DatabaseContext, runCommand } from '../context';
import { teachers } from '../schema';
import { getTeacher } from './getTeacher';
import { findTaughtMonth } from './taughtSessions';

/** An archived teacher is left out of pickers, and keeps their classes and sessions. */
export function setTeacherArchived(context: DatabaseContext, teacherId: string, isArchived: boolean): void {
  runCommand(context, (transaction) => {
    getTeacher(transaction, teacherId);
    transaction.db.update(teachers).set({ isArchived }).where(eq(teachers.id, teacherId)).run();
  });
}

/** Leaves the teacher's classes and sessions unassigned. Throws teacherHasTaught if they have taught a session. */
export function deleteTeacher(context: DatabaseContext, teacherId: string): void {
  runCommand(context, (transaction) => {
    const { name } = getTeacher(transaction, teacherId);
    if (findTaughtMonth(transaction, teacherId, 'first') !== null)
      throw new AppError('teacherHasTaught', { values: { name } });
    transaction.consequences.push({ code: 'teacherDeleted', values: { name } });
    transaction.db.delete(teachers).where(eq(teachers.id, teacherId)).run();
  });
}
