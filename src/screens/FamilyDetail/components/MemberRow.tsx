import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BalanceChip } from '../../../components/BalanceChip';
import { Avatar, Chip, Row } from '../../../components/ui';
import type { StudentAccount } from '../../../db/students/accountSummaries';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';

export function MemberRow({ member }: { member: StudentAccount }): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { id, name, balance, uninvoicedAmount, remainingSessionCount, isArchived } = member;
  return (
    <Row
      title={name}
      subtitle={joinDetails(
        isArchived && t('common.archived'),
        remainingSessionCount > 0 && t('common.sessionsLeft', { count: remainingSessionCount }),
        uninvoicedAmount > 0 &&
          t('students.account.uninvoiced', { amount: formatter.formatShortAmount(uninvoicedAmount) }),
      )}
      leading={<Avatar name={name} />}
      trailing={
        balance === 0 ? (
          <Chip tone="success" label={t('students.account.settled')} />
        ) : (
          <BalanceChip balance={balance} />
        )
      }
      onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
    />
  );
}
