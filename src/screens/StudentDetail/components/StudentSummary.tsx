import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BalanceCard } from '../../../components/BalanceCard';
import { Banner, Button } from '../../../components/ui';
import type { StudentDetail } from '../../../db/students/getStudentDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { useStudentRemoval } from '../useStudentRemoval';
import { PackageSection } from './PackageSection';
import { StudentIdentity } from './StudentIdentity';

/** The part of the screen above the tabs. */
export function StudentSummary({ student }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { requestUnarchive } = useStudentRemoval(student);
  const studentId = student.id;
  return (
    <>
      <StudentIdentity student={student} />
      {student.isArchived && (
        <Banner
          icon="archive-outline"
          title={t('common.archived')}
          message={t('students.detail.archivedHint')}
          action={{ label: t('common.unarchive'), onPress: requestUnarchive }}
        />
      )}
      <BalanceCard label={t('students.account.balance')} account={student}>
        <Button
          variant="filled"
          label={t('students.account.recordPayment')}
          onPress={() => navigation.navigate('PaymentEditor', { studentId })}
        />
        <Button
          label={t('packages.sell')}
          onPress={() => navigation.navigate('SellPackage', { studentId })}
        />
      </BalanceCard>
      {student.packages.length > 0 && <PackageSection studentId={studentId} packages={student.packages} />}
    </>
  );
}
