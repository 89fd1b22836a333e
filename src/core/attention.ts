import { addDays, type LocalDate } from './dates';

/** In order of urgency. */
export const ATTENTION_KINDS = [
  'overdue',
  'exhaustedPackage',
  'unmarked',
  'billing',
  'dueSoon',
  'endingPackage',
  'absence',
  'owing',
  'backup',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export type DebtKind = Extract<AttentionKind, 'overdue' | 'dueSoon' | 'owing'>;

const DUE_SOON_DAY_COUNT = 3;

/** `dueDate` is the earliest among the unpaid invoices, or null if only an opening balance is owed. */
export function getDebtKind(dueDate: LocalDate | null, today: LocalDate): DebtKind {
  if (dueDate === null || dueDate > addDays(today, DUE_SOON_DAY_COUNT)) return 'owing';
  return dueDate < today ? 'overdue' : 'dueSoon';
}
