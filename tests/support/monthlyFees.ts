import { saveStudentRate } from '../../src/db/classes/saveStudentRate';
import { createClass, createStudent } from './records';

/** A student who pays 80 a month for Piano, from the month of `startDate`. */
export function createMonthlyStudent(
  context,
  { name = 'Pablo Ortega', startDate = '2027-01-04', amount = 80_000, ...classFields } = {},
) {
  const studentId = createStudent(context, { name });
  const classId = createClass(context, { name: 'Piano', studentIds: [studentId], startDate, ...classFields });
  saveStudentRate(context, {
    classId,
    studentId,
    mode: 'monthly_fee',
    amount,
    startMonth: startDate.slice(0, 7),
  });
  return { studentId, classId };
}
