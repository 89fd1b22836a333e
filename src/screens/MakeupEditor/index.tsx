import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getMakeupOptions } from '../../db/absences/getMakeupOptions';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { MakeupForm } from './components/MakeupForm';

export function MakeupEditorScreen({ route }: RouteProps<'MakeupEditor'>): ReactNode {
  const query = useQuery(getMakeupOptions, route.params.absenceId);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return <MakeupForm {...query.data} />;
}
