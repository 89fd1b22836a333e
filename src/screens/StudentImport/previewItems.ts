import type { CsvStudent, UnreadableRow } from '../../core/studentCsv';
import type { Duplicate, ImportPlan } from '../../core/studentImport';

export const PREVIEW_TABS = ['new', 'duplicates', 'unreadable'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

export type PreviewItem = { key: string } & (
  | { newStudent: CsvStudent; hasSibling: boolean }
  | { duplicate: Duplicate }
  | { unreadableRow: UnreadableRow }
);

export function listPreviewItems(
  { newStudents, duplicates, siblingGroups }: ImportPlan,
  unreadableRows: UnreadableRow[],
): Record<PreviewTab, PreviewItem[]> {
  const siblings = new Set(siblingGroups.flatMap((group) => group.newStudents));
  return {
    new: newStudents.map((newStudent, index) => ({
      key: `new-${index}`,
      newStudent,
      hasSibling: siblings.has(newStudent),
    })),
    duplicates: duplicates.map((duplicate, index) => ({ key: `duplicate-${index}`, duplicate })),
    unreadable: unreadableRows.map((unreadableRow, index) => ({ key: `unreadable-${index}`, unreadableRow })),
  };
}
