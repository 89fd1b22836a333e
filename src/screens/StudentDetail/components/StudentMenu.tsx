import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { SiblingSheet } from '../../../components/SiblingSheet';
import { StatementSheet } from '../../../components/StatementSheet';
import { IconButton } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useStudentRemoval } from '../useStudentRemoval';
import { OpeningPositionSheet } from './OpeningPositionSheet';

/** The header's buttons and the sheets that they open. */
export function StudentMenu({ student }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { showActions } = useDialogs();
  const { requestArchive, requestUnarchive, requestDeletion } = useStudentRemoval(student);
  const [sheet, setSheet] = useState<'statement' | 'sibling' | 'opening' | null>(null);
  const { id: studentId, name, familyId } = student;
  const closeSheet = (): void => setSheet(null);

  function showMenu(): void {
    showActions(name, [
      {
        label: t('students.account.createInvoice'),
        icon: 'document-text-outline',
        onPress: () => navigation.navigate('InvoiceEditor', { studentId }),
      },
      student.balance > 0 && {
        label: t('students.account.refund'),
        icon: 'arrow-undo-outline',
        onPress: () => navigation.navigate('PaymentEditor', { studentId, kind: 'refund' }),
      },
      {
        label: t('students.account.shareStatement'),
        icon: 'share-outline',
        onPress: () => setSheet('statement'),
      },
      familyId === null
        ? { label: t('families.link'), icon: 'people-outline', onPress: () => setSheet('sibling') }
        : {
            label: t('families.title'),
            icon: 'people-outline',
            onPress: () => navigation.navigate('FamilyDetail', { familyId }),
          },
      {
        label: t('students.opening.title'),
        detail: t('students.opening.summary'),
        icon: 'flag-outline',
        onPress: () => setSheet('opening'),
      },
      student.isArchived
        ? { label: t('common.unarchive'), icon: 'archive-outline', onPress: requestUnarchive }
        : { label: t('common.archive'), icon: 'archive-outline', onPress: requestArchive },
      { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
    ]);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('StudentEditor', { studentId })}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={showMenu} />
      {sheet === 'statement' && <StatementSheet studentIds={[studentId]} name={name} onClose={closeSheet} />}
      {sheet === 'sibling' && <SiblingSheet studentId={studentId} onClose={closeSheet} />}
      {sheet === 'opening' && <OpeningPositionSheet student={student} onClose={closeSheet} />}
    </>
  );
}
