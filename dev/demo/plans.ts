import { addDays } from '../../src/core/dates';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { type PlanInput, savePlan } from '../../src/db/plans/savePlan';
import type { DemoRecords } from './records';

export function seedPlans(context: DatabaseContext, { classIds, studentIds }: DemoRecords): void {
  const today = getToday(context);
  const plans: PlanInput[] = [
    {
      title: 'Print the pendulum worksheet',
      body: 'Bring string, weights and two stopwatches.',
      dueDate: addDays(today, 1),
      dueTime: '15:00',
      classId: classIds.physics,
      hasReminder: true,
    },
    {
      title: 'Mock exam on quadratics',
      body: 'Warm-up: factorising (10 min)\nSix exam questions (40 min)\nCorrections (10 min)',
      dueDate: addDays(today, 2),
      dueTime: '17:00',
      classId: classIds.maths,
      hasReminder: true,
    },
    { title: 'Agree an exam date', dueDate: addDays(today, 4), studentId: studentIds.jiwoo },
    {
      title: 'Find harder word problems',
      body: 'She finishes the class set early.',
      studentId: studentIds.lucia,
    },
    { title: 'Ideas for the spring recital', body: 'Ask the library about the small hall.' },
    { title: 'Send the term dates', dueDate: addDays(today, -5), isDone: true },
  ];
  for (const plan of plans) savePlan(context, plan);
}
