import type { ReactNode } from 'react';

import { BalanceChip } from '../../../components/BalanceChip';
import { Avatar, Row, RowGroup } from '../../../components/ui';
import type { Student } from '../../../db/schema';

export function StudentSummary({
  student: { name, guardianName, balance },
}: {
  student: Student;
}): ReactNode {
  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={guardianName}
        leading={<Avatar name={name} />}
        trailing={<BalanceChip balance={balance} />}
      />
    </RowGroup>
  );
}
