import { type SQL, sql } from 'drizzle-orm';

import { ISSUED_STATUSES } from '../../core/invoices';
import type { DatabaseContext } from '../context';

export interface LedgerInvariant {
  violation: string;
  /** Selects the id of each row that violates the invariant. */
  query: SQL;
}

const accounts = sql`(
  select students.id, balance, opening_balance,
    coalesce(net_payments, 0) as net_payments, coalesce(billed, 0) as billed, coalesce(outstanding, 0) as outstanding
  from students
  left join (
    select student_id, total(iif(kind = 'refund', -amount, amount)) as net_payments from payments group by student_id
  ) as received on received.student_id = students.id
  left join (
    select student_id, total(total_amount) as billed, total(total_amount - paid_amount) as outstanding
    from invoices where status in ${ISSUED_STATUSES} group by student_id
  ) as issued on issued.student_id = students.id
)`;

/** The invariants that span rows. CHECK constraints and unique indexes enforce the others. */
export const LEDGER_INVARIANTS: LedgerInvariant[] = [
  {
    violation: 'balance differs from opening balance + payments - refunds - issued totals',
    query: sql`select id from ${accounts} where balance <> opening_balance + net_payments - billed`,
  },
  {
    // Debt that is not outstanding on an invoice can only be the unpaid part of the opening debt.
    violation: 'outstanding amounts differ from the debt',
    query: sql`select id from ${accounts}
      where max(0, -balance) - outstanding not between 0 and max(0, -opening_balance)`,
  },
  {
    violation: 'refunds exceed payments',
    query: sql`select id from ${accounts} where max(0, opening_balance) + net_payments < 0`,
  },
  {
    violation: 'invoice total differs from its lines less its discount',
    query: sql`select id from invoices where total_amount <> max(0, (
      select total(quantity * unit_price) from invoice_lines where invoice_id = invoices.id
    ) - discount_amount)`,
  },
  {
    violation: 'invoice status differs from its paid amount',
    query: sql`select id from invoices where iif(
      status in ${ISSUED_STATUSES},
      status <> case paid_amount when total_amount then 'paid' when 0 then 'issued' else 'partially_paid' end,
      paid_amount <> 0
    )`,
  },
  {
    violation: 'invoice number is not below the counter',
    query: sql`select id from invoices
      where cast(substr(number, length('INV-') + 1) as integer) >= (select next_invoice_number from profiles)`,
  },
  {
    violation: 'payment is recorded on an invoice of another student',
    query: sql`select payments.id from payments join invoices on invoices.id = payments.invoice_id
      where invoices.student_id <> payments.student_id`,
  },
  {
    violation: 'package usage differs from its marks',
    query: sql`select id from student_packages
      where used_session_count <> (select count(*) from attendances where student_package_id = student_packages.id)`,
  },
  {
    violation: 'package was sold on a void invoice or to another student',
    query: sql`select student_packages.id from student_packages
      cross join invoice_lines on invoice_lines.id = student_packages.invoice_line_id
      cross join invoices on invoices.id = invoice_lines.invoice_id
      where invoices.status = 'void' or invoices.student_id <> student_packages.student_id`,
  },
  {
    violation: 'mark uses a package of another student',
    query: sql`select attendances.id from student_packages
      cross join attendances on attendances.student_package_id = student_packages.id
      where attendances.student_id <> student_packages.student_id`,
  },
  {
    violation: 'mark is charged on a void invoice, to another student or on a line that is not a session',
    query: sql`select attendances.id from invoices
      cross join invoice_lines on invoice_lines.invoice_id = invoices.id
      cross join attendances on attendances.invoice_line_id = invoice_lines.id
      where invoices.status = 'void' or invoices.student_id <> attendances.student_id or invoice_lines.kind <> 'session'`,
  },
  {
    violation: 'excused mark has no absence',
    query: sql`select id from attendances
      where mark = 'absent_excused' and not exists (select 1 from absences where attendance_id = attendances.id)`,
  },
  {
    violation: 'absence has no excused mark of its student',
    query: sql`select absences.id from absences cross join attendances on attendances.id = absences.attendance_id
      where attendances.mark <> 'absent_excused' or attendances.student_id <> absences.student_id`,
  },
  {
    violation: 'cancelled session has marks',
    query: sql`select id from sessions
      where status = 'cancelled' and exists (select 1 from attendances where session_id = sessions.id)`,
  },
];

/** Returns a description of the first row that violates the invariant, if there is one. */
export function findLedgerViolation(
  { db }: DatabaseContext,
  { violation, query }: LedgerInvariant,
): string | undefined {
  const [row] = db.values<[string]>(sql`${query} limit 1`);
  return row && `${violation}: id ${row[0]}`;
}

export function listForeignKeyViolations({ db }: DatabaseContext, tableName: string): string[] {
  return db
    .values<[string]>(sql`select distinct parent from pragma_foreign_key_check(${tableName})`)
    .map(([parentName]) => `${tableName} references a missing row of ${parentName}`);
}

/** Returns a description of each invariant that the stored state violates, dangling references included. */
export function listLedgerViolations(context: DatabaseContext): string[] {
  const tableNames = context.db
    .values<[string]>(sql`select name from sqlite_schema where type = 'table'`)
    .flat();
  return [
    ...tableNames.flatMap((tableName) => listForeignKeyViolations(context, tableName)),
    ...LEDGER_INVARIANTS.flatMap((invariant) => findLedgerViolation(context, invariant) ?? []),
  ];
}
