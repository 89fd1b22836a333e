import type { DatabaseContext } from './context';
import { classes, students, teachers } from './schema';
import { isVisibleStudent } from './students/getStudent';

/** A record that a picker can offer. Archived ones are included so that a saved selection keeps its name. */
export interface RecordOption {
  id: string;
  name: string;
  detail: string;
  isArchived: boolean;
}

export function listStudentOptions({ db }: DatabaseContext): RecordOption[] {
  const { id, name, guardianName: detail, isArchived } = students;
  return db.select({ id, name, detail, isArchived }).from(students).where(isVisibleStudent).all();
}

export function listTeacherOptions({ db }: DatabaseContext): RecordOption[] {
  const { id, name, email: detail, isArchived } = teachers;
  return db.select({ id, name, detail, isArchived }).from(teachers).all();
}

export function listClassOptions({ db }: DatabaseContext): RecordOption[] {
  const { id, name, subject: detail, isArchived } = classes;
  return db.select({ id, name, detail, isArchived }).from(classes).all();
}
