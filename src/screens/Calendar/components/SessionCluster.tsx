import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/ui';
import { getSessionState } from '../../../core/attendance';
import type { LocalDateTime } from '../../../core/dates';
import { requireRecord } from '../../../core/errors';
import type { SessionBlock } from '../../../core/weekLayout';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { capitalizeText, formatSessionName, formatTimeRange, joinDetails } from '../../../i18n/phrases';
import { convertMinutesToOffset } from '../gridMetrics';
import { GridSession } from './GridSession';

interface SessionClusterProps {
  blocks: SessionBlock<SessionSummary>[];
  dayWidth: number;
  now: LocalDateTime;
}

/** One touch target for sessions that overlap, because each alone is too narrow. With several, it asks which to open. */
export function SessionCluster({ blocks, dayWidth, now }: SessionClusterProps): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { showActions } = useDialogs();
  const startMinute = Math.min(...blocks.map((block) => block.startMinute));
  const endMinute = Math.max(...blocks.map((block) => block.endMinute));
  const { session: firstSession } = requireRecord(blocks[0]);
  const dateText = capitalizeText(formatter.formatDate(firstSession.startsAt, 'longWeekdayDayMonth'));
  const actions = blocks.map(({ session }) => ({
    icon: 'book-outline' as const,
    label: formatSessionName(localization, session),
    detail: joinDetails(
      formatTimeRange(localization, session),
      t(`common.sessionStates.${getSessionState(session, now)}`),
    ),
    onPress: () => navigation.navigate('SessionDetail', { sessionId: session.id }),
  }));
  const names = actions.map(({ label }) => label).join(t('common.listSeparator'));

  return (
    <Touchable
      aria-label={joinDetails(names, dateText, ...actions.map(({ detail }) => detail))}
      onPress={() => (actions.length === 1 ? actions[0]?.onPress() : showActions(dateText, actions))}
      style={[
        styles.cluster,
        {
          top: convertMinutesToOffset(startMinute),
          height: convertMinutesToOffset(endMinute - startMinute),
          width: dayWidth,
        },
      ]}
    >
      {blocks.map((block) => (
        <GridSession
          key={block.session.id}
          block={block}
          state={getSessionState(block.session, now)}
          dayWidth={dayWidth}
          clusterStartMinute={startMinute}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On a screen under MIN_GRID_WIDTH, which opens on the agenda, it must not overlap the next day.
  cluster: { position: 'absolute', minWidth: 0 },
});
