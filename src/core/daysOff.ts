import type { DateRange, LocalDate } from './dates';

export interface DayOff extends DateRange {
  id: string;
  name: string;
  /** Null if it applies to every session, including those without a class. */
  classIds: string[] | null;
}

export function findCoveringDayOff(
  daysOff: readonly DayOff[],
  classId: string | null,
  date: LocalDate,
): DayOff | undefined {
  return daysOff.find(
    ({ startDate, endDate, classIds }) =>
      startDate <= date && date <= endDate && (classIds === null || classIds.some((id) => id === classId)),
  );
}
