import { eq, inArray, sql } from 'drizzle-orm';

import type { LocalMonth } from '../../core/dates';
import { sumAmounts } from '../../core/money';
import { monthSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { appendDraftLine, createDraft, getOrCreateOpenDraft, refreshDraftTotal } from '../invoices/drafts';
import { invoiceLines, invoices, monthlyFeeCharges } from '../schema';
import { selectNextSequence } from '../sequence';
import { type DueFee, listFeesOfMonth } from './dueFees';
import { isDueDraft, listSplitDrafts, type SplitDraft } from './splitDrafts';

function recordFee(
  { db, createId }: Transaction,
  { studentId, classId, month }: DueFee,
  invoiceLineId: string | null,
): void {
  db.insert(monthlyFeeCharges).values({ id: createId(), studentId, classId, month, invoiceLineId }).run();
}

/** Adds `fee` to the draft `invoiceId`. */
export function billMonthlyFee(transaction: Transaction, fee: DueFee, invoiceId: string): void {
  const lineId = appendDraftLine(transaction, {
    invoiceId,
    kind: 'monthly_fee',
    description: fee.className,
    quantity: 1,
    unitPrice: fee.amount,
    classId: fee.classId,
    serviceDate: `${fee.month}-01`,
  });
  recordFee(transaction, fee, lineId);
}

/** Appends the later lines of `draft` to the draft `targetId`, in their order. */
function moveLaterLines(transaction: Transaction, draft: SplitDraft, targetId: string): void {
  const firstPosition = selectNextSequence(invoiceLines.position, eq(invoiceLines.invoiceId, targetId));
  transaction.db
    .update(invoiceLines)
    .set({ invoiceId: targetId, position: sql`${invoiceLines.position} + ${firstPosition}` })
    .where(
      inArray(
        invoiceLines.id,
        draft.laterLines.map(({ id }) => id),
      ),
    )
    .run();
  refreshDraftTotal(transaction, draft.id);
  refreshDraftTotal(transaction, targetId);
}

function deferLaterLines(transaction: Transaction, drafts: SplitDraft[]): void {
  const laterDraftIds = new Map(
    drafts
      .filter((draft) => draft.number === null && !isDueDraft(draft))
      .map(({ studentId, id }) => [studentId, id]),
  );
  for (const draft of drafts.filter((item) => isDueDraft(item) && item.laterLines.length > 0)) {
    const targetId = laterDraftIds.get(draft.studentId) ?? createDraft(transaction, draft.studentId).id;
    laterDraftIds.set(draft.studentId, targetId);
    moveLaterLines(transaction, draft, targetId);
  }
}

/**
 * Bills the fees due for `month`, moves lines dated after it to a later draft, and tags the drafts to
 * send. Repeating it bills nothing again, and moves only the lessons that were charged in between.
 */
export function prepareMonthEnd(context: DatabaseContext, input: LocalMonth): void {
  const month = parseInput(monthSchema, input);
  runCommand(context, (transaction) => {
    for (const fee of listFeesOfMonth(transaction, month))
      billMonthlyFee(transaction, fee, getOrCreateOpenDraft(transaction, fee.studentId).id);
    const drafts = listSplitDrafts(transaction, month);
    deferLaterLines(transaction, drafts);
    transaction.db
      .update(invoices)
      .set({ billingMonth: month })
      .where(
        inArray(
          invoices.id,
          drafts.filter(isDueDraft).map(({ id }) => id),
        ),
      )
      .run();
  });
}

/** Records the fees due for `month` as not to be billed, such as those collected before the app was used. */
export function waiveMonthlyFees(context: DatabaseContext, input: LocalMonth): void {
  const month = parseInput(monthSchema, input);
  runCommand(context, (transaction) => {
    const fees = listFeesOfMonth(transaction, month);
    if (fees.length === 0) return;
    const amount = sumAmounts(fees.map((fee) => fee.amount));
    transaction.consequences.push({ code: 'monthlyFeesWaived', values: { count: fees.length, amount } });
    for (const fee of fees) recordFee(transaction, fee, null);
  });
}
