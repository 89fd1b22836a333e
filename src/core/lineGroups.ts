import { compareStrings, groupBy } from './collections';
import type { LocalDate } from './dates';
import { getLineAmount, type LineKind, type PricedLine } from './invoices';
import type { Money } from './money';

interface GroupableLine extends PricedLine {
  kind: LineKind;
  description: string;
  sessionCount: number | null;
  serviceDate: LocalDate | null;
}

export interface LineGroup extends Omit<GroupableLine, 'serviceDate'> {
  amount: Money;
  /** In chronological order: lesson dates, or the first of each month for monthly fees. */
  dates: LocalDate[];
}

/** Combines lines of equal kind, description, unit price and session count, in order of first appearance. */
export function groupLines(lines: readonly GroupableLine[]): LineGroup[] {
  const groups = groupBy(lines, ({ kind, description, unitPrice, sessionCount }) =>
    JSON.stringify([kind, description, unitPrice, sessionCount]),
  );
  return [...groups.values()].map((equalLines) => {
    const { kind, description, unitPrice, sessionCount } = equalLines[0] as GroupableLine;
    const quantity = equalLines.reduce((sum, line) => sum + line.quantity, 0);
    return {
      kind,
      description,
      unitPrice,
      sessionCount,
      quantity,
      amount: getLineAmount({ quantity, unitPrice }),
      dates: equalLines.flatMap(({ serviceDate }) => serviceDate ?? []).sort(compareStrings),
    };
  });
}
