import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getOptionalTeacher } from '../../db/teachers/getTeacher';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { TeacherForm } from './components/TeacherForm';

export function TeacherEditorScreen({ navigation, route }: RouteProps<'TeacherEditor'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const query = useQuery(getOptionalTeacher, route.params.teacherId ?? null);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const teacher = query.data;

  function handleSaved(teacherId: string): void {
    showToast({ message: t('common.saved') });
    if (teacher) navigation.goBack();
    else navigation.replace('TeacherDetail', { teacherId });
  }

  return <TeacherForm teacher={teacher} onSaved={handleSaved} />;
}
