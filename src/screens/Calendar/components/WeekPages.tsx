import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LocalDate } from '../../../core/dates';
import { getWeekStartDate } from '../../../core/weekLayout';
import { useLocalization } from '../../../hooks/useLocalization';
import type { WeekPager } from '../useWeekPager';

interface WeekPagesProps {
  pager: WeekPager;
  renderWeek: (startDate: LocalDate, isCurrent: boolean) => ReactNode;
}

function WeekPage({ pager, renderWeek, pageIndex }: WeekPagesProps & { pageIndex: number }): ReactNode {
  const { position, pageWidth, weekIndex } = pager;
  const { firstWeekday } = useLocalization().formatter;
  const isCurrent = pageIndex === weekIndex;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : StyleSheet.absoluteFill, offsetStyle]}
    >
      {renderWeek(getWeekStartDate(pageIndex, firstWeekday), isCurrent)}
    </Animated.View>
  );
}

/** Shows the pager's week, and the adjacent weeks beside it during a swipe. */
export function WeekPages(props: WeekPagesProps): ReactNode {
  const { weekIndex, isSwiping } = props.pager;
  const pageIndexes = isSwiping ? [weekIndex - 1, weekIndex, weekIndex + 1] : [weekIndex];
  return (
    <View style={styles.viewport}>
      {pageIndexes.map((pageIndex) => (
        <WeekPage key={pageIndex} {...props} pageIndex={pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  currentPage: { flexGrow: 1 },
});
