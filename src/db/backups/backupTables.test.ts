import { sql } from 'drizzle-orm';

import { FIXTURE_TEXT } from '../../../tests/support/backups';
import { createTestContext } from '../../../tests/support/context';
import { BACKUP_TABLES } from './backupTables';

test('every column of the migrated database is backed up, except those that belong to one phone', () => {
  const storedColumns = createTestContext()
    .db.values(
      sql`select tables.name || '.' || columns.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns where tables.type = 'table'`,
    )
    .flat();
  const backedUpColumns = BACKUP_TABLES.flatMap(({ name, columnNames }) =>
    columnNames.map((column) => `${name}.${column}`),
  );

  expect(storedColumns.filter((column) => !backedUpColumns.includes(column)).sort()).toEqual([
    'plans.notification_id',
    'unexported_changes.first_change_date',
    'unexported_changes.id',
  ]);
});

test('the version 1 fixture has rows of every table', () => {
  const fixtureTables = JSON.parse(FIXTURE_TEXT)
    .sections.filter(({ rows }) => rows?.length > 0)
    .map(({ table }) => table);

  expect(new Set(fixtureTables)).toEqual(new Set(BACKUP_TABLES.map(({ name }) => name)));
});
