import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useScrollPadding } from '../../../components/ui';
import { RADIUS } from '../../../constants/theme';
import { MINUTES_PER_DAY } from '../../../core/dates';
import { createStyleHook } from '../../../hooks/useTheme';
import { convertMinutesToOffset, HOUR_LABEL_WIDTH } from '../gridMetrics';
import { HourLines } from './HourLines';

/** Keeps the label of the first hour clear of the top edge. */
const LEAD_MINUTES = 20;

/** The 24 hours of the grid. It scrolls to the hour of `firstMinute` initially and whenever that changes. */
export function TimeScrollView({
  firstMinute,
  children,
}: {
  firstMinute: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const paddingBottom = useScrollPadding(true);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollViewInstance>(null);
  const hasScrolled = useRef(false);
  const y = convertMinutesToOffset(Math.max(0, Math.floor(firstMinute / 60) * 60 - LEAD_MINUTES));
  const [initialOffset] = useState({ x: 0, y });

  useEffect(() => {
    scrollView.current?.scrollTo({ y, animated: hasScrolled.current && !isMotionReduced });
    hasScrolled.current = true;
  }, [y, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      contentOffset={initialOffset}
      showsVerticalScrollIndicator={false}
      style={styles.card}
      contentContainerStyle={{ paddingBottom }}
    >
      <View style={styles.hours}>
        <HourLines />
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  hours: {
    flexDirection: 'row',
    height: convertMinutesToOffset(MINUTES_PER_DAY),
    paddingLeft: HOUR_LABEL_WIDTH,
  },
}));
