import { type ReactNode, useState } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getTeacherDetail } from '../../db/teachers/getTeacherDetail';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { TeacherOverview } from './components/TeacherOverview';

const MONTHS_PER_PAGE = 6;

export function TeacherDetailScreen({ route }: RouteProps<'TeacherDetail'>): ReactNode {
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const query = useQuery(getTeacherDetail, route.params.teacherId, monthCount);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  return (
    <TeacherOverview detail={query.data} onShowMore={() => setMonthCount(monthCount + MONTHS_PER_PAGE)} />
  );
}
