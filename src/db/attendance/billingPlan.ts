import { eq, inArray } from 'drizzle-orm';

import { indexById } from '../../core/collections';
import { getDatePart, getEarlierDate, type LocalDate } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import { type BillingDecision, decideBilling, findRateOnDate } from '../../core/lessonBilling';
import type { DatabaseContext } from '../context';
import { getUnusedPackages } from '../packages/packageUsage';
import { type Attendance, classes, sessions, studentRates } from '../schema';
import { sessionName } from '../sessions/sessionExpressions';

export type BillingRequest = Pick<Attendance, 'sessionId' | 'studentId' | 'missedSessionId'>;

export interface BillingPlan {
  decision: BillingDecision;
  /** The class, name and date that a charge line would show. */
  classId: string | null;
  description: string;
  lessonDate: LocalDate;
}

/** Decides how a billable mark would be paid for, for each request in turn, as if the earlier ones were saved. Writes nothing. */
export function planBilling(context: DatabaseContext, requests: BillingRequest[]): BillingPlan[] {
  const { db } = context;
  const studentIds = requests.map(({ studentId }) => studentId);
  const sessionIds = requests.flatMap(({ sessionId, missedSessionId }) => [
    sessionId,
    missedSessionId ?? sessionId,
  ]);
  const lessons = indexById(
    db
      .select({
        id: sessions.id,
        classId: sessions.classId,
        startsAt: sessions.startsAt,
        price: sessions.price,
        name: sessionName,
      })
      .from(sessions)
      .leftJoin(classes, eq(classes.id, sessions.classId))
      .where(inArray(sessions.id, [...new Set(sessionIds)]))
      .all(),
  );
  const rates = db.select().from(studentRates).where(inArray(studentRates.studentId, studentIds)).all();
  const packagesByStudentId = getUnusedPackages(context, studentIds);

  return requests.map(({ sessionId, studentId, missedSessionId }) => {
    const lessonDate = getDatePart(requireRecord(lessons.get(sessionId)).startsAt);
    // A make-up is billed as the missed lesson would have been, even if a package has expired since.
    const { classId, price, name, startsAt } = requireRecord(lessons.get(missedSessionId ?? sessionId));
    const termsDate = getDatePart(startsAt);
    const rate = findRateOnDate(
      rates.filter((row) => row.studentId === studentId && row.classId === classId),
      termsDate,
    );
    const lesson = { classId, price, rate, date: getEarlierDate(termsDate, lessonDate) };
    const packages = packagesByStudentId.get(studentId) ?? [];
    const decision = decideBilling(lesson, packages);
    const usedPackage = packages.find(({ id }) => decision.source === 'package' && id === decision.packageId);
    if (usedPackage) usedPackage.usedSessionCount += 1;
    return {
      decision,
      classId,
      description: name,
      lessonDate,
    };
  });
}
