import { eq } from 'drizzle-orm';

import { addDays } from '../../core/dates';
import { leaveClass } from '../classes/enrollments';
import { type DatabaseContext, getToday, runCommand } from '../context';
import { students } from '../schema';
import { getStudent } from './getStudent';
import { listStudentClasses } from './listStudentClasses';

/** Ends the student's enrolments with yesterday as the last day, which has to be confirmed. */
export function archiveStudent(context: DatabaseContext, studentId: string): void {
  runCommand(context, (transaction) => {
    const { name } = getStudent(transaction, studentId);
    const classes = listStudentClasses(transaction, studentId);
    const date = addDays(getToday(transaction), -1);
    for (const { id: classId } of classes) leaveClass(transaction, { classId, studentId, date });

    const count = classes.filter(({ isArchived }) => !isArchived).length;
    if (count > 0) transaction.consequences.push({ code: 'studentLeavesClasses', values: { name, count } });
    transaction.db.update(students).set({ isArchived: true }).where(eq(students.id, studentId)).run();
  });
}

/** The enrolments that archiving ended stay ended. */
export function unarchiveStudent(context: DatabaseContext, studentId: string): void {
  runCommand(context, (transaction) => {
    getStudent(transaction, studentId);
    transaction.db.update(students).set({ isArchived: false }).where(eq(students.id, studentId)).run();
  });
}
