import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { DAYS_PER_WEEK } from '../../core/dates';

/** The shortest block, half an hour, is a full touch target. */
export const HOUR_HEIGHT = 2 * MIN_TOUCH_SIZE;
export const HOUR_LABEL_WIDTH = 40;
/** Below this width a day column is narrower than a touch target. */
export const MIN_GRID_WIDTH = HOUR_LABEL_WIDTH + DAYS_PER_WEEK * MIN_TOUCH_SIZE;

/** The side margins shrink before the day columns do. */
export function getGridMargin(screenWidth: number): number {
  return Math.min(Math.max((screenWidth - MIN_GRID_WIDTH) / 2, 0), SPACING.md);
}

export function convertMinutesToOffset(minuteCount: number): number {
  return (minuteCount / 60) * HOUR_HEIGHT;
}

export function convertOffsetToMinutes(offset: number): number {
  return (offset / HOUR_HEIGHT) * 60;
}
