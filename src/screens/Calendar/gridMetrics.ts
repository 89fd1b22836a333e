export const HOUR_HEIGHT = 72;
export const HOUR_LABEL_WIDTH = 40;

export function convertMinutesToOffset(minuteCount: number): number {
  return (minuteCount / 60) * HOUR_HEIGHT;
}

export function convertOffsetToMinutes(offset: number): number {
  return (offset / HOUR_HEIGHT) * 60;
}
