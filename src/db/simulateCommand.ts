import { sql } from 'drizzle-orm';

import type { DatabaseContext, Transaction } from './context';
import { withStorageErrors } from './database';

/** Runs `body` and rolls it back, so that a preview comes from the same code as the save. */
export function simulateCommand<Result>(
  context: DatabaseContext,
  body: (transaction: Transaction) => Result,
): Result {
  return withStorageErrors(() => {
    context.db.run(sql`begin`);
    try {
      return body({ ...context, consequences: [] });
    } finally {
      context.db.run(sql`rollback`);
    }
  });
}
