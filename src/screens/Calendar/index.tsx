import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorScreen, ScreenFrame } from '../../components/ui';
import { LARGE_FONT_SCALE, SPACING } from '../../constants/theme';
import { addDays, joinDateTime } from '../../core/dates';
import { DEFAULT_START_TIME } from '../../core/recurrence';
import { getWeekIndex, getWeekStartDate } from '../../core/weekLayout';
import { getCalendarWeek } from '../../db/calendar/getCalendarWeek';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { Agenda } from './components/Agenda';
import { HeaderActions } from './components/HeaderActions';
import { WeekGrid } from './components/WeekGrid';
import { WeekToolbar } from './components/WeekToolbar';
import { MIN_GRID_WIDTH } from './gridMetrics';
import { formatMonthTitle, formatWeekSummary } from './weekHeading';

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const { fontScale, width } = useWindowDimensions();
  // The grid's text cannot grow, and its seven columns cannot wrap.
  const [isAgenda, setIsAgenda] = useState(fontScale >= LARGE_FONT_SCALE || width < MIN_GRID_WIDTH);
  // Null follows today into the next week.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [teacherId, setTeacherId] = useState<string | null>(null);
  const todayIndex = getWeekIndex(today, formatter.firstWeekday);
  const weekIndex = selectedIndex ?? todayIndex;
  const startDate = getWeekStartDate(weekIndex, formatter.firstWeekday);
  const query = useQuery(getCalendarWeek, startDate, teacherId);
  if (query.status === 'error') return <ErrorScreen title={t('common.tabs.Calendar')} query={query} />;

  const isCurrentWeek = weekIndex === todayIndex;
  const focusDate = isCurrentWeek ? today : startDate;
  const weekProps = {
    week: query.data,
    weekIndex,
    onWeekChange: (index: number) => setSelectedIndex(index === todayIndex ? null : index),
  };
  const toolbar = <WeekToolbar {...weekProps} focusDate={focusDate} onTeacherChange={setTeacherId} />;
  const frameProps = {
    title: formatMonthTitle(localization, isCurrentWeek ? today : addDays(startDate, 3), today),
    subtitle: formatWeekSummary(localization, query.data),
    actions: (
      <HeaderActions
        isAgenda={isAgenda}
        onToday={() => setSelectedIndex(null)}
        onToggleView={() => setIsAgenda(!isAgenda)}
      />
    ),
    addAction: {
      label: t('calendar.addSession'),
      onPress: () =>
        navigation.navigate('SessionEditor', { startsAt: joinDateTime(focusDate, DEFAULT_START_TIME) }),
    },
  };

  if (isAgenda) return <Agenda {...frameProps} toolbar={toolbar} sessions={query.data.sessions} />;
  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.toolbar}>{toolbar}</View>
      <WeekGrid {...weekProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: SPACING.gutter } });
