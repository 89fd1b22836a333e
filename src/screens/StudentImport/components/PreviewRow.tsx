import type { ReactNode } from 'react';

import { Avatar, Chip, IconTile, Row } from '../../../components/ui';
import type { CsvStudent, UnreadableRow } from '../../../core/studentCsv';
import type { Duplicate, ImportPlan } from '../../../core/studentImport';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';

export const PREVIEW_TABS = ['new', 'duplicates', 'unreadable'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

type PreviewItem = { key: string } & (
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

export function PreviewRow({ item }: { item: PreviewItem }): ReactNode {
  const { t } = useLocalization();
  if ('unreadableRow' in item) {
    const { rowNumber, label, reason, value } = item.unreadableRow;
    return (
      <Row
        title={joinDetails(t('studentImport.rowNumber', { number: rowNumber }), label)}
        subtitle={t(`studentImport.reasons.${reason}`, { value })}
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
      />
    );
  }
  if ('duplicate' in item) {
    const { student, storedStudentId } = item.duplicate;
    return (
      <Row
        title={student.name}
        subtitle={t(`studentImport.duplicateReasons.${storedStudentId === null ? 'repeated' : 'stored'}`)}
        leading={<IconTile icon="copy-outline" tone="warning" />}
      />
    );
  }
  const { name, guardianName, phone, email, isArchived } = item.newStudent;
  return (
    <Row
      title={name}
      subtitle={joinDetails(guardianName, phone, email)}
      leading={<Avatar name={name} />}
      trailing={
        (item.hasSibling || isArchived) && (
          <>
            {item.hasSibling && <Chip tone="secondary" label={t('studentImport.sibling')} />}
            {isArchived && <Chip label={t('common.archived')} />}
          </>
        )
      }
    />
  );
}
