import { loadSqlite } from '../../dev/standIns/sqlite';

let sqlite;

export async function initializeSqlite() {
  sqlite = await loadSqlite();
}

export function getSqlite() {
  return sqlite;
}
