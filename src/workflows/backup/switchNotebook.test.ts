import { sql } from 'drizzle-orm';

import {
  createBackupText,
  createContextWithThreeStudents,
  dumpNotebook,
  FIXTURE_TEXT,
  getActiveProfile,
  listStudentNames,
  restoreContent,
  writePickedFile,
} from '../../../tests/support/backups';
import { createWorkflowContext } from '../../../tests/support/context';
import { createIssuedInvoice, createStudent } from '../../../tests/support/records';
import { createNotebookStore } from '../../state/notebookStore';
import { openActiveNotebook } from '../notebook';
import { loadCatalog } from './catalog';
import { deleteSafetyCopy } from './cleanup';
import { stageRestore } from './stageRestore';
import { commitRestore, undoRestore } from './switchNotebook';

async function undo({ device }) {
  await undoRestore(device, await openActiveNotebook(device));
}

function stageFixture(context) {
  return stageRestore(context.device, { uri: writePickedFile(context, FIXTURE_TEXT), isExported: true });
}

async function recoverFromNewerDatabase() {
  const context = await createContextWithThreeStudents();
  context.db.run(sql`pragma user_version = 999`);
  await commitRestore(context.device, null, await stageFixture(context));
  return context;
}

test('undo brings back the replaced records and images', async () => {
  const context = await createWorkflowContext();
  const emptyBackup = await createBackupText(context);
  await restoreContent(context, FIXTURE_TEXT);
  const replacedState = await dumpNotebook(context);
  await restoreContent(context, emptyBackup);

  await undo(context);

  expect(await dumpNotebook(context)).toEqual(replacedState);
});

test('undoing twice brings back the changes made after the restore', async () => {
  const context = await createContextWithThreeStudents();
  const restored = await restoreContent(context, FIXTURE_TEXT);
  createStudent(restored.context, { name: 'Dana' });

  await undo(context);
  await undo(context);

  expect(await listStudentNames(context)).toContain('Dana');
});

test('a restore keeps the higher invoice counter of this phone', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  for (let index = 0; index < 5; index += 1) createIssuedInvoice(context, studentId, 10_000);

  await restoreContent(context, FIXTURE_TEXT);

  expect((await getActiveProfile(context)).nextInvoiceNumber).toBe(6);
});

test('a restore keeps the higher invoice counter of the backup', async () => {
  const context = await createWorkflowContext();

  await restoreContent(context, FIXTURE_TEXT);

  expect((await getActiveProfile(context)).nextInvoiceNumber).toBe(3);
});

test('undo keeps the higher invoice counter', async () => {
  const context = await createWorkflowContext();
  await restoreContent(context, FIXTURE_TEXT);

  await undo(context);

  expect((await getActiveProfile(context)).nextInvoiceNumber).toBe(3);
});

test('a restore on the first run leaves nothing to undo', async () => {
  const context = await createWorkflowContext({ hasProfile: false });

  await restoreContent(context, FIXTURE_TEXT);

  expect((await loadCatalog(context.device)).safetyCopy).toBeUndefined();
});

test('a second restore deletes the safety copy of the first', async () => {
  const context = await createWorkflowContext();
  const first = await restoreContent(context, FIXTURE_TEXT);

  const second = await restoreContent(context, FIXTURE_TEXT);

  expect([...context.phone.databases.keys()]).toEqual([
    'catalog.db',
    `notebook-${first.id}.db`,
    `notebook-${second.id}.db`,
  ]);
});

test('deleting the safety copy deletes its database', async () => {
  const context = await createWorkflowContext();
  const { id } = await restoreContent(context, FIXTURE_TEXT);

  await deleteSafetyCopy(context.device);

  expect([...context.phone.databases.keys()]).toEqual(['catalog.db', `notebook-${id}.db`]);
});

test('a launch deletes a restore that was never confirmed', async () => {
  const context = await createWorkflowContext();
  await stageFixture(context);

  await createNotebookStore(context.device).getState().open();

  expect([...context.phone.databases.keys()]).toEqual(['catalog.db', 'notebook-initial.db']);
});

test('a database that could not be opened survives later restores', async () => {
  const context = await recoverFromNewerDatabase();

  await restoreContent(context, FIXTURE_TEXT);

  expect(
    context.phone.databases.get('notebook-initial.db').exec('select count(*) from students')[0].values,
  ).toEqual([[3]]);
});

test('undo is refused while the replaced database still cannot be opened', async () => {
  const context = await recoverFromNewerDatabase();

  await expect(undo(context)).rejects.toMatchObject({ code: 'databaseTooNew' });

  expect((await getActiveProfile(context)).businessName).toBe('Fixture Academy');
});
