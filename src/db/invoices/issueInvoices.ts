import { type DatabaseContext, runCommand } from '../context';
import { issueInvoice } from './issueInvoice';

/** Issues drafts that were sent together: all of them or, on failure, none. */
export function issueInvoices(context: DatabaseContext, invoiceIds: string[]): void {
  runCommand(context, (transaction) => {
    for (const invoiceId of invoiceIds) issueInvoice(transaction, invoiceId);
  });
}
