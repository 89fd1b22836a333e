import { sql } from 'drizzle-orm';

import { FIXTURE_TEXT, restoreContent } from '../../../tests/support/backups';
import { createWorkflowContext } from '../../../tests/support/context';
import { settleAccount } from '../accounts/settleAccount';
import { runTransaction } from '../context';
import { listLedgerViolations } from './verifyLedger';

const MINH_ID = `(select id from students where name = 'Nguyễn Minh')`;
const LUCIA_ID = `(select id from students where name = 'Lucía Ortega')`;

async function loadFixture() {
  return (await restoreContent(await createWorkflowContext(), FIXTURE_TEXT)).context;
}

test.each([
  ['balance differs', 'update students set balance = balance + 1'],
  ['outstanding amounts differ', `update invoices set paid_amount = 1 where number = 'INV-0001'`],
  ['refunds exceed payments', `update payments set amount = 60000 where kind = 'refund'`],
  ['invoice total differs', 'update invoice_lines set quantity = 2'],
  ['invoice status differs', `update invoices set status = 'paid' where number = 'INV-0001'`],
  ['invoice number is not below the counter', 'update profiles set next_invoice_number = 2'],
  ['payment is recorded on an invoice of another student', `update payments set student_id = ${MINH_ID}`],
  ['package usage differs', 'update student_packages set used_session_count = 0'],
  ['package was sold on a void invoice', `update invoices set status = 'void' where number = 'INV-0001'`],
  ['mark uses a package of another student', `update student_packages set student_id = ${MINH_ID}`],
  ['mark is charged on', `update invoices set student_id = ${LUCIA_ID} where status = 'draft'`],
  ['excused mark has no absence', 'delete from absences'],
  ['absence has no excused mark', `update absences set student_id = ${MINH_ID}`],
  ['cancelled session has marks', `update sessions set status = 'cancelled'`],
  ['students references a missing row of families', 'delete from families'],
])('"%s" is reported after: %s', async (violation, statement) => {
  const context = await loadFixture();
  context.db.run(sql`pragma foreign_keys = off`);

  context.db.run(sql.raw(statement));

  expect(listLedgerViolations(context)).toContainEqual(expect.stringContaining(violation));
});

test.each([-500_000, -50_000, 50_000, 500_000])(
  'settled accounts with an opening balance of %d are consistent',
  async (openingBalance) => {
    const context = await loadFixture();

    runTransaction(context, (transaction) => {
      const studentIds = context.db
        .values(sql`update students set opening_balance = ${openingBalance} returning id`)
        .flat();
      for (const studentId of studentIds) settleAccount(transaction, studentId);
    });

    expect(listLedgerViolations(context)).toEqual([]);
  },
);
