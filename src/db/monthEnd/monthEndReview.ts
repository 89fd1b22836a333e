import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { addMonths, getEarlierDate, type LocalMonth } from '../../core/dates';
import { getInvoiceTotal, ISSUED_STATUSES, type LineKind } from '../../core/invoices';
import { type Money, sumAmounts, ZERO_AMOUNT } from '../../core/money';
import { type DatabaseContext, getNow } from '../context';
import { countRows } from '../rowCounts';
import { families, invoices, sessions, students } from '../schema';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { hasRoster } from '../sessions/roster';
import { isScheduledSession } from '../sessions/sessionExpressions';
import { isVisibleStudent } from '../students/getStudent';
import { type DueFee, listDueFees } from './dueFees';
import { isDueDraft, listSplitDrafts, type SplitDraft } from './splitDrafts';

/** What one student is billed for the month, either still to send or already sent. */
export interface StudentBill {
  studentId: string;
  studentName: string;
  /** Siblings share both; a student without a family has their own id and name. */
  recipientId: string;
  recipientName: string;
  isSent: boolean;
  /** Empty while the student only has fees that are not on a draft yet. */
  invoiceIds: string[];
  /** Empty once sent. */
  lines: { kind: LineKind; description: string }[];
  laterLineCount: number;
  totalAmount: Money;
}

export interface MonthEndReview {
  bills: StudentBill[];
  dueFeeCount: number;
  /** Earlier months with fees that were never billed, oldest first. */
  unbilledMonths: LocalMonth[];
  unmarkedSessionCount: number;
  /** The latest of the unmarked sessions. */
  unmarkedSessions: SessionSummary[];
}

type BillContent = Pick<StudentBill, 'isSent' | 'invoiceIds' | 'lines' | 'laterLineCount' | 'totalAmount'>;

const MAX_LISTED_SESSION_COUNT = 3;

/** Totals the drafts as prepareMonthEnd would leave them: `fees` go on the oldest unnumbered one. */
function projectBill(drafts: SplitDraft[], fees: DueFee[]): BillContent {
  const feeLines = fees.map(({ className, amount }) => ({
    kind: 'monthly_fee' as const,
    description: className,
    quantity: 1,
    unitPrice: amount,
  }));
  const openDraft = drafts.find(({ number }) => number === null);
  const contents = [
    ...drafts.filter((draft) => draft !== openDraft),
    {
      dueLines: [...(openDraft?.dueLines ?? []), ...feeLines],
      laterLines: openDraft?.laterLines ?? [],
      discountAmount: openDraft?.discountAmount ?? ZERO_AMOUNT,
    },
  ].filter(({ dueLines }) => dueLines.length > 0);
  return {
    isSent: false,
    invoiceIds: drafts.filter(isDueDraft).map(({ id }) => id),
    lines: contents.flatMap(({ dueLines }) => dueLines),
    laterLineCount: contents.flatMap(({ laterLines }) => laterLines).length,
    totalAmount: sumAmounts(
      contents.map(({ dueLines, discountAmount }) => getInvoiceTotal(dueLines, discountAmount)),
    ),
  };
}

function listBills(context: DatabaseContext, month: LocalMonth, fees: DueFee[]): StudentBill[] {
  const { db } = context;
  const getStudentId = ({ studentId }: { studentId: string }): string => studentId;
  const draftsByStudentId = groupBy(listSplitDrafts(context, month), getStudentId);
  const feesByStudentId = groupBy(fees, getStudentId);
  const sentInvoices = db
    .select({ id: invoices.id, studentId: invoices.studentId, totalAmount: invoices.totalAmount })
    .from(invoices)
    .where(and(eq(invoices.billingMonth, month), inArray(invoices.status, ISSUED_STATUSES)))
    .all();
  const sentByStudentId = groupBy(sentInvoices, getStudentId);

  return db
    .select({
      studentId: students.id,
      studentName: students.name,
      recipientId: sql<string>`coalesce(${families.id}, ${students.id})`,
      recipientName: sql<string>`coalesce(${families.name}, ${students.name})`,
    })
    .from(students)
    .leftJoin(families, eq(families.id, students.familyId))
    .where(isVisibleStudent)
    .all()
    .flatMap((student) => {
      const { studentId } = student;
      const unsent = projectBill(
        draftsByStudentId.get(studentId) ?? [],
        feesByStudentId.get(studentId) ?? [],
      );
      const issued = sentByStudentId.get(studentId) ?? [];
      const sent: BillContent = {
        isSent: true,
        invoiceIds: issued.map(({ id }) => id),
        lines: [],
        laterLineCount: 0,
        totalAmount: sumAmounts(issued.map(({ totalAmount }) => totalAmount)),
      };
      return [...(unsent.lines.length > 0 ? [unsent] : []), ...(issued.length > 0 ? [sent] : [])].map(
        (content) => ({ ...student, ...content }),
      );
    });
}

/** Returns what prepareMonthEnd would send for `month`, and what has been sent already. Writes nothing. */
export function getMonthEndReview(context: DatabaseContext, month: LocalMonth): MonthEndReview {
  const dueFees = listDueFees(context, month);
  const fees = dueFees.filter((fee) => fee.month === month);
  const isUnmarked = and(
    isScheduledSession,
    lt(sessions.startsAt, getEarlierDate(getNow(context), addMonths(month, 1))),
    hasRoster,
  );
  return {
    bills: listBills(context, month, fees),
    dueFeeCount: fees.length,
    unbilledMonths: [...new Set(dueFees.map((fee) => fee.month))].filter((item) => item < month).sort(),
    unmarkedSessionCount: countRows(context, sessions, isUnmarked),
    unmarkedSessions: listSessions(context, {
      filter: isUnmarked,
      isNewestFirst: true,
      limit: MAX_LISTED_SESSION_COUNT,
    }),
  };
}
