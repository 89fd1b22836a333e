export type SqlValue = string | number | null;
export type SqlParameter = SqlValue | Uint8Array;

export interface SqlResult {
  columnNames: string[];
  rows: SqlValue[][];
}

/** A synchronous SQLite connection. Every statement is finalized before the call returns. */
export interface SqlConnection {
  executeStatement(sql: string, params: SqlParameter[]): SqlResult;
  close(): void;
}
