import { backUp, FIXTURE_TEXT, restoreContent } from '../../../tests/support/backups';
import { createWorkflowContext } from '../../../tests/support/context';
import { createStudent } from '../../../tests/support/records';
import { getExportStatus, isBackupDue } from '../../db/backups/exportReminder';
import { openActiveNotebook } from '../notebook';
import { getBackupUri } from './catalog';
import { confirmExport, shareBackup } from './exportBackup';
import { stageRestore } from './stageRestore';
import { commitRestore } from './switchNotebook';

// Each context makes its first change, the profile, on 11 January.

async function confirm({ device }, backup) {
  await confirmExport(device, await openActiveNotebook(device), backup);
}

test.each([
  ['2027-01-24T23:59', false],
  ['2027-01-25T00:00', true],
])('on %s, a backup of changes from 11 January is due: %s', async (now, isDue) => {
  const context = await createWorkflowContext();

  context.setNow(now);

  expect(isBackupDue(context)).toBe(isDue);
});

test('sharing without a confirmation leaves the changes unexported', async () => {
  const context = await createWorkflowContext();

  await shareBackup(context.device, await backUp(context));

  expect(getExportStatus(context)).toEqual({ state: 'unexported', firstChangeDate: '2027-01-11' });
});

test('a confirmed export also covers the changes in earlier backups', async () => {
  const context = await createWorkflowContext();
  await backUp(context);
  createStudent(context);

  await confirm(context, await backUp(context));

  expect(getExportStatus(context)).toEqual({ state: 'exported' });
});

test('exporting an older backup leaves later changes unexported', async () => {
  const context = await createWorkflowContext();
  const olderBackup = await backUp(context);
  context.setNow('2027-01-15T10:00');
  createStudent(context);
  await backUp(context);

  await confirm(context, olderBackup);

  expect(getExportStatus(context)).toEqual({ state: 'unexported', firstChangeDate: '2027-01-15' });
});

test('a notebook restored from an imported file has nothing to export', async () => {
  const notebook = await restoreContent(await createWorkflowContext(), FIXTURE_TEXT);

  expect(getExportStatus(notebook.context)).toEqual({ state: 'exported' });
});

test('a notebook restored from a backup that never left the phone is unexported', async () => {
  const context = await createWorkflowContext();
  const { device } = context;
  const staged = await stageRestore(device, {
    uri: getBackupUri(device, await backUp(context)),
    isExported: false,
  });

  await commitRestore(device, await openActiveNotebook(device), staged);

  expect(getExportStatus((await openActiveNotebook(device)).context).state).toBe('unexported');
});
