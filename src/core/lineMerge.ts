import { groupBy } from './collections';
import type { LineKind, PricedLine } from './invoices';

export interface MergeableLine extends PricedLine {
  id: string | null;
  kind: LineKind;
  templateId: string | null;
  classId: string | null;
  /** Sessions credited by one unit. */
  sessionCount: number | null;
}

export type MergedLine<Line> = Line & {
  refId: string | null;
  /** Ids of the saved lines that it combines. */
  sourceIds: string[];
};

/** Identifies what a line sells. Null for a line that sells no package and so never merges. */
function getLineRefId({ kind, templateId, classId, sessionCount, unitPrice }: MergeableLine): string | null {
  if (kind === 'package') return `package:${templateId ?? ''}:${sessionCount ?? ''}:${unitPrice}`;
  if (kind === 'prepaid_session') return `prepaid_session:${classId ?? ''}:${unitPrice}`;
  return null;
}

/** Combines lines with an equal refId into the first of them, summing their quantities. */
export function mergeLines<Line extends MergeableLine>(lines: readonly Line[]): MergedLine<Line>[] {
  const groups = groupBy(lines, (line) => getLineRefId(line) ?? line.id ?? line);
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map((firstLine) => ({
      ...firstLine,
      refId: getLineRefId(firstLine),
      quantity: group.reduce((quantity, line) => quantity + line.quantity, 0),
      sourceIds: group.flatMap((line) => line.id ?? []),
    })),
  );
}
