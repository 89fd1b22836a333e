import { useEffect, useEffectEvent, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../constants/theme';

const ACTIVATION_DISTANCE = 12;
/** A release is judged by where its velocity would carry the page in this time. */
const PROJECTION_SECONDS = 0.2;
/** The fraction of a page that a swipe must cover to change the week. */
const SWIPE_THRESHOLD = 0.3;

export interface WeekPager {
  weekIndex: number;
  pageWidth: number;
  /** The week index at the left edge; fractional while the pages move. */
  position: SharedValue<number>;
  /** The adjacent weeks are mounted only while it is true. */
  isSwiping: boolean;
  gesture: PanGesture;
}

/** Moves week pages with the finger, and slides to `weekIndex` when a button changes it. */
export function useWeekPager(
  weekIndex: number,
  pageWidth: number,
  onWeekChange: (weekIndex: number) => void,
): WeekPager {
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(weekIndex);
  const targetIndex = useSharedValue(weekIndex);

  function slideToWeek(index: number): void {
    'worklet';
    targetIndex.set(index);
    position.set(
      withTiming(index, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      }),
    );
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      position.set(position.get() - changeX / pageWidth);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const pageCount = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const step = canceled || Math.abs(pageCount) < SWIPE_THRESHOLD ? 0 : Math.sign(pageCount);
      const index = targetIndex.get() + step;
      slideToWeek(index);
      scheduleOnRN(onWeekChange, index);
    },
  });

  const showWeek = useEffectEvent((index: number) => {
    const direction = Math.sign(index - targetIndex.get());
    if (direction === 0) return;
    position.set(index - direction);
    slideToWeek(index);
  });
  useEffect(() => showWeek(weekIndex), [weekIndex]);

  return { weekIndex, pageWidth, position, isSwiping, gesture };
}
