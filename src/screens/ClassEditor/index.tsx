import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getClassEditorData } from '../../db/classes/getClassEditorData';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { ClassForm } from './components/ClassForm';

export function ClassEditorScreen({ navigation, route }: RouteProps<'ClassEditor'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const query = useQuery(getClassEditorData, route.params.classId ?? null);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const { savedClass } = query.data;

  function handleSaved(classId: string): void {
    showToast({ message: t('common.saved') });
    if (savedClass) navigation.goBack();
    else navigation.replace('ClassDetail', { classId });
  }

  return <ClassForm {...query.data} onSaved={handleSaved} />;
}
