import { screen } from '@testing-library/react-native';

import { openTab, pickDateTime, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { createClass } from '../support/records';

test('check 11: with notifications denied, a session saves and Settings shows the permission banner', async () => {
  const context = await createWorkflowContext({ notificationPermission: 'denied' });
  createClass(context, { weekdays: [] });
  await renderApp(context);

  await tap('One-off session');
  await tap('Class');
  await tap('Maths', 'radio');
  await pickDateTime(context, 'Start time', '2027-01-11T17:00');
  await tap('Save');

  expect(await screen.findByText('Next · 17:00–18:00')).toBeOnTheScreen();
  expect(context.phone.scheduledNotifications).toEqual([]);

  await openTab('More');
  await tap(/Settings/);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});
