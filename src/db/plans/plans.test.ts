import { eq } from 'drizzle-orm';

import { createTestContext } from '../../../tests/support/context';
import { createClass, createStudent } from '../../../tests/support/records';
import { students } from '../schema';
import { getPlan, listDuePlans, listLinkedPlans, listPlans } from './listPlans';
import { deletePlan, savePlan } from './savePlan';

let context;

beforeEach(() => {
  context = createTestContext();
});

const listTitles = ({ items }) => items.map(({ title }) => title);

test('a title of only spaces is rejected', () => {
  expect(() => savePlan(context, { title: '  ' })).toThrow('required: field title');
});

test.each([{ dueTime: '10:00' }, { hasReminder: true }])('%j requires a date', (fields) => {
  expect(() => savePlan(context, { title: 'Quiz', ...fields })).toThrow('planDateRequired: field dueDate');
});

test('saving with an id edits the plan', () => {
  const id = savePlan(context, { title: 'Quiz' });
  savePlan(context, { id, title: 'Exam' });
  expect(listTitles(listPlans(context, 'open', 40))).toEqual(['Exam']);
});

test('a deleted plan cannot be edited', () => {
  const id = savePlan(context, { title: 'Quiz' });
  deletePlan(context, id);
  expect(() => savePlan(context, { id, title: 'Exam' })).toThrow('recordNotFound');
});

test('open plans are ordered by date and time, with missing values last', () => {
  savePlan(context, { title: 'Undated' });
  savePlan(context, { title: 'All day', dueDate: '2027-01-12' });
  savePlan(context, { title: 'Timed', dueDate: '2027-01-12', dueTime: '18:00' });
  savePlan(context, { title: 'Earlier', dueDate: '2027-01-05' });
  expect(listTitles(listPlans(context, 'open', 40))).toEqual(['Earlier', 'Timed', 'All day', 'Undated']);
});

test('due plans are today’s, then earlier open ones', () => {
  savePlan(context, { title: 'Earlier, open', dueDate: '2027-01-05' });
  savePlan(context, { title: 'Earlier, done', dueDate: '2027-01-05', isDone: true });
  savePlan(context, { title: 'Today, done', dueDate: '2027-01-11', isDone: true });
  savePlan(context, { title: 'Tomorrow', dueDate: '2027-01-12' });
  expect(listTitles(listDuePlans(context, '2027-01-11', 5))).toEqual(['Today, done', 'Earlier, open']);
});

test('a class lists only its own open plans', () => {
  const classId = createClass(context);
  savePlan(context, { title: 'Linked', classId });
  savePlan(context, { title: 'Done', classId, isDone: true });
  savePlan(context, { title: 'Unlinked' });
  expect(listTitles(listLinkedPlans(context, { classId }, 5))).toEqual(['Linked']);
});

test('a plan does not expose a deleted student', () => {
  const studentId = createStudent(context);
  const planId = savePlan(context, { title: 'Quiz', studentId });
  context.db.update(students).set({ isDeleted: true }).where(eq(students.id, studentId)).run();
  expect(getPlan(context, planId)).toMatchObject({ studentId: null, studentName: null });
});
