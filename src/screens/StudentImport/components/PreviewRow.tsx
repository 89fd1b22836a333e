import type { ReactNode } from 'react';

import { Avatar, Chip, IconTile, Row } from '../../../components/ui';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';
import type { PreviewItem } from '../previewItems';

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
