import { ATTENTION_KINDS, type AttentionKind, type DebtKind, getDebtKind } from '../../core/attention';
import { groupBy } from '../../core/collections';
import { getDatePart, type LocalDateTime, type LocalMonth } from '../../core/dates';
import { isBackupDue } from '../backups/exportReminder';
import type { DatabaseContext } from '../context';
import { findUnbilledMonth } from '../monthEnd/billingMonth';
import { listPackageAlerts, type PackageAlert } from '../packages/packageAlerts';
import {
  listOpenAbsences,
  listUnmarkedSessions,
  type OpenAbsence,
  type UnmarkedSession,
} from './lessonBacklog';
import { type Debt, listDebts } from './listDebts';

/** `id` is unique within `kind`. */
export type AttentionItem = { id: string } & (
  | { kind: DebtKind; debt: Debt }
  | { kind: 'exhaustedPackage' | 'endingPackage'; alert: PackageAlert }
  | { kind: 'unmarked'; session: UnmarkedSession }
  | { kind: 'absence'; absence: OpenAbsence }
  | { kind: 'billing'; month: LocalMonth }
  | { kind: 'backup' }
);

export interface AttentionGroup {
  kind: AttentionKind;
  /** Greater than `items.length` if the limit cut the group short. */
  itemCount: number;
  items: AttentionItem[];
}

export function countAttentionItems(groups: readonly AttentionGroup[]): number {
  return groups.reduce((count, { itemCount }) => count + itemCount, 0);
}

/** Returns the non-empty groups in order of urgency, each with at most `limit` items. */
export function listAttentionGroups(
  context: DatabaseContext,
  now: LocalDateTime,
  limit: number,
): AttentionGroup[] {
  const unmarkedSessions = listUnmarkedSessions(context, now, limit);
  const openAbsences = listOpenAbsences(context, limit);
  const items: AttentionItem[] = [
    ...listDebts(context).map((debt) => ({
      id: debt.studentId,
      kind: getDebtKind(debt.dueDate, getDatePart(now)),
      debt,
    })),
    ...listPackageAlerts(context).map((alert): AttentionItem => ({
      id: alert.studentId,
      kind: alert.reason.type === 'exhausted' ? 'exhaustedPackage' : 'endingPackage',
      alert,
    })),
    ...unmarkedSessions.map((session): AttentionItem => ({ id: session.id, kind: 'unmarked', session })),
    ...openAbsences.map((absence): AttentionItem => ({ id: absence.id, kind: 'absence', absence })),
  ];
  const unbilledMonth = findUnbilledMonth(context);
  if (unbilledMonth !== null) items.push({ id: unbilledMonth, kind: 'billing', month: unbilledMonth });
  if (isBackupDue(context)) items.push({ id: 'backup', kind: 'backup' });

  const itemsByKind = groupBy(items, ({ kind }) => kind);
  const totalCounts: Partial<Record<AttentionKind, number>> = {
    unmarked: unmarkedSessions[0]?.totalCount,
    absence: openAbsences[0]?.totalCount,
  };
  return ATTENTION_KINDS.flatMap((kind) => {
    const groupItems = itemsByKind.get(kind);
    if (groupItems === undefined) return [];
    return { kind, itemCount: totalCounts[kind] ?? groupItems.length, items: groupItems.slice(0, limit) };
  });
}
