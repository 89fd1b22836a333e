import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptySection, type IconName } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import type { HistoryKind } from '../../../db/students/listStudentHistory';
import { useLocalization } from '../../../hooks/useLocalization';
import { JoinClassButton } from './JoinClassButton';

const ICONS: Record<HistoryKind, IconName> = {
  attendance: 'calendar-outline',
  invoices: 'document-text-outline',
  payments: 'cash-outline',
  absences: 'repeat',
};

export function EmptyHistory({ kind, student }: { kind: HistoryKind; student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <EmptySection icon={ICONS[kind]} hint={t(`students.detail.empty.${kind}`)}>
      {kind === 'attendance' && student.classes.length === 0 && <JoinClassButton studentId={student.id} />}
      {kind === 'invoices' && (
        <Button
          variant="text"
          label={t('students.account.createInvoice')}
          onPress={() => navigation.navigate('InvoiceEditor', { studentId: student.id })}
        />
      )}
    </EmptySection>
  );
}
