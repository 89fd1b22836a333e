import { sql } from 'drizzle-orm';

import { createTestContext } from '../../../tests/support/context';
import { createStudent } from '../../../tests/support/records';
import { parseStudentCsv } from '../../core/studentCsv';
import { listStudents } from '../students/listStudents';
import { listStudentExportRows } from './exportRows';
import { importStudents } from './importStudents';

const HEADER = 'Name,TutorBird Family ID,Parent Contact 1 Email\n';
const SIBLINGS = `${HEADER}Lucía,fml_1,elena@example.com\nPablo,fml_1,elena@example.com\nTheo,fml_2,`;

const importText = (context, text) => importStudents(context, parseStudentCsv(text).students);
const listFamilyIds = (context) => listStudentExportRows(context).map(({ familyId }) => familyId);

test('siblings become a family and an only child does not', () => {
  const context = createTestContext();

  importText(context, SIBLINGS);

  const familyIds = listFamilyIds(context);
  expect(familyIds).toEqual([expect.any(String), familyIds[0], null]);
});

test('a new sibling joins the student imported earlier', () => {
  const context = createTestContext();
  importText(context, `${HEADER}Lucía,fml_1,elena@example.com`);

  importText(context, SIBLINGS);

  const familyIds = listFamilyIds(context);
  expect(familyIds).toEqual([expect.any(String), familyIds[0], null]);
});

test('importing the same file twice adds nobody', () => {
  const context = createTestContext();

  expect([importText(context, SIBLINGS), importText(context, SIBLINGS)]).toEqual([3, 0]);
});

test('a repeated row is imported once', () => {
  expect(importText(createTestContext(), 'Name\nAna Ruiz\nANA  RUIZ')).toBe(1);
});

test.each([
  ['the same phone without its country code', 'Ana Ruiz,600111222', 0],
  ['no contact to compare', 'ana ruiz,', 0],
  ['a different phone', 'Ana Ruiz,699888777', 1],
])('a namesake with %s (%s) adds %d students', (_, row, expectedCount) => {
  const context = createTestContext();
  createStudent(context, { name: 'Ana Ruiz', phone: '+34 600 11 12 22' });

  expect(importText(context, `Name,Phone\n${row}`)).toBe(expectedCount);
});

test('an imported student can be found by search', () => {
  const context = createTestContext();

  importText(context, 'Name\nĐặng Minh');

  expect(listStudents(context, 'active', 'dang')).toHaveLength(1);
});

test('further contacts are kept in the notes', () => {
  const context = createTestContext();

  importText(context, 'Name,Notes,Phone\nAna,Piano,0901234567 ::: 0907654321');

  expect(listStudentExportRows(context)).toMatchObject([{ phone: '0901234567', notes: 'Piano\n0907654321' }]);
});

test('a failure after the students are inserted imports nobody', () => {
  const context = createTestContext();
  context.db.run(
    sql`create trigger fail_family before insert on families begin select raise(fail, 'disk full'); end`,
  );

  expect(() => importText(context, SIBLINGS)).toThrow('storageFailed');
  expect(listStudentExportRows(context)).toEqual([]);
});

test('the largest list is imported whole', () => {
  const context = createTestContext();

  importText(context, `Name\n${Array.from({ length: 5000 }, (_, index) => `Student ${index}`).join('\n')}`);

  expect(listStudentExportRows(context)).toHaveLength(5000);
});
