import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getSessionDetail } from '../../db/sessions/getSessionDetail';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { SessionForm } from './components/SessionForm';

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const query = useQuery(getSessionDetail, sessionId);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  // A tapped reminder can replace `sessionId` while the screen stays mounted.
  return <SessionForm key={sessionId} session={query.data} />;
}
