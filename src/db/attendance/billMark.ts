import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { Transaction } from '../context';
import { appendDraftLine, getOrCreateOpenDraft } from '../invoices/drafts';
import { refreshPackageUsage } from '../packages/packageUsage';
import { type Attendance, attendances, sessions } from '../schema';
import { type BillingPlan, type BillingRequest, planBilling } from './billingPlan';

type BillableMark = BillingRequest & { id: string };

/** The billing columns of a billable mark that nothing pays for. */
export const WAIVED_BILLING = {
  billingSource: 'waiver',
  studentPackageId: null,
  invoiceLineId: null,
} as const;

function applyBillingPlan(
  transaction: Transaction,
  mark: BillableMark,
  { decision, classId, description, lessonDate }: BillingPlan,
): void {
  const studentPackageId = decision.source === 'package' ? decision.packageId : null;
  const invoiceLineId =
    decision.source === 'invoice_line'
      ? appendDraftLine(transaction, {
          invoiceId: getOrCreateOpenDraft(transaction, mark.studentId).id,
          kind: 'session',
          description,
          quantity: 1,
          unitPrice: decision.price,
          classId,
          serviceDate: lessonDate,
        })
      : null;
  transaction.db
    .update(attendances)
    .set({ billingSource: decision.source, studentPackageId, invoiceLineId })
    .where(eq(attendances.id, mark.id))
    .run();
  if (studentPackageId !== null) refreshPackageUsage(transaction, studentPackageId);
}

/** Deducts or charges for billable marks that nothing pays for yet, in their order. */
export function billMarks(transaction: Transaction, marks: BillableMark[]): void {
  const plans = planBilling(transaction, marks);
  marks.forEach((mark, index) => applyBillingPlan(transaction, mark, requireRecord(plans[index])));
}

/** Detaches the matching marks from their package or line. Returns them as they were. */
export function waiveMarks({ db }: Transaction, filter: SQL): Attendance[] {
  const marks = db.select().from(attendances).where(filter).all();
  if (marks.length > 0) db.update(attendances).set(WAIVED_BILLING).where(filter).run();
  return marks;
}

/** Bills marks whose package was revoked, oldest lesson first. */
export function rebillMarks(transaction: Transaction, marks: Attendance[]): void {
  if (marks.length === 0) return;
  transaction.consequences.push({ code: 'lessonsRebilled', values: { count: marks.length } });
  const sortedMarks = transaction.db
    .select(getTableColumns(attendances))
    .from(attendances)
    .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
    .where(
      inArray(
        attendances.id,
        marks.map(({ id }) => id),
      ),
    )
    .orderBy(sessions.startsAt)
    .all();
  billMarks(transaction, sortedMarks);
}
