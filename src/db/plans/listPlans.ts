import { and, desc, eq, lte, or, type SQL, sql } from 'drizzle-orm';

import type { LocalDate, LocalTime } from '../../core/dates';
import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Page, toPage } from '../page';
import { classes, plans, students } from '../schema';
import { isVisibleStudent } from '../students/getStudent';

export const PLAN_FILTERS = ['open', 'done'] as const;
export type PlanFilter = (typeof PLAN_FILTERS)[number];

export interface PlanSummary {
  id: string;
  title: string;
  body: string;
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  hasReminder: boolean;
  isDone: boolean;
  classId: string | null;
  className: string | null;
  /** Null if the linked student has been deleted. */
  studentId: string | null;
  studentName: string | null;
}

export interface PlanLink {
  classId?: string;
  studentId?: string;
}

const SOONEST_FIRST = [
  sql`${plans.dueDate} nulls last`,
  sql`${plans.dueTime} nulls last`,
  desc(plans.createdAt),
];
const LATEST_FIRST = [desc(plans.createdAt)];

function selectPlans(
  { db }: DatabaseContext,
  filter: SQL | undefined,
  order: SQL[],
  limit: number,
): Page<PlanSummary> {
  const { id, title, body, dueDate, dueTime, hasReminder, isDone, classId } = plans;
  const rows = db
    .select({
      id,
      title,
      body,
      dueDate,
      dueTime,
      hasReminder,
      isDone,
      classId,
      className: classes.name,
      studentId: students.id,
      studentName: students.name,
    })
    .from(plans)
    .leftJoin(classes, eq(classes.id, classId))
    .leftJoin(students, and(eq(students.id, plans.studentId), isVisibleStudent))
    .where(filter)
    .orderBy(...order)
    .limit(limit + 1)
    .all();
  return toPage(rows, limit);
}

export function getPlan(context: DatabaseContext, planId: string): PlanSummary {
  return requireRecord(selectPlans(context, eq(plans.id, planId), [], 1).items[0]);
}

/** For an editor, which has no id while it creates a plan. */
export function getOptionalPlan(context: DatabaseContext, planId: string | null): PlanSummary | null {
  return planId === null ? null : getPlan(context, planId);
}

export function listPlans(context: DatabaseContext, filter: PlanFilter, limit: number): Page<PlanSummary> {
  const isDone = filter === 'done';
  return selectPlans(context, eq(plans.isDone, isDone), isDone ? LATEST_FIRST : SOONEST_FIRST, limit);
}

/** Returns the open plans of a class or student. */
export function listLinkedPlans(
  context: DatabaseContext,
  { classId, studentId }: PlanLink,
  limit: number,
): Page<PlanSummary> {
  const filter = and(
    eq(plans.isDone, false),
    classId === undefined ? undefined : eq(plans.classId, classId),
    studentId === undefined ? undefined : eq(plans.studentId, studentId),
  );
  return selectPlans(context, filter, SOONEST_FIRST, limit);
}

/** Returns every plan of `date`, followed by the open plans of earlier dates. */
export function listDuePlans(context: DatabaseContext, date: LocalDate, limit: number): Page<PlanSummary> {
  const filter = or(
    and(eq(plans.isDone, false), lte(plans.dueDate, date)),
    and(eq(plans.isDone, true), eq(plans.dueDate, date)),
  );
  return selectPlans(context, filter, [desc(plans.dueDate), ...SOONEST_FIRST], limit);
}
