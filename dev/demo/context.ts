import { joinDateTime, type LocalDate, parseLocalDateTime } from '../../src/core/dates';
import type { DatabaseContext } from '../../src/db/context';

/** Returns `context` with its clock at 08:00 on `date`. */
export function withDate(context: DatabaseContext, date: LocalDate): DatabaseContext {
  return { ...context, getCurrentInstant: () => parseLocalDateTime(joinDateTime(date, '08:00')) };
}
