import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPasscodeRecord } from '../../src/core/lock';
import { enableLock } from '../../src/workflows/lockStorage';
import { openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

async function enterWrongPasscodes(attemptCount) {
  const context = await createWorkflowContext();
  await enableLock(context.device, createPasscodeRecord('1234', 'salt'));
  await renderApp(context);
  for (const digit of '0000'.repeat(attemptCount)) await tap(digit);
  return context;
}

test('a wrong passcode is announced', async () => {
  const { t } = await enterWrongPasscodes(1);

  expect(announce.mock.calls).toEqual([[t('lock.wrong')]]);
});

test('the countdown of a block is announced only at its start', async () => {
  const { phone } = await enterWrongPasscodes(5);

  await act(() => void (phone.monotonicMs += 5000));
  await screen.findByText('Too many attempts. Try again in 25 s.');

  expect(announce).toHaveBeenLastCalledWith('Too many attempts. Try again in 30 s.');
});

test('moving to another month announces it', async () => {
  await renderApp(await createWorkflowContext());
  await openTab('More');
  await tap('Expenses');

  await tap('Previous month');

  expect(announce.mock.calls).toEqual([['December 2026']]);
});
