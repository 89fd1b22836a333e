import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar, Row, RowGroup } from '../../../components/ui';
import type { InvoiceDetail } from '../../../db/invoices/invoiceDetail';

export function StudentLink({ detail: { invoice, isStudentDeleted } }: { detail: InvoiceDetail }): ReactNode {
  const navigation = useNavigation();
  const { studentId, billedStudentName, billedGuardianName } = invoice;
  return (
    <RowGroup>
      <Row
        title={billedStudentName}
        subtitle={billedGuardianName}
        leading={<Avatar name={billedStudentName} />}
        onPress={isStudentDeleted ? undefined : () => navigation.navigate('StudentDetail', { studentId })}
      />
    </RowGroup>
  );
}
