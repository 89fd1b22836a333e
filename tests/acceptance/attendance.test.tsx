import { screen } from '@testing-library/react-native';

import { getRemainingSessionCount } from '../../src/db/packages/packageUsage';
import { openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { createClass, createStudent, sellTestPackage } from '../support/records';

/** Opens the lesson in progress of Ana, who has a package of ten sessions. */
async function openLesson() {
  const context = await createWorkflowContext({ now: '2027-01-11T17:20' });
  const studentId = createStudent(context);
  createClass(context, { studentIds: [studentId] });
  sellTestPackage(context, studentId);
  await renderApp(context);
  await tap('Open');
  return { context, studentId };
}

test('check 3: marking a student present leaves 9 of 10 sessions and no flag on the Dashboard', async () => {
  await openLesson();

  await tap('Present: Ana Ruiz', 'radio');
  expect(screen.getByText('Package: 10 → 9 left')).toBeOnTheScreen();
  await tap('Save');

  expect(await screen.findByText('Saved · 1 package session used')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Maths.*Present/ })).toBeOnTheScreen();
  expect(screen.queryByText(/sessions? left/)).toBeNull();
  await openTab('Students');
  expect(await screen.findByText('9 left')).toBeOnTheScreen();
});

test('check 4: an excused absence deducts nothing, and attending its make-up completes it', async () => {
  const { context, studentId } = await openLesson();

  await tap('Excused: Ana Ruiz', 'radio');
  await tap('Save');
  expect(getRemainingSessionCount(context, studentId)).toBe(10);

  await openTab('More');
  await tap(/Absences and make-ups/);
  await tap(/Ana Ruiz.*Missed Maths on 11 Jan/);
  await tap(/^Schedule$/);
  await tap('Scheduled', 'tab');
  await tap(/Ana Ruiz.*12 Jan/);
  await tap(/Open the make-up/);
  await tap('Present: Ana Ruiz', 'radio');
  await tap('Save');

  await tap('History', 'tab');
  expect(await screen.findByText('Made up')).toBeOnTheScreen();
});
