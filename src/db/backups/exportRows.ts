import { sql } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { countRows } from '../rowCounts';
import { BACKUP_TABLES, type BackupTable } from './backupTables';

export interface RowBatch {
  /** An array with one array of values per row. */
  rowsJson: string;
  rowCount: number;
  lastRowId: number;
}

const MAX_BATCH_ROW_COUNT = 2500;
const MAX_BATCH_LENGTH = 2_000_000;

export function countBackupRows(context: DatabaseContext): number {
  return BACKUP_TABLES.reduce((sum, { table }) => sum + countRows(context, table), 0);
}

/** Returns the number of rows that this connection has written. Equal counts enclose a consistent read. */
export function getChangeCount({ db }: DatabaseContext): number {
  return db.get<{ changeCount: number }>(sql`select total_changes() as changeCount`).changeCount;
}

/** Returns the rows after `previousRowId`, serialized by SQLite so that no value crosses into JavaScript singly. */
export function readRowBatch(
  context: DatabaseContext,
  backupTable: BackupTable,
  previousRowId: number,
  limit = MAX_BATCH_ROW_COUNT,
): RowBatch {
  const columns = sql.join(backupTable.columnNames.map(sql.identifier), sql`, `);
  const batch = context.db.get<RowBatch>(sql`
    select json_group_array(json_array(${columns})) as rowsJson, count(*) as rowCount, max(row_id) as lastRowId
    from (
      select rowid as row_id, ${columns} from ${backupTable.table}
      where rowid > ${previousRowId} order by rowid limit ${limit}
    )`);
  const isOversized = batch.rowsJson.length > MAX_BATCH_LENGTH && batch.rowCount > 1;
  return isOversized
    ? readRowBatch(context, backupTable, previousRowId, Math.ceil(batch.rowCount / 4))
    : batch;
}
