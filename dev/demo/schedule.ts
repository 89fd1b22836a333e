import { addDays } from '../../src/core/dates';
import { ZERO_AMOUNT } from '../../src/core/money';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { createDayOff } from '../../src/db/daysOff/createDayOff';
import { saveSession } from '../../src/db/sessions/saveSession';
import type { DemoRecords } from './records';

/** Adds a free trial lesson later this week, and two days off next week. */
export function seedSchedule(context: DatabaseContext, { studentIds, teacherIds }: DemoRecords): void {
  const today = getToday(context);
  saveSession(context, {
    title: 'Trial',
    studentIds: [studentIds.emma],
    teacherId: teacherIds.marta,
    date: addDays(today, 5),
    startTime: '16:00',
    durationMinutes: 45,
    price: ZERO_AMOUNT,
  });
  createDayOff(context, {
    name: 'Teacher training',
    startDate: addDays(today, 10),
    endDate: addDays(today, 11),
  });
}
