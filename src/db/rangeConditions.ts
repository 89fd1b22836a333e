import { between, type Column, type SQL } from 'drizzle-orm';

import { type DateRange, joinDateTime } from '../core/dates';

/** `column` holds a LocalDate or a LocalDateTime. */
export function isInDateRange(column: Column, { startDate, endDate }: DateRange): SQL {
  return between(column, startDate, joinDateTime(endDate, '23:59'));
}
