import { type ReactNode, useState } from 'react';

import { LinkedPlans } from '../../components/LinkedPlans';
import { SessionRow } from '../../components/SessionRow';
import {
  Banner,
  EmptySection,
  ErrorScreen,
  IconButton,
  ListScreen,
  PillTabs,
  Section,
} from '../../components/ui';
import { getClassDetail, SESSION_PERIODS, type SessionPeriod } from '../../db/classes/getClassDetail';
import { useLocalization } from '../../hooks/useLocalization';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { ClassSummary } from './components/ClassSummary';
import { RosterSection } from './components/RosterSection';
import { useClassActions } from './useClassActions';

export function ClassDetailScreen({ navigation, route }: RouteProps<'ClassDetail'>): ReactNode {
  const { classId } = route.params;
  const { t } = useLocalization();
  const [period, setPeriod] = useState<SessionPeriod>('upcoming');
  const { limit, loadMore } = usePageLimit(period);
  const { showClassActions, unarchiveClass } = useClassActions(classId);
  const query = useQuery(getClassDetail, classId, period, limit);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const detail = query.data;

  return (
    <ListScreen
      title={detail.name}
      subtitle={detail.subject}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ClassEditor', { classId })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            onPress={() => showClassActions(detail)}
          />
        </>
      }
      header={
        <>
          {detail.isArchived && (
            <Banner
              icon="archive-outline"
              message={t('classes.detail.archivedHint')}
              action={{ label: t('common.unarchive'), onPress: unarchiveClass }}
            />
          )}
          <ClassSummary detail={detail} />
          <RosterSection detail={detail} />
          <LinkedPlans classId={classId} />
          <Section title={t('classes.detail.sessions')}>
            <PillTabs
              options={SESSION_PERIODS.map((value) => ({
                value,
                label: t(`classes.detail.periods.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
          </Section>
        </>
      }
      items={detail.sessionPage.items}
      getKey={({ id }) => id}
      renderItem={(session) => <SessionRow session={session} showsDate />}
      onEndReached={detail.sessionPage.hasMore ? loadMore : undefined}
      emptyState={<EmptySection icon="calendar-outline" hint={t(`classes.detail.empty.${period}`)} />}
    />
  );
}
