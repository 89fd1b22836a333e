import { sql } from 'drizzle-orm';

import { createTransaction, type DatabaseContext, type Transaction } from './context';
import { withStorageErrors } from './database';

/** Runs `body` and rolls it back, so that a preview comes from the same code as the save. */
export function simulateCommand<Result>(
  context: DatabaseContext,
  body: (transaction: Transaction) => Result,
): Result {
  return withStorageErrors(() => {
    context.db.run(sql`begin`);
    try {
      return body(createTransaction(context));
    } finally {
      context.db.run(sql`rollback`);
    }
  });
}
