import { eq, inArray, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import type { LocalMonth } from '../../core/dates';
import { sumAmounts } from '../../core/money';
import { monthSchema, parseInput } from '../../core/validation';
import { type DatabaseContext, runCommand, type Transaction } from '../context';
import { calculateDraftTotal, createDraft } from '../invoices/drafts';
import { invoiceLines, invoices } from '../schema';
import { selectNextSequence } from '../sequence';
import { insertFeeCharges, insertFeeLines } from './billFees';
import { type DueFee, listFeesOfMonth } from './dueFees';
import { isDueDraft, listSplitDrafts, type SplitDraft } from './splitDrafts';

// Each step works on all drafts at once, because the commands for a single draft reread it for every line.

/** Returns a function that gives a student's oldest unnumbered draft among `drafts`, creating one if needed. */
function createDraftResolver(transaction: Transaction, drafts: SplitDraft[]): (studentId: string) => string {
  const openDrafts = groupBy(
    drafts.filter(({ number }) => number === null),
    ({ studentId }) => studentId,
  );
  const draftIds = new Map([...openDrafts].map(([studentId, [oldest]]) => [studentId, oldest?.id]));
  return (studentId) => {
    const draftId = draftIds.get(studentId) ?? createDraft(transaction, studentId).id;
    draftIds.set(studentId, draftId);
    return draftId;
  };
}

function billFees(transaction: Transaction, month: LocalMonth, fees: DueFee[]): void {
  const resolveDraftId = createDraftResolver(transaction, listSplitDrafts(transaction, month));
  insertFeeLines(
    transaction,
    fees.map((fee) => ({ ...fee, invoiceId: resolveDraftId(fee.studentId) })),
  );
}

/** Appends the later lines of each due draft to a draft that is not due, in their order. */
function deferLaterLines(transaction: Transaction, drafts: SplitDraft[]): void {
  const resolveDraftId = createDraftResolver(
    transaction,
    drafts.filter((draft) => !isDueDraft(draft)),
  );
  for (const { studentId, laterLines } of drafts.filter(isDueDraft)) {
    if (laterLines.length === 0) continue;
    const invoiceId = resolveDraftId(studentId);
    const nextPosition = selectNextSequence(invoiceLines.position, eq(invoiceLines.invoiceId, invoiceId));
    transaction.db
      .update(invoiceLines)
      .set({ invoiceId, position: sql`${invoiceLines.position} + ${nextPosition}` })
      .where(
        inArray(
          invoiceLines.id,
          laterLines.map(({ id }) => id),
        ),
      )
      .run();
  }
}

function refreshTotals({ db }: Transaction, drafts: SplitDraft[]): void {
  for (const draft of drafts) {
    const totalAmount = calculateDraftTotal([...draft.dueLines, ...draft.laterLines], draft.discountAmount);
    if (totalAmount !== draft.totalAmount)
      db.update(invoices).set({ totalAmount }).where(eq(invoices.id, draft.id)).run();
  }
}

/**
 * Bills the fees due for `month`, moves lines dated after it to a later draft, and tags the drafts to
 * send. Repeating it bills nothing again, and moves only the lessons that were charged in between.
 */
export function prepareMonthEnd(context: DatabaseContext, input: LocalMonth): void {
  const month = parseInput(monthSchema, input);
  runCommand(context, (transaction) => {
    const fees = listFeesOfMonth(transaction, month);
    if (fees.length > 0) billFees(transaction, month, fees);
    deferLaterLines(transaction, listSplitDrafts(transaction, month));

    const drafts = listSplitDrafts(transaction, month);
    refreshTotals(transaction, drafts);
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
    insertFeeCharges(transaction, fees);
  });
}
