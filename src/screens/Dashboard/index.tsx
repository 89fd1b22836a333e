import type { ReactNode } from 'react';

import { ReminderPermissionBanner } from '../../components/ReminderPermissionBanner';
import { ErrorScreen, Screen } from '../../components/ui';
import { getDashboard } from '../../db/dashboard/getDashboard';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useNotebook';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { capitalizeText } from '../../i18n/phrases';
import { AddMenuButton } from './components/AddMenuButton';
import { AttentionSection } from './components/AttentionSection';
import { EmptyDashboard } from './components/EmptyDashboard';
import { FeaturedSessionCard } from './components/FeaturedSessionCard';
import { TodayPlans } from './components/TodayPlans';
import { TodaySessions } from './components/TodaySessions';

export function DashboardScreen(): ReactNode {
  const { t, formatter } = useLocalization();
  const { displayName, businessName } = useProfile();
  const now = useNow();
  const query = useQuery(getDashboard, now);
  const title = t('dashboard.greeting', { name: displayName || businessName });
  if (query.status === 'error') return <ErrorScreen title={title} query={query} />;

  const { hasClasses, hasStudents, featuredSession, plans, attentionGroups } = query.data;
  const subtitle = capitalizeText(formatter.formatDate(now, 'longWeekdayDayMonth'));
  if (!hasClasses && !hasStudents && plans.items.length === 0) {
    return (
      <Screen title={title} subtitle={subtitle}>
        <EmptyDashboard />
      </Screen>
    );
  }

  return (
    <Screen title={title} subtitle={subtitle} actions={<AddMenuButton />}>
      {featuredSession && <FeaturedSessionCard session={featuredSession} />}
      {featuredSession && <ReminderPermissionBanner isInvitationOnly />}
      <TodaySessions dashboard={query.data} />
      <TodayPlans plans={plans} />
      <AttentionSection groups={attentionGroups} />
    </Screen>
  );
}
