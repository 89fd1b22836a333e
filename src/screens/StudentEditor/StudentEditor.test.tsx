import { screen } from '@testing-library/react-native';

import { fillField, openTab, renderApp, tap } from '../../../tests/support/app';
import { createWorkflowContext } from '../../../tests/support/context';
import { listStudents } from '../../db/students/listStudents';

async function openEditor() {
  const context = await createWorkflowContext();
  await renderApp(context);
  await openTab('Students');
  await tap('Add a student');
  return context;
}

test('a saved student is stored once', async () => {
  const context = await openEditor();
  await fillField('Name', '  Lucía Ortega ');

  await tap('Save');

  expect(listStudents(context, 'active', '')).toMatchObject([{ name: 'Lucía Ortega' }]);
});

test('an invalid email shows its error beside the field', async () => {
  await openEditor();

  await fillField('Email', 'lucia@');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await fillField('Name', 'Lucía');

  await tap('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
