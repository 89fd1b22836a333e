import { screen } from '@testing-library/react-native';

import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';

function countSessions(weekday) {
  return screen.queryAllByRole('button', { name: new RegExp(`^Maths · ${weekday}.* · 17:00–18:00`) }).length;
}

test('check 2: a class on Mon/Wed 17:00 fills every Monday and Wednesday for 12 weeks', async () => {
  await renderApp(await createWorkflowContext());
  await openTab('Calendar');
  // React Native's Jest preset reports doubled text size, which opens the agenda.
  await tap('Show as a grid');
  await tap('Create a class');
  await fillField('Name', 'Maths');
  await tap('Monday', 'checkbox');
  await tap('Wednesday', 'checkbox');
  await fillField('Price per session', '35');
  await tap('Save');
  await tap('Back');

  const weeklyCounts = [];
  for (let weekIndex = 0; weekIndex < 13; weekIndex += 1) {
    weeklyCounts.push([countSessions('Monday'), countSessions('Wednesday'), countSessions('')]);
    await tap('Next week');
  }

  expect(weeklyCounts).toEqual([...Array(12).fill([1, 1, 2]), [0, 0, 0]]);
});
