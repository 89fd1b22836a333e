import { screen } from '@testing-library/react-native';

import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import { fillField, openTab, pickDateTime, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import {
  createClass,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../support/records';

async function openCalendar(prepare = (_records) => undefined) {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  const classId = createClass(context, { studentIds: [studentId] });
  const markFirstSession = () => markStudent(context, listClassSessions(context, classId)[0].id, studentId);
  const records = { context, studentId, classId, markFirstSession };
  prepare(records);
  await renderApp(context);
  await openTab('Calendar');
  // React Native's Jest preset reports doubled text size, which opens the agenda.
  await tap('Show as a grid');
  return records;
}

/** Matches anywhere in the accessible name, because a row's starts with its icon. */
async function tapEach(...names) {
  for (const name of names) await tap(new RegExp(name));
}

describe('a price set from the roster', () => {
  async function setOwnPrice() {
    const records = await openCalendar();
    await tapEach('More actions', 'Classes', 'Maths', 'Ana Ruiz.*a session', 'Change price');
    await tap('Own price', 'radio');
    await fillField('Price per session', '20');
    await tap('Save');
    return records;
  }

  test('is shown beside the student', async () => {
    await setOwnPrice();

    expect(await screen.findByText('€20 a session')).toBeOnTheScreen();
  });

  test('is what the next mark charges', async () => {
    const { context, studentId, markFirstSession } = await setOwnPrice();

    markFirstSession();

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 20_000 }]);
  });
});

describe('deleting a class with attendance', () => {
  beforeEach(async () => {
    await openCalendar(({ markFirstSession }) => markFirstSession());
    await tapEach('More actions', 'Classes', 'Maths', 'More actions', 'Delete');
  });

  test('offers archiving with its reason and consequences', async () => {
    expect(await screen.findByText(/cannot be deleted.*23 .*keeps its history/s)).toBeOnTheScreen();
  });

  test('archives it after one confirmation', async () => {
    await tap('Archive');

    expect(await screen.findByText('This class is archived, so it gets no new sessions.')).toBeOnTheScreen();
  });
});

test('an earlier start date asks before it adds past sessions', async () => {
  const { context, classId } = await openCalendar();
  await tapEach('More actions', 'Classes', 'Maths', 'Edit');
  await pickDateTime(context, 'Start date', '2027-01-04T12:00');

  await tapEach('Save', 'Add past sessions');

  expect(listClassSessions(context, classId)[0].startsAt).toBe('2027-01-04T17:00');
});

test('the days-off sheet counts the sessions of the chosen day before saving', async () => {
  const { context } = await openCalendar();
  await tapEach('More actions', 'Days off', 'Add days off');

  await pickDateTime(context, 'First day', '2027-01-13T12:00');

  expect(await screen.findByText('1 session will be cancelled')).toBeOnTheScreen();
});

describe('a one-off session that clashes', () => {
  async function openClashingSession() {
    const records = await openCalendar();
    await tapEach('Add a one-off session', 'Class:');
    await tap(/Maths/, 'radio');
    return records;
  }

  test('shows a warning', async () => {
    await openClashingSession();

    expect(await screen.findByText('Already booked at this time')).toBeOnTheScreen();
  });

  test('can still be saved', async () => {
    const { context, classId } = await openClashingSession();

    await tap('Save');

    expect(listClassSessions(context, classId)).toHaveLength(25);
  });
});

test('the teacher filter hides the sessions of other teachers', async () => {
  await openCalendar(({ context }) => {
    saveTeacher(context, { name: 'Marta' });
    createClass(context, {
      name: 'Physics',
      weekdays: [2],
      teacherId: saveTeacher(context, { name: 'Daniel' }),
    });
  });

  await tap('Filter by teacher');
  await tap(/Daniel/, 'radio');

  expect(await screen.findByText('Daniel · 1 session · 1 h')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Maths|Physics)$/)).toMatchObject([{ props: { children: 'Physics' } }]);
});

test('going to a date shows its week', async () => {
  const { context } = await openCalendar();

  await pickDateTime(context, 'Go to date', '2027-03-03T12:00');

  expect(await screen.findByText('1 Mar – 7 Mar')).toBeOnTheScreen();
});
