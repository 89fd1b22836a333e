import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { readFileBytes } from '../../dev/standIns/files';
import { openTab, renderApp, tap } from '../support/app';
import {
  backUp,
  createContextWithThreeStudents,
  dumpNotebook,
  FIXTURE_TEXT,
  listStudentNames,
  restoreContent,
} from '../support/backups';
import { createWorkflowContext } from '../support/context';
import { createClass, createIssuedInvoice, createStudent } from '../support/records';

async function openBackups() {
  await openTab('More');
  await tap('Backups');
}

function setPickedText({ phone }, text) {
  phone.pickedDocument = { name: 'backup.json', bytes: new Uint8Array(Buffer.from(text)) };
}

async function confirmRestore() {
  await screen.findByText('Restore this backup?');
  await tap(/^Restore$/);
  await screen.findByText('Backup restored');
}

test('check 8: with five backups, creating another leaves five and the oldest is gone', async () => {
  const context = await createWorkflowContext();
  for (const day of [11, 12, 13, 14, 15]) {
    context.setNow(`2027-01-${day}T12:00`);
    await backUp(context);
  }
  context.setNow('2027-01-16T12:00');
  await renderApp(context);
  await openBackups();

  await tap('Back up on this phone only');

  await screen.findByText('16 Jan 2027, 12:00');
  expect(screen.getAllByText(/Jan 2027, 12:00$/)).toHaveLength(5);
  expect(screen.queryByText('11 Jan 2027, 12:00')).toBeNull();
});

test('check 9: a backup exported and imported on a second device restores all students, classes and invoices', async () => {
  const oldPhone = await createWorkflowContext();
  const studentId = createStudent(oldPhone);
  createClass(oldPhone, { studentIds: [studentId] });
  createIssuedInvoice(oldPhone, studentId, 100_000);
  const oldApp = await renderApp(oldPhone);
  await openBackups();
  await tap('Back up and export');
  await tap('Yes, it is saved');
  await screen.findByText('Everything is exported');
  await oldApp.unmount();
  const newPhone = await createWorkflowContext({ hasProfile: false, rootUri: 'file:///new-phone' });
  newPhone.phone.pickedDocument = {
    name: 'backup.json',
    bytes: readFileBytes(oldPhone.phone.files, oldPhone.phone.sharedUris[0]),
  };
  await renderApp(newPhone);

  await tap('Restore a backup');
  await confirmRestore();

  await openTab('Students');
  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  expect(await dumpNotebook(newPhone)).toEqual(await dumpNotebook(oldPhone));
});

test('a foreign file gets an error that says so', async () => {
  const context = await createWorkflowContext();
  setPickedText(context, '{}');
  await renderApp(context);
  await openBackups();

  await tap('Restore from a file');

  expect(await screen.findByText(/^That file is not a Chalkbook backup/)).toBeOnTheScreen();
});

async function declineRestore() {
  const context = await createContextWithThreeStudents();
  setPickedText(context, FIXTURE_TEXT);
  await renderApp(context);
  await openBackups();
  await tap('Restore from a file');
  await screen.findByText('Fixture Academy');
  await tap('Cancel');
  return context;
}

test('declining a restore keeps the notebook', async () => {
  expect(await listStudentNames(await declineRestore())).toEqual(['Ana', 'Ben', 'Chi']);
});

test('declining a restore deletes the picked copy', async () => {
  const context = await declineRestore();

  expect(context.device.files.listNames(context.device.files.cacheDirectory)).toEqual([]);
});

test('"Undo restore" brings back the replaced notebook', async () => {
  const context = await createContextWithThreeStudents();
  await restoreContent(context, FIXTURE_TEXT);
  await renderApp(context);
  await openBackups();
  await tap('Undo restore');

  await tap(/Undo restore$/);

  await screen.findByText('Your notebook is back');
  expect(await listStudentNames(context)).toEqual(['Ana', 'Ben', 'Chi']);
});

test('a database from a newer version leads to recovery, which restores a backup on the phone', async () => {
  const context = await createContextWithThreeStudents();
  await backUp(context);
  context.db.run(sql`pragma user_version = 999`);
  await renderApp(context);
  await screen.findByText('Update Chalkbook');

  await tap('11 Jan 2027, 12:00');
  await confirmRestore();

  await openTab('Students');
  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});

test('a database that failed to open is opened by "Try again"', async () => {
  const context = await createWorkflowContext();
  jest.spyOn(context.device.databases, 'openDatabase').mockRejectedValueOnce(new Error('Disk I/O error'));
  await renderApp(context);
  await screen.findByText('Your notebook could not be opened');

  await tap('Try again');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});
