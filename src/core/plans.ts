import type { LocalDate } from './dates';

type PlanPeriod = 'overdue' | 'today' | 'upcoming' | 'undated';

export function getPlanPeriod(dueDate: LocalDate | null, today: LocalDate): PlanPeriod {
  if (dueDate === null) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}
