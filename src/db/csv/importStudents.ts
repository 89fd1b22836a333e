import { z } from 'zod';

import { requireRecord } from '../../core/errors';
import { buildStudentSearchText } from '../../core/search';
import { type CsvStudent, csvStudentSchema } from '../../core/studentCsv';
import { planImport, type StoredStudent } from '../../core/studentImport';
import { parseInput } from '../../core/validation';
import { type DatabaseContext, getTimestamp, runCommand } from '../context';
import { linkSiblings } from '../families/linkSiblings';
import { insertRows } from '../insertRows';
import { students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';

/** Includes archived students. */
export function listStoredStudents({ db }: DatabaseContext): StoredStudent[] {
  const { id, name, guardianName, phone, email } = students;
  return db.select({ id, name, guardianName, phone, email }).from(students).where(isVisibleStudent).all();
}

function toStudentRow(student: CsvStudent, id: string, createdAt: string): typeof students.$inferInsert {
  const { name, guardianName, phone, email, isArchived } = student;
  // A student has one phone and one email, so the notes keep any others.
  const notes = `${student.notes}\n${student.otherContacts}`.trim();
  return {
    id,
    name,
    guardianName,
    phone,
    email,
    notes,
    isArchived,
    createdAt,
    searchText: buildStudentSearchText(student),
  };
}

/** Adds the students who are not duplicates and links their siblings. Returns how many were added. */
export function importStudents(context: DatabaseContext, input: CsvStudent[]): number {
  const csvStudents = parseInput(z.array(csvStudentSchema), input);

  return runCommand(context, (transaction) => {
    const { newStudents, siblingGroups } = planImport(csvStudents, listStoredStudents(transaction));
    const createdAt = getTimestamp(transaction);
    const rows = new Map(
      newStudents.map((student) => [student, toStudentRow(student, transaction.createId(), createdAt)]),
    );
    insertRows(transaction, students, [...rows.values()]);

    for (const group of siblingGroups) {
      const newIds = group.newStudents.map((student) => requireRecord(rows.get(student)).id);
      linkSiblings(transaction, [...group.storedStudentIds, ...newIds], group.newStudents[0]?.familyName);
    }
    return newStudents.length;
  });
}
