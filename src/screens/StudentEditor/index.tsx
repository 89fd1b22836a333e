import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getOptionalStudent } from '../../db/students/getStudent';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { StudentForm } from './components/StudentForm';

export function StudentEditorScreen({ navigation, route }: RouteProps<'StudentEditor'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const query = useQuery(getOptionalStudent, route.params.studentId ?? null);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const student = query.data;

  function handleSaved(studentId: string): void {
    showToast({ message: t('common.saved') });
    if (student) navigation.goBack();
    else navigation.replace('StudentDetail', { studentId });
  }

  return <StudentForm student={student} onSaved={handleSaved} />;
}
