import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { SessionRow } from '../../../components/SessionRow';
import { Button, EmptyState, ListScreen, type ScreenFrame } from '../../../components/ui';
import { getDatePart } from '../../../core/dates';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/phrases';

interface AgendaProps extends Omit<ComponentProps<typeof ScreenFrame>, 'children'> {
  sessions: SessionSummary[];
  toolbar: ReactNode;
}

export function Agenda({ sessions, ...screenProps }: AgendaProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const today = useToday();
  return (
    <ListScreen
      {...screenProps}
      items={sessions}
      getKey={({ id }) => id}
      getSectionTitle={({ startsAt }) =>
        joinDetails(
          getDatePart(startsAt) === today && t('common.today'),
          formatter.formatDate(startsAt, 'longWeekdayDayMonth'),
        )
      }
      renderItem={(session) => <SessionRow session={session} />}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('calendar.empty.title')}
          hint={t('calendar.empty.agendaHint')}
        >
          <Button
            variant="filled"
            icon="add"
            label={t('classes.add')}
            onPress={() => navigation.navigate('ClassEditor', {})}
          />
        </EmptyState>
      }
    />
  );
}
