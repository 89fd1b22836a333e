import { and, eq, gte, ne, sql } from 'drizzle-orm';

import { groupBy } from '../../core/collections';
import { getEarlierDate, getMonthPart, type LocalDate, type LocalMonth } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { StudentRate } from '../../core/lessonBilling';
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

/** A subquery for the student and class of each member who has ever had a monthly fee. */
const feeMembers = sql`(select ${studentRates.studentId}, ${studentRates.classId} from ${studentRates} where ${studentRates.monthlyFee} is not null)`;

/** Returns the enrolments of `feeMembers`, limited to the dates on which their class runs. */
function listMemberships({ db }: DatabaseContext): Membership[] {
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
    .where(and(isVisibleStudent, sql`(${enrollments.studentId}, ${enrollments.classId}) in ${feeMembers}`))
    .all()
    .map(({ enrollment, classStartDate: startDate, classEndDate: endDate, ...member }) => ({
      ...member,
      ...intersectPeriods(enrollment, { startDate, endDate }),
    }));
}

function listFeeMemberRates({ db }: DatabaseContext): (Member & StudentRate)[] {
  const { studentId, classId, startDate, sessionPrice, monthlyFee } = studentRates;
  return db
    .select({ studentId, classId, startDate, sessionPrice, monthlyFee })
    .from(studentRates)
    .where(sql`(${studentId}, ${classId}) in ${feeMembers}`)
    .all();
}

function getBilledMonths({ db }: DatabaseContext, firstMonth: LocalMonth): Map<string, Set<LocalMonth>> {
  const { studentId, classId, month } = monthlyFeeCharges;
  const rows = db
    .select({ studentId, classId, months: sql<string>`group_concat(${month})` })
    .from(monthlyFeeCharges)
    .where(gte(month, firstMonth))
    .groupBy(studentId, classId)
    .all();
  return new Map(rows.map((row) => [getMemberKey(row), new Set(row.months.split(','))]));
}

/** Returns the fees up to `lastMonth` that have been neither billed nor waived. `firstMonth` defaults to the earliest rate's. */
export function listDueFees(
  context: DatabaseContext,
  lastMonth: LocalMonth,
  firstMonth?: LocalMonth,
): DueFee[] {
  const rates = listFeeMemberRates(context);
  const ratesByMember = groupBy(rates, getMemberKey);
  const firstRateDate = rates.map((rate) => rate.startDate).reduce(getEarlierDate, lastMonth);
  const startMonth = firstMonth ?? getMonthPart(firstRateDate);
  const months = listMonths(startMonth, lastMonth);
  const billedMonthsByMember = getBilledMonths(context, startMonth);

  return [...groupBy(listMemberships(context), getMemberKey)].flatMap(([key, periods]) => {
    const { studentId, classId, className } = requireRecord(periods[0]);
    const billedMonths = billedMonthsByMember.get(key);
    const memberRates = ratesByMember.get(key) ?? [];
    return months
      .filter((month) => !billedMonths?.has(month))
      .flatMap((month) => {
        const amount = findMonthlyFee(periods, memberRates, month);
        return amount === null ? [] : { studentId, classId, className, month, amount };
      });
  });
}

export function listFeesOfMonth(context: DatabaseContext, month: LocalMonth): DueFee[] {
  return listDueFees(context, month, month);
}
