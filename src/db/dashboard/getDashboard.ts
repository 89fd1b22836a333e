import { between } from 'drizzle-orm';

import { MAX_DURATION_MINUTES } from '../../constants/limits';
import { findCurrentSession, MARKING_GRACE_MINUTES } from '../../core/currentSession';
import { addMinutes, getDatePart, getEarlierDate, joinDateTime, type LocalDateTime } from '../../core/dates';
import type { DatabaseContext } from '../context';
import type { Page } from '../page';
import { listDuePlans, type PlanSummary } from '../plans/listPlans';
import { hasRows } from '../rowCounts';
import { classes, sessions, students } from '../schema';
import { listSessions, type SessionSummary } from '../sessions/listSessions';
import { listUpcomingSessions } from '../sessions/listUpcomingSessions';
import { isVisibleStudent } from '../students/getStudent';
import { type AttentionGroup, listAttentionGroups } from './listAttentionGroups';

const MAX_PLAN_COUNT = 5;
/** A larger attention group is shown as one row. */
const MAX_UNGROUPED_ITEM_COUNT = 3;

export interface Dashboard {
  hasClasses: boolean;
  hasStudents: boolean;
  /** The current session, or else the next one. */
  featuredSession: SessionSummary | null;
  todaySessions: SessionSummary[];
  plans: Page<PlanSummary>;
  attentionGroups: AttentionGroup[];
}

export function getDashboard(context: DatabaseContext, now: LocalDateTime): Dashboard {
  const today = getDatePart(now);
  // A session that started before midnight can still be current.
  const earliestStart = getEarlierDate(today, addMinutes(now, -MAX_DURATION_MINUTES - MARKING_GRACE_MINUTES));
  const recentSessions = listSessions(context, {
    filter: between(sessions.startsAt, earliestStart, joinDateTime(today, '23:59')),
  });
  return {
    hasClasses: hasRows(context, classes),
    hasStudents: hasRows(context, students, isVisibleStudent),
    featuredSession:
      findCurrentSession(recentSessions, now) ?? listUpcomingSessions(context, now, 1)[0] ?? null,
    todaySessions: recentSessions.filter(({ startsAt }) => getDatePart(startsAt) === today),
    plans: listDuePlans(context, today, MAX_PLAN_COUNT),
    attentionGroups: listAttentionGroups(context, now, MAX_UNGROUPED_ITEM_COUNT),
  };
}
