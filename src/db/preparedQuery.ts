import type { Database } from './database';

/**
 * Builds a query once per database, with `sql.placeholder` for its parameters. Drizzle takes longer to
 * build a small query than SQLite takes to run it. The result holds SQL text and no native statement.
 */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => { prepare(): Query },
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db).prepare();
    queries.set(db, query);
    return query;
  };
}
