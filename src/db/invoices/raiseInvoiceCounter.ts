import { sql } from 'drizzle-orm';

import type { DatabaseContext } from '../context';
import { profiles } from '../schema';

/** Never lowers the counter, so that a number that was sent to a family is not used again. */
export function raiseInvoiceCounter({ db }: DatabaseContext, nextInvoiceNumber: number): void {
  db.update(profiles)
    .set({ nextInvoiceNumber: sql`max(${profiles.nextInvoiceNumber}, ${nextInvoiceNumber})` })
    .run();
}
