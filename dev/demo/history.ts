import type { Mark } from '../../src/core/attendance';
import { addDays, getMonthPart, getTimePart, type LocalTime } from '../../src/core/dates';
import { requireRecord } from '../../src/core/errors';
import { fromUnits } from '../../src/core/money';
import { scheduleMakeup } from '../../src/db/absences/scheduleMakeup';
import { saveAttendance } from '../../src/db/attendance/saveAttendance';
import { generateSessions } from '../../src/db/classes/generateSessions';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { findOpenDraft } from '../../src/db/invoices/drafts';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { saveInvoice } from '../../src/db/invoices/saveInvoice';
import { getRemainingSessionCount } from '../../src/db/packages/packageUsage';
import { sellPackage } from '../../src/db/packages/sellPackage';
import { savePayment } from '../../src/db/payments/savePayment';
import { absences } from '../../src/db/schema';
import { listSessions } from '../../src/db/sessions/listSessions';
import { startsWithin } from '../../src/db/sessions/sessionExpressions';
import { withDate } from './context';
import { billMonthlyFees } from './monthlyFees';
import type { DemoRecords } from './records';

/** Whole weeks, so that the classes of the first day also meet today. */
export const HISTORY_DAY_COUNT = 140;

const LESSONS: Record<string, { topics: string[]; homework: string }> = {
  Maths: {
    topics: ['Polynomials', 'Factoring', 'Quadratic equations', 'Inequalities'],
    homework: 'Page 84, exercises 1–6',
  },
  'English B2': {
    topics: ['Conditionals', 'Listening paper', 'Essay structure'],
    homework: 'Write 180 words about a journey',
  },
  Physics: { topics: ['Momentum', 'Circular motion', 'Work and energy'], homework: 'Problem sheet 7' },
  Piano: { topics: ['Scales in G', 'Minuet, hands together'], homework: 'Bars 1–16, slowly' },
  Chemistry: { topics: ['Alkanes', 'Isomers', 'Titration'], homework: 'Revise the reaction map' },
};

function chooseMark({ studentIds }: DemoRecords, studentId: string, daysAgo: number): Mark {
  const excusedDaysAgo = { [studentIds.haruto]: 5, [studentIds.pablo]: 6 };
  if (excusedDaysAgo[studentId] === daysAgo) return 'absent_excused';
  const phase = daysAgo + Object.values(studentIds).indexOf(studentId) * 5;
  if (phase % 37 === 0) return 'absent_unexcused';
  return phase % 13 === 5 ? 'late' : 'present';
}

function markDaySessions(
  context: DatabaseContext,
  records: DemoRecords,
  daysAgo: number,
  endTime: LocalTime,
): void {
  const date = getToday(context);
  for (const { id, name, roster, startsAt } of listSessions(context, {
    filter: startsWithin({ startDate: date, endDate: date }),
  })) {
    if (getTimePart(startsAt) > endTime) continue;
    const { topics = [], homework = '' } = LESSONS[name] ?? {};
    const marks = Object.fromEntries(
      roster.map(({ studentId }) => [studentId, chooseMark(records, studentId, daysAgo)]),
    );
    saveAttendance(context, {
      sessionId: id,
      marks,
      lesson: { topic: topics[daysAgo % topics.length], homework },
    });
  }
}

function issueOpenDraft(context: DatabaseContext, studentId: string, isPaid: boolean): void {
  const draft = findOpenDraft(context, studentId);
  if (!draft) return;
  issueInvoice(context, draft.id);
  if (isPaid)
    savePayment(context, {
      studentId,
      invoiceId: draft.id,
      amount: draft.totalAmount,
      date: getToday(context),
      method: 'transfer',
    });
}

function billStudents(
  context: DatabaseContext,
  { studentIds, templateIds }: DemoRecords,
  daysAgo: number,
): void {
  const { lucia, minh, haruto, jiwoo, sofia, oliver, emma } = studentIds;
  // Minh's last package is not renewed, so that he has no sessions left today.
  for (const studentId of daysAgo > 10 ? [lucia, jiwoo, minh] : [lucia, jiwoo]) {
    if (getRemainingSessionCount(context, studentId) > 0) continue;
    sellPackage(context, {
      studentId,
      templateId: templateIds.tenSessions,
      sessionCount: 10,
      price: fromUnits(225),
    });
    issueOpenDraft(context, studentId, daysAgo > 10 || studentId === lucia);
  }
  if (daysAgo % 28 === 10)
    for (const studentId of [haruto, sofia, oliver, emma])
      issueOpenDraft(context, studentId, daysAgo > 10 || studentId !== haruto);
}

function seedOverdueInvoice(context: DatabaseContext, studentId: string): void {
  const lines = [
    { kind: 'custom', description: 'Exam workshop', quantity: 1, unitPrice: fromUnits(90) },
    { kind: 'custom', description: 'Workbook', quantity: 2, unitPrice: fromUnits(10) },
  ] as const;
  const invoiceId = saveInvoice(context, { studentId, lines: [...lines], discountAmount: fromUnits(10) });
  savePayment(context, {
    studentId,
    invoiceId,
    amount: fromUnits(40),
    date: getToday(context),
    method: 'cash',
  });
}

/** Replays the lessons and billing of the past HISTORY_DAY_COUNT days. */
export function seedHistory(context: DatabaseContext, records: DemoRecords): void {
  const today = getToday(context);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const dayContext = withDate(context, addDays(today, -daysAgo));
    if (daysAgo % 28 === 0) generateSessions(dayContext);
    if (daysAgo === 17) seedOverdueInvoice(dayContext, records.studentIds.lucia);
    // This month's fee stays due.
    if (getMonthPart(getToday(dayContext)) < getMonthPart(today)) billMonthlyFees(dayContext);
    billStudents(dayContext, records, daysAgo);
    markDaySessions(dayContext, records, daysAgo, daysAgo === 0 ? '16:00' : '23:59');
  }
  const absence = context.db
    .select()
    .from(absences)
    .all()
    .find(({ studentId }) => studentId === records.studentIds.pablo);
  scheduleMakeup(context, {
    absenceId: requireRecord(absence).id,
    date: today,
    startTime: '18:30',
    durationMinutes: 45,
    teacherId: records.teacherIds.marta,
  });
}
