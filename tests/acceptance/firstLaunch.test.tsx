import { screen } from '@testing-library/react-native';

import { fillField, renderApp, tap } from '../support/app';
import { createTestDevice } from '../support/context';

test('check 1: a fresh install needs no sign-up and opens an empty Dashboard with create buttons', async () => {
  await renderApp(createTestDevice());

  await tap('Continue');
  await fillField('Business name', 'Study Room');
  await tap('Start my notebook');

  expect(await screen.findByText('Hello, Study Room')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create your first class' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a student' })).toBeOnTheScreen();
});
