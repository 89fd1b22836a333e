import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { joinDateTime, type LocalDate } from '../../core/dates';
import { DEFAULT_START_TIME } from '../../core/recurrence';
import { getSessionEditorData } from '../../db/calendar/getSessionEditorData';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { SessionForm } from './components/SessionForm';

export function SessionEditorScreen({ navigation, route }: RouteProps<'SessionEditor'>): ReactNode {
  const { t, formatter } = useLocalization();
  const showToast = useToast();
  const today = useToday();
  const query = useQuery(getSessionEditorData, route.params.sessionId ?? null);
  if (query.status === 'error') return <ErrorScreen query={query} />;
  const { session } = query.data;

  function handleSaved(date: LocalDate): void {
    const addedMessage = t('calendar.session.added', { date: formatter.formatDate(date, 'weekdayDayMonth') });
    showToast({ message: session ? t('common.saved') : addedMessage });
    navigation.goBack();
  }

  const startsAt = session?.startsAt ?? route.params.startsAt ?? joinDateTime(today, DEFAULT_START_TIME);
  return <SessionForm {...query.data} startsAt={startsAt} onSaved={handleSaved} />;
}
