import { addMonths, getMonthPart } from '../../src/core/dates';
import { fromUnits } from '../../src/core/money';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { getTeacher } from '../../src/db/teachers/getTeacher';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import { listTeacherMonths, recordTeacherPay } from '../../src/db/teachers/teacherPay';
import type { DemoRecords } from './records';

/** Pays Daniel by the hour, with every finished month of the last year recorded. */
export function seedTeacherPay(context: DatabaseContext, { teacherIds }: DemoRecords): void {
  const teacher = getTeacher(context, teacherIds.daniel);
  saveTeacher(context, { ...teacher, payRate: fromUnits(18), payRateUnit: 'hour' });
  const currentMonth = getMonthPart(getToday(context));
  for (const { month } of listTeacherMonths(
    context,
    teacher,
    addMonths(currentMonth, -12),
    addMonths(currentMonth, -1),
  )) {
    recordTeacherPay(context, { teacherId: teacher.id, month, category: 'Teacher pay' });
  }
}
