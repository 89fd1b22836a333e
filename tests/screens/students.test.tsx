import { screen } from '@testing-library/react-native';

import { linkSiblings } from '../../src/db/families/linkSiblings';
import { getRemainingSessionCount } from '../../src/db/packages/packageUsage';
import { listStudents } from '../../src/db/students/listStudents';
import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import {
  createClass,
  createIssuedInvoice,
  createPayment,
  createStudent,
  createTemplate,
  getBalance,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../support/records';

let context;

beforeEach(async () => {
  context = await createWorkflowContext();
});

async function openStudents() {
  await renderApp(context);
  await openTab('Students');
}

async function openStudent() {
  await openStudents();
  await tap(/Ana Ruiz/);
}

async function runStudentAction(label) {
  await openStudent();
  await tap('More actions');
  await tap(new RegExp(label));
}

describe('the student editor', () => {
  beforeEach(async () => {
    await openStudents();
    await tap('Add a student');
  });

  test('a saved student is stored once', async () => {
    await fillField('Name', '  Lucía Ortega ');

    await tap('Save');

    expect(listStudents(context, 'active', '')).toMatchObject([{ name: 'Lucía Ortega' }]);
  });

  test('an invalid email shows its error beside the field', async () => {
    await fillField('Email', 'lucia@');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await fillField('Name', 'Lucía');

    await tap('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('selling a package to a student with three charged lessons', () => {
  let studentId;

  beforeEach(async () => {
    studentId = createStudent(context);
    createTemplate(context);
    const classId = createClass(context, { studentIds: [studentId], startDate: '2026-12-28' });
    for (const { id } of listClassSessions(context, classId).slice(0, 3)) markStudent(context, id, studentId);
    await openStudent();
    await tap('Sell package');
  });

  test('the form says what covering them will do', async () => {
    expect(
      await screen.findByText('3 lessons worth €105 come out of the package instead.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('0 → 7')).toBeOnTheScreen();
  });

  test('Save alone sells the prefilled package and covers them', async () => {
    await tap('Save');

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 300_000 }]);
    expect(getRemainingSessionCount(context, studentId)).toBe(7);
  });

  test('declining keeps them charged', async () => {
    await tap(/Cover lessons/, 'switch');

    await tap('Save');

    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 405_000 }]);
  });

  test('a template created on the spot fills in the sale', async () => {
    await tap('New template');
    await fillField('Name', 'Intensive');
    await fillField('Sessions', '20');
    await fillField('Price', '500');

    await tap('Save');

    expect(await screen.findByText('0 → 17')).toBeOnTheScreen();
  });
});

test('one family payment is split between siblings, oldest debt first', async () => {
  const anaId = createStudent(context);
  const luisId = createStudent(context, { name: 'Luis Ruiz' });
  linkSiblings(context, [anaId, luisId]);
  createIssuedInvoice(context, anaId, 50_000, { issueDate: '2027-01-08' });
  createIssuedInvoice(context, luisId, 70_000, { issueDate: '2027-01-04' });
  await runStudentAction('Family');
  await tap('Record payment');
  await fillField('Amount', '100');

  await tap('Save');

  expect([getBalance(context, anaId), getBalance(context, luisId)]).toEqual([-20_000, 0]);
});

test.each([
  ['Sessions already paid for', '4', '4 left'],
  ['Amount', '45', 'Includes €45 owed from before Chalkbook'],
])('an opening position with "%s" at %s shows "%s"', async (label, text, expected) => {
  createStudent(context);
  await runStudentAction('Opening position');
  await fillField(label, text);

  await tap('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('deleting a student who owes money offers to archive them', async () => {
  createIssuedInvoice(context, createStudent(context), 60_000);
  await runStudentAction('Delete');

  await tap('Archive');

  expect(listStudents(context, 'archived', '')).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test('a deleted student disappears from the list', async () => {
  createStudent(context);
  await runStudentAction('Delete');

  await tap('Delete');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

test('a student joins a class from their own page', async () => {
  createStudent(context);
  createClass(context);
  await openStudent();

  await tap('Choose a class');
  await tap(/^Class:/);
  await tap(/Maths/, 'radio');
  await tap('Save');
  await tap('Profile', 'tab');

  expect(await screen.findByRole('button', { name: /Maths/ })).toBeOnTheScreen();
});

test('a family is not paid up while one sibling’s credit only offsets another’s debt', async () => {
  const [anaId, leoId] = [createStudent(context), createStudent(context, { name: 'Leo Ruiz' })];
  linkSiblings(context, [anaId, leoId]);
  createPayment(context, anaId, 20_000);
  createIssuedInvoice(context, leoId, 20_000);

  await runStudentAction('Family');

  expect(await screen.findByText('A sibling owes')).toBeOnTheScreen();
});

test('the first sale creates its template on the spot, which clears the error', async () => {
  createStudent(context);
  await openStudent();
  await tap('Sell package');
  await tap('Save');

  await tap('New template');
  await fillField('Name', 'Four lessons');
  await fillField('Sessions', '4');
  await fillField('Price', '80');
  await tap('Save');

  expect(await screen.findByText('0 → 4')).toBeOnTheScreen();
  expect(screen.queryByText('This is required.')).toBeNull();
});
