import { act, screen } from '@testing-library/react-native';

import { createPasscodeRecord } from '../../src/core/lock';
import { savePlan } from '../../src/db/plans/savePlan';
import { listStudents } from '../../src/db/students/listStudents';
import { enableLock } from '../../src/workflows/lockStorage';
import { fillField, openTab, renderApp, simulateBackgroundPeriod, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';

async function enterDigits(digits) {
  for (const digit of digits) await tap(digit);
}

async function renderLockedApp(phoneOverrides) {
  const context = await createWorkflowContext(phoneOverrides);
  await enableLock(context.device, createPasscodeRecord('1234', 'salt'));
  await renderApp(context);
  return context;
}

async function lockWithHalfFilledForm() {
  const context = await renderLockedApp();
  await enterDigits('1234');
  await openTab('Students');
  await tap('Add a student');
  await fillField('Name', 'Lucía');
  await tap('Back');
  await simulateBackgroundPeriod(context, 120_000);
  return context;
}

test('check 10: after two minutes in the background, five wrong codes block input for 30 s', async () => {
  const context = await createWorkflowContext();
  await renderApp(context);
  await openTab('More');
  await tap('Settings');
  await tap('App lock');
  await tap('Lock Chalkbook', 'switch');
  await enterDigits('1234');
  await tap('Continue');
  await enterDigits('1234');
  await simulateBackgroundPeriod(context, 120_000);

  await enterDigits('0000'.repeat(5));

  expect(await screen.findByText('Too many attempts. Try again in 30 s.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('nothing is mounted under the launch lock', async () => {
  await renderLockedApp();

  expect(screen.queryByText(/Study Room/, { includeHiddenElements: true })).toBeNull();
});

test('the app switcher is protected while the lock is on', async () => {
  const { phone } = await renderLockedApp();

  expect(phone.isScreenProtected).toBe(true);
});

test('an open sheet is unreachable while locked', async () => {
  await lockWithHalfFilledForm();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('the back button does nothing while locked', async () => {
  const { phone } = await lockWithHalfFilledForm();

  await act(() => phone.backHandlers.at(-1)());
  await enterDigits('1234');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('unlocking keeps a half-filled form', async () => {
  const context = await lockWithHalfFilledForm();
  await enterDigits('1234');
  await tap('Keep editing');

  await tap('Save');

  expect(listStudents(context, 'active', '')).toMatchObject([{ name: 'Lucía' }]);
});

test('biometrics unlock without a passcode', async () => {
  await renderLockedApp({ enrolledCredential: 'biometric', isAuthenticationAccepted: true });

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a phone without a credential offers no passcode reset', async () => {
  await renderLockedApp();

  expect(screen.queryByText('Forgot passcode')).toBeNull();
});

test.each([
  [true, 'Choose a passcode of 4 to 6 digits'],
  [false, 'Enter your passcode'],
])('a reset with the device credential accepted: %s', async (isAuthenticationAccepted, expectedPrompt) => {
  await renderLockedApp({ enrolledCredential: 'deviceCredential', isAuthenticationAccepted });

  await tap('Forgot passcode');

  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

test('a passcode lost by the secure store is set again', async () => {
  const context = await createWorkflowContext({ settings: new Map([['lockEnabled', 'true']]) });
  await renderApp(context);

  await tap('Continue');
  await enterDigits('5678');
  await tap('Continue');
  await enterDigits('5678');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a tapped reminder opens its record only after unlocking', async () => {
  const context = await renderLockedApp();
  const id = savePlan(context, { title: 'Revise fractions' });
  await enterDigits('1234');
  await simulateBackgroundPeriod(context, 120_000);

  await act(() =>
    context.phone.notificationTapListeners.forEach((listener) => listener({ kind: 'plan', id })),
  );

  expect(screen.queryByDisplayValue('Revise fractions')).toBeNull();
  await enterDigits('1234');
  expect(await screen.findByDisplayValue('Revise fractions')).toBeOnTheScreen();
});
