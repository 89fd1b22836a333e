import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BalanceChip } from '../../../components/BalanceChip';
import { Avatar, Row } from '../../../components/ui';
import type { StudentListItem } from '../../../db/students/listStudents';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';

export function StudentRow({ student }: { student: StudentListItem }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { id, name, guardianName, balance, remainingSessionCount } = student;
  return (
    <Row
      title={name}
      subtitle={joinDetails(
        guardianName,
        remainingSessionCount > 0 && t('common.sessionsLeft', { count: remainingSessionCount }),
      )}
      leading={<Avatar name={name} />}
      trailing={balance === 0 ? undefined : <BalanceChip balance={balance} />}
      onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
    />
  );
}
