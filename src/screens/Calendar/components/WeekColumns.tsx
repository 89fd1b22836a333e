import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { ErrorBanner } from '../../../components/ui';
import { groupBy } from '../../../core/collections';
import {
  addDays,
  DAYS_PER_WEEK,
  getDatePart,
  getMinuteOfDay,
  getTimePart,
  joinDateTime,
  listDates,
  type LocalDate,
  type LocalDateTime,
  toLocalTime,
} from '../../../core/dates';
import { getSlotMinute, layOutDay, type SessionBlock } from '../../../core/weekLayout';
import { listWeekSessions } from '../../../db/calendar/getCalendarWeek';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';
import { createStyleHook } from '../../../hooks/useTheme';
import { convertMinutesToOffset, convertOffsetToMinutes } from '../gridMetrics';
import { SessionCluster } from './SessionCluster';

function listClusters(sessions: SessionSummary[], date: LocalDate): SessionBlock<SessionSummary>[][] {
  const blocks = layOutDay(sessions.filter(({ startsAt }) => getDatePart(startsAt) === date));
  return [...groupBy(blocks, ({ clusterIndex }) => clusterIndex).values()];
}

interface WeekProps {
  startDate: LocalDate;
  pageWidth: number;
}

export function WeekColumns({
  startDate,
  pageWidth,
  sessions,
}: WeekProps & { sessions: SessionSummary[] }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const dayWidth = pageWidth / DAYS_PER_WEEK;
  return listDates({ startDate, endDate: addDays(startDate, 6) }).map((date, dayIndex) => (
    <View key={date} style={[styles.day, { left: dayIndex * dayWidth, width: dayWidth }]}>
      {listClusters(sessions, date).map((blocks) => (
        <SessionCluster key={blocks[0]?.session.id} blocks={blocks} dayWidth={dayWidth} now={now} />
      ))}
      {date === getDatePart(now) && (
        <View style={[styles.nowLine, { top: convertMinutesToOffset(getMinuteOfDay(getTimePart(now))) }]} />
      )}
    </View>
  ));
}

/** Loads its own sessions, so that they are read only once a swipe reveals them. */
export function AdjacentWeekColumns({
  teacherId,
  ...props
}: WeekProps & { teacherId: string | null }): ReactNode {
  const query = useQuery(listWeekSessions, props.startDate, teacherId);
  return query.status === 'error' ? (
    <ErrorBanner query={query} />
  ) : (
    <WeekColumns {...props} sessions={query.data} />
  );
}

/** Lies beneath WeekColumns, so that it receives only the presses that hit no session. */
export function EmptySlots({
  startDate,
  pageWidth,
  onLongPress,
}: WeekProps & { onLongPress: (startsAt: LocalDateTime) => void }): ReactNode {
  const gesture = useLongPressGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => {
      const dayIndex = Math.min(Math.floor((x / pageWidth) * DAYS_PER_WEEK), DAYS_PER_WEEK - 1);
      onLongPress(
        joinDateTime(addDays(startDate, dayIndex), toLocalTime(getSlotMinute(convertOffsetToMinutes(y)))),
      );
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  day: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
