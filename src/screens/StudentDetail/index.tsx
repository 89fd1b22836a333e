import { type ReactNode, useState } from 'react';

import { ErrorScreen, ListScreen, PillTabs } from '../../components/ui';
import { getStudentDetail } from '../../db/students/getStudentDetail';
import { listStudentHistory } from '../../db/students/listStudentHistory';
import { useLocalization } from '../../hooks/useLocalization';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { EmptyHistory } from './components/EmptyHistory';
import { HistoryRow } from './components/HistoryRow';
import { NotesTab } from './components/NotesTab';
import { ProfileTab } from './components/ProfileTab';
import { StudentMenu } from './components/StudentMenu';
import { StudentSummary } from './components/StudentSummary';

const TABS = ['attendance', 'profile', 'invoices', 'payments', 'absences', 'notes'] as const;

export function StudentDetailScreen({ route }: RouteProps<'StudentDetail'>): ReactNode {
  const { studentId } = route.params;
  const { t } = useLocalization();
  const [tab, setTab] = useState<(typeof TABS)[number]>('attendance');
  const { limit, loadMore } = usePageLimit(tab);
  const historyKind = tab === 'profile' || tab === 'notes' ? null : tab;
  const detailQuery = useQuery(getStudentDetail, studentId);
  const historyQuery = useQuery(listStudentHistory, studentId, historyKind, limit);
  if (detailQuery.status === 'error') return <ErrorScreen query={detailQuery} />;
  if (historyQuery.status === 'error') return <ErrorScreen query={historyQuery} />;

  const student = detailQuery.data;
  const { items, hasMore } = historyQuery.data;
  const header = (
    <>
      <StudentSummary student={student} />
      <PillTabs
        options={TABS.map((value) => ({ value, label: t(`students.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'profile' && <ProfileTab student={student} />}
      {tab === 'notes' && <NotesTab student={student} />}
    </>
  );
  return (
    <ListScreen
      actions={<StudentMenu student={student} />}
      header={header}
      items={items}
      getKey={({ record }) => record.id}
      renderItem={(entry) => <HistoryRow entry={entry} />}
      emptyState={historyKind && <EmptyHistory kind={historyKind} student={student} />}
      onEndReached={hasMore ? loadMore : undefined}
    />
  );
}
