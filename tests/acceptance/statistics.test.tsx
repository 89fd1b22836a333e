import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { createPayment, createStudent } from '../support/records';

afterEach(() => jest.useRealTimers());

test('check 12: income of 200 and expenses of 50 in a month show a net of 150', async () => {
  const context = await createWorkflowContext();
  createPayment(context, createStudent(context), 200_000);
  await renderApp(context);
  await openTab('More');
  await tap('Expenses');
  await tap('Add an expense');
  await fillField('Amount', '50');
  await tap('Rent', 'radio');
  await tap('Save');
  await tap('Back');

  await tap('Statistics');
  const chart = await screen.findByRole('img', { name: 'Chart of income and expenses' });
  // BarChart starts a timer on mount and never cancels it, so a real one would outlive the test.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });

  expect(chart).toHaveTextContent(/11 Jan/);
  expect(screen.getByText('Income €200')).toBeOnTheScreen();
  expect(screen.getByText('Expenses €50')).toBeOnTheScreen();
  expect(screen.getByText('€150.00')).toBeOnTheScreen();
});
