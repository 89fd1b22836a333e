import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { getEarlierDate, getMonthPart, type LocalDate, type LocalMonth } from '../../core/dates';
import type { Money } from '../../core/money';
import { findMonthlyFee, intersectPeriods, listMonths, type MembershipPeriod } from '../../core/monthlyFees';
import type { DatabaseContext } from '../context';
import { classes, enrollments, monthlyFeeCharges, sessions, studentRates, students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';

interface Member {
  studentId: string;
  classId: string;
}

export interface DueFee extends Member {
  className: string;
  month: LocalMonth;
  amount: Money;
}

type Membership = Member & MembershipPeriod & { className: string };

function getMemberKey({ studentId, classId }: Member): string {
  return `${studentId}:${classId}`;
}

/** Returns the enrolments that have ever had a monthly fee, limited to the dates on which their class runs. */
function listMemberships({ db }: DatabaseContext): Membership[] {
  const monthlyMembers = db
    .select({ studentId: studentRates.studentId, classId: studentRates.classId })
    .from(studentRates)
    .where(isNotNull(studentRates.monthlyFee));
  const lastSessionDate = db
    .select({ date: sql`substr(max(${sessions.startsAt}), 1, 10)` })
    .from(sessions)
    .where(and(eq(sessions.classId, classes.id), ne(sessions.status, 'cancelled')));
  // An archived class has no end date of its own: it ran until its last session, or never.
  const classEndDate = sql<LocalDate | null>`case when ${classes.isArchived} then coalesce(${lastSessionDate}, '') else ${classes.endDate} end`;
  return db
    .select({
      studentId: enrollments.studentId,
      classId: enrollments.classId,
      className: classes.name,
      enrollment: { startDate: enrollments.joinDate, endDate: enrollments.endDate },
      classStartDate: classes.startDate,
      classEndDate,
    })
    .from(enrollments)
    .innerJoin(classes, eq(classes.id, enrollments.classId))
    .innerJoin(students, eq(students.id, enrollments.studentId))
    .where(
      and(isVisibleStudent, sql`(${enrollments.studentId}, ${enrollments.classId}) in ${monthlyMembers}`),
    )
    .all()
    .map(({ enrollment, classStartDate: startDate, classEndDate: endDate, ...member }) => ({
      ...member,
      ...intersectPeriods(enrollment, { startDate, endDate }),
    }));
}

function getBilledMonths({ db }: DatabaseContext): Map<string, Set<LocalMonth>> {
  const { studentId, classId, month } = monthlyFeeCharges;
  const rows = db
    .select({ studentId, classId, months: sql<string>`group_concat(${month})` })
    .from(monthlyFeeCharges)
    .groupBy(studentId, classId)
    .all();
  return new Map(rows.map((row) => [getMemberKey(row), new Set(row.months.split(','))]));
}

/** Returns the monthly fees up to `lastMonth` that have been neither billed nor waived. */
export function listDueFees(context: DatabaseContext, lastMonth: LocalMonth): DueFee[] {
  const memberships = listMemberships(context);
  const studentIds = [...new Set(memberships.map(({ studentId }) => studentId))];
  const rates = context.db
    .select()
    .from(studentRates)
    .where(inArray(studentRates.studentId, studentIds))
    .all();
  const ratesByMember = groupBy(rates, getMemberKey);
  const billedMonthsByMember = getBilledMonths(context);
  const firstDate = memberships.map(({ startDate }) => startDate).reduce(getEarlierDate, lastMonth);
  const months = listMonths(getMonthPart(firstDate), lastMonth);

  const fees: DueFee[] = [];
  for (const [key, periods] of groupBy(memberships, getMemberKey)) {
    const [membership] = periods;
    if (!membership) continue;
    const { studentId, classId, className } = membership;
    const billedMonths = billedMonthsByMember.get(key);
    for (const month of months.filter((item) => !billedMonths?.has(item))) {
      const amount = findMonthlyFee(periods, ratesByMember.get(key) ?? [], month);
      if (amount !== null) fees.push({ studentId, classId, className, month, amount });
    }
  }
  return fees;
}

export function listFeesOfMonth(context: DatabaseContext, month: LocalMonth): DueFee[] {
  return listDueFees(context, month).filter((fee) => fee.month === month);
}
