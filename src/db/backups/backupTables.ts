import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '../schema';

export interface BackupTable {
  name: string;
  table: SQLiteTable;
  columns: SQLiteColumn[];
  /** The SQL names of `columns`. */
  columnNames: string[];
}

/** What belongs to one phone. Every other table and column of the schema is backed up. */
const EXCLUDED_TABLES: SQLiteTable[] = [schema.unexportedChanges];
const EXCLUDED_COLUMNS: SQLiteColumn[] = [schema.plans.notificationId];

function describeTable(table: SQLiteTable): BackupTable {
  const columns = Object.values(getTableColumns(table)).filter(
    (column) => !EXCLUDED_COLUMNS.includes(column),
  );
  return {
    name: getTableName(table),
    table,
    columns,
    columnNames: columns.map(({ name }) => toSnakeCase(name)),
  };
}

export const BACKUP_TABLES: BackupTable[] = Object.values<unknown>(schema)
  .filter((value) => is(value, SQLiteTable))
  .filter((table) => !EXCLUDED_TABLES.includes(table))
  .map(describeTable);

export function getBackupTable(tableName: string): BackupTable {
  const backupTable = BACKUP_TABLES.find(({ name }) => name === tableName);
  if (!backupTable) throw new Error('A section names a table that is not in BACKUP_TABLES');
  return backupTable;
}
