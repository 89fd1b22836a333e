import { groupBy } from './collections';
import type { CsvStudent } from './studentCsv';

type Contacts = Pick<CsvStudent, 'name' | 'guardianName' | 'phone' | 'email'>;

export interface StoredStudent extends Contacts {
  id: string;
}

export interface Duplicate {
  student: CsvStudent;
  /** Null if the row repeats an earlier row of the file. */
  storedStudentId: string | null;
}

interface SiblingGroup {
  newStudents: CsvStudent[];
  storedStudentIds: string[];
}

export interface ImportPlan {
  newStudents: CsvStudent[];
  duplicates: Duplicate[];
  siblingGroups: SiblingGroup[];
}

/** Enough to tell numbers apart, without a country code or trunk prefix. */
const COMPARED_PHONE_DIGIT_COUNT = 9;

/** Accents are kept: Hà and Hạ are different names. */
function toTextKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function listContactKeys({ guardianName, phone, email }: Contacts): string[] {
  return [
    toTextKey(guardianName),
    phone.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGIT_COUNT),
    toTextKey(email),
  ];
}

/** Namesakes are one person if they share a contact, or if no kind of contact is known for both. */
function isSamePerson(leftKeys: string[], rightKeys: string[]): boolean {
  const comparisons = leftKeys.flatMap((key, index) =>
    key && rightKeys[index] ? [key === rightKeys[index]] : [],
  );
  return comparisons.length === 0 || comparisons.includes(true);
}

function listSiblingGroups(newStudents: CsvStudent[], duplicates: Duplicate[]): SiblingGroup[] {
  const duplicatesByFamily = groupBy(duplicates, ({ student }) => student.familyKey);
  return [...groupBy(newStudents, ({ familyKey }) => familyKey)]
    .filter(([familyKey]) => familyKey !== '')
    .map(([familyKey, members]) => ({
      newStudents: members,
      storedStudentIds: (duplicatesByFamily.get(familyKey) ?? []).flatMap(
        ({ storedStudentId }) => storedStudentId ?? [],
      ),
    }))
    .filter((group) => group.newStudents.length + group.storedStudentIds.length > 1);
}

/** Decides which rows of a file become students, and which of them are siblings. */
export function planImport(
  csvStudents: readonly CsvStudent[],
  storedStudents: readonly StoredStudent[],
): ImportPlan {
  const storedByName = groupBy(
    storedStudents.map((student) => ({ ...student, contactKeys: listContactKeys(student) })),
    ({ name }) => toTextKey(name),
  );
  const rowKeys = new Set<string>();
  const newStudents: CsvStudent[] = [];
  const duplicates: Duplicate[] = [];

  for (const student of csvStudents) {
    const nameKey = toTextKey(student.name);
    const contactKeys = listContactKeys(student);
    const stored = storedByName
      .get(nameKey)
      ?.find((namesake) => isSamePerson(namesake.contactKeys, contactKeys));
    // Within a file, namesakes that differ in any detail are listed on purpose.
    const rowKey = JSON.stringify([nameKey, contactKeys, toTextKey(student.notes)]);
    if (stored || rowKeys.has(rowKey)) duplicates.push({ student, storedStudentId: stored?.id ?? null });
    else newStudents.push(student);
    rowKeys.add(rowKey);
  }
  return { newStudents, duplicates, siblingGroups: listSiblingGroups(newStudents, duplicates) };
}
