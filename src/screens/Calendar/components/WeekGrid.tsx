import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button, Card, Stack, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import type { LocalDate, LocalDateTime } from '../../../core/dates';
import { getFirstVisibleMinute } from '../../../core/weekLayout';
import type { CalendarWeek } from '../../../db/calendar/getCalendarWeek';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTheme } from '../../../hooks/useTheme';
import { getGridMargin, HOUR_LABEL_WIDTH } from '../gridMetrics';
import { useWeekPager } from '../useWeekPager';
import { DayHeadings } from './DayHeadings';
import { TimeScrollView } from './TimeScrollView';
import { AdjacentWeekColumns, EmptySlots, WeekColumns } from './WeekColumns';
import { WeekPages } from './WeekPages';

interface WeekGridProps {
  week: CalendarWeek;
  weekIndex: number;
  onWeekChange: (weekIndex: number) => void;
}

function EmptyWeekCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <Card style={[styles.emptyCard, { backgroundColor: colors.background }]}>
      <Stack gap="xs">
        <Text variant="rowTitle" align="center">
          {t('calendar.empty.title')}
        </Text>
        <Text variant="caption" tone="textSecondary" align="center">
          {t('calendar.empty.gridHint')}
        </Text>
      </Stack>
      <Button
        variant="filled"
        icon="add"
        label={t('classes.add')}
        onPress={() => navigation.navigate('ClassEditor', {})}
      />
    </Card>
  );
}

export function WeekGrid({ week, weekIndex, onWeekChange }: WeekGridProps): ReactNode {
  const navigation = useNavigation();
  const { device } = useRuntime();
  const screenWidth = useWindowDimensions().width;
  const marginHorizontal = getGridMargin(screenWidth);
  const pageWidth = screenWidth - 2 * marginHorizontal - HOUR_LABEL_WIDTH;
  const pager = useWeekPager(weekIndex, pageWidth, onWeekChange);

  function addSession(startsAt: LocalDateTime): void {
    device.haptics.play('selection');
    navigation.navigate('SessionEditor', { startsAt });
  }

  function renderColumns(startDate: LocalDate, isCurrent: boolean): ReactNode {
    const props = { startDate, pageWidth };
    return (
      <>
        <EmptySlots {...props} onLongPress={addSession} />
        {isCurrent ? (
          <WeekColumns {...props} sessions={week.sessions} />
        ) : (
          <AdjacentWeekColumns {...props} teacherId={week.filterTeacher?.id ?? null} />
        )}
      </>
    );
  }

  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.grid, { marginHorizontal }]}>
        <View style={styles.headings}>
          <WeekPages
            pager={pager}
            renderWeek={(startDate) => <DayHeadings startDate={startDate} daysOff={week.daysOff} />}
          />
        </View>
        <TimeScrollView firstMinute={getFirstVisibleMinute(week.sessions)}>
          <WeekPages pager={pager} renderWeek={renderColumns} />
        </TimeScrollView>
        {week.sessions.length === 0 && <EmptyWeekCard />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  headings: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH, paddingBottom: SPACING.sm },
  emptyCard: { position: 'absolute', top: '22%', left: HOUR_LABEL_WIDTH, right: SPACING.xl },
});
