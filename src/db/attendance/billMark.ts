import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext, Transaction } from '../context';
import { appendDraftLine, getOrCreateOpenDraft, removeDraftLine } from '../invoices/drafts';
import { refreshPackageUsage } from '../packages/packageUsage';
import { type Attendance, attendances, invoiceLines, invoices, sessions } from '../schema';
import { type BillingPlan, type BillingRequest, planBilling } from './billingPlan';

type BillableMark = BillingRequest & { id: string };

/** The billing columns of a billable mark that nothing pays for. */
export const WAIVED_BILLING = {
  billingSource: 'waiver',
  studentPackageId: null,
  invoiceLineId: null,
} as const;

function getBillingPlan(transaction: Transaction, mark: BillableMark): BillingPlan {
  return requireRecord(planBilling(transaction, [mark])[0]);
}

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

/** Deducts or charges for a billable mark that nothing pays for yet. */
export function billMark(transaction: Transaction, mark: BillableMark): void {
  applyBillingPlan(transaction, mark, getBillingPlan(transaction, mark));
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
  for (const mark of sortedMarks) billMark(transaction, mark);
}

/** Returns the student's marks that are charged on a draft, oldest lesson first. */
export function listDraftCharges(
  { db }: DatabaseContext,
  studentId: string,
): { mark: Attendance; invoiceId: string; lineId: string }[] {
  return db
    .select({ mark: attendances, invoiceId: invoices.id, lineId: invoiceLines.id })
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .innerJoin(attendances, eq(attendances.invoiceLineId, invoiceLines.id))
    .where(and(eq(invoices.studentId, studentId), eq(invoices.status, 'draft')))
    .orderBy(invoiceLines.serviceDate, invoiceLines.position)
    .all();
}

/** Moves lessons that are charged on a draft to a package, as far as the student's packages allow. */
export function coverChargedLessons(transaction: Transaction, studentId: string): void {
  for (const { mark, invoiceId, lineId } of listDraftCharges(transaction, studentId)) {
    const plan = getBillingPlan(transaction, mark);
    if (plan.decision.source !== 'package') continue;
    applyBillingPlan(transaction, mark, plan);
    removeDraftLine(transaction, invoiceId, lineId);
  }
}
