import {
  backUp,
  createBackupText,
  createContextWithThreeStudents,
  dumpNotebook,
  FIXTURE_TEXT,
  listBackupIds,
  restoreContent,
} from '../../../tests/support/backups';
import { createWorkflowContext } from '../../../tests/support/context';
import { createPayment, createStudent } from '../../../tests/support/records';
import { plans, students } from '../../db/schema';
import { getBackupUri } from './catalog';
import { deleteBackup } from './cleanup';

async function createContextWithFiveBackups() {
  const context = await createContextWithThreeStudents();
  for (let index = 0; index < 5; index += 1) await backUp(context);
  return { context, backupIds: await listBackupIds(context) };
}

function listStoredBackupIds({ device: { files } }) {
  return files.listNames(`${files.documentDirectory}/backups`).reverse();
}

/** Calls `listener` before each file write, which receives the content that it returns, if any. */
function interceptWrites({ device: { files } }, listener) {
  const { write } = files;
  files.write = async (uri, content, options) => write(uri, listener(content) ?? content, options);
}

async function restoreOnNewPhone(context) {
  const newPhone = await createWorkflowContext({ hasProfile: false, rootUri: 'file:///new-phone' });
  await restoreContent(newPhone, await createBackupText(context));
  return newPhone;
}

test('a backup followed by a restore gives identical records and image bytes', async () => {
  const context = await createWorkflowContext();
  await restoreContent(context, FIXTURE_TEXT);

  const newPhone = await restoreOnNewPhone(context);

  expect(await dumpNotebook(newPhone)).toEqual(await dumpNotebook(context));
});

test.each([
  ['more rows than a section', 2600, ''],
  ['more text than a section', 300, '"あ\\'.repeat(3000)],
])('a table with %s is restored whole', async (_description, rowCount, body) => {
  const context = await createWorkflowContext();
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: `plan-${index}`,
    title: 'Plan',
    body,
    createdAt: '2027-01-11T12:00:00.000Z',
  }));
  context.db.insert(plans).values(rows).run();

  const newPhone = await restoreOnNewPhone(context);

  expect((await dumpNotebook(newPhone)).tables.plans).toEqual((await dumpNotebook(context)).tables.plans);
});

test('a notification id stays on its phone', async () => {
  const context = await createWorkflowContext();
  const notebook = await restoreContent(context, FIXTURE_TEXT);
  notebook.context.db.update(plans).set({ notificationId: 'notification-1' }).run();

  expect(await createBackupText(context)).not.toContain('notification');
});

test('a lost image file does not prevent a backup of the rest', async () => {
  const context = await createWorkflowContext();
  const { imageDirectory } = await restoreContent(context, FIXTURE_TEXT);
  context.device.files.deleteFile(`${imageDirectory}/logo.png`);

  const newPhone = await restoreOnNewPhone(context);

  expect(Object.keys((await dumpNotebook(newPhone)).images)).toEqual(['qr.png', 'receipt.png']);
});

test('a backup is listed with its counts, size and a readable file name', async () => {
  const context = await createContextWithThreeStudents();

  const backup = await backUp(context);

  expect(backup).toMatchObject({
    fileName: 'Chalkbook 2027-01-11 1200.json',
    studentCount: 3,
    invoiceCount: 0,
    byteCount: context.device.files.getSize(getBackupUri(context.device, backup)),
  });
});

test('a sixth backup deletes the first one made, even if the clock went backwards', async () => {
  const { context, backupIds } = await createContextWithFiveBackups();
  context.setNow('2026-01-01T09:00');

  const sixth = await backUp(context);

  expect(listStoredBackupIds(context)).toEqual([sixth.id, ...backupIds.slice(0, 4)]);
});

test('a full disk on the sixth backup keeps all five', async () => {
  const { context, backupIds } = await createContextWithFiveBackups();
  interceptWrites(context, (content) => {
    if (content.includes('"students"')) throw new Error('No space left on device');
  });

  await expect(backUp(context)).rejects.toMatchObject({ code: 'storageFailed' });

  expect(listStoredBackupIds(context)).toEqual(backupIds);
});

test('a sixth backup that does not read back keeps all five', async () => {
  const { context, backupIds } = await createContextWithFiveBackups();
  interceptWrites(context, (content) => (content.includes('"students"') ? '' : content));

  await expect(backUp(context)).rejects.toMatchObject({ code: 'backupNotVerified' });

  expect(listStoredBackupIds(context)).toEqual(backupIds);
});

test('a restore does not rotate the five', async () => {
  const { context, backupIds } = await createContextWithFiveBackups();

  await restoreContent(context, FIXTURE_TEXT);

  expect(await listBackupIds(context)).toEqual(backupIds);
});

test('deleting a backup deletes its file', async () => {
  const { context, backupIds } = await createContextWithFiveBackups();

  await deleteBackup(context.device, backupIds[0]);

  expect(listStoredBackupIds(context)).toEqual(backupIds.slice(1));
});

test('records that a restore would reject are not backed up', async () => {
  const context = await createContextWithThreeStudents();
  context.db.update(students).set({ balance: 1000 }).run();

  await expect(backUp(context)).rejects.toMatchObject({ code: 'backupNotVerified' });
});

test('a backup that would exceed 2 GB is refused', async () => {
  const context = await createContextWithThreeStudents();
  jest.spyOn(context.device.files, 'getSize').mockReturnValue(2_000_000_000);

  await expect(backUp(context)).rejects.toMatchObject({ code: 'backupSizeExceeded' });
});

test('a payment saved while the file is being written is backed up together with its balance', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  const savePaymentOnce = jest.fn().mockImplementationOnce(() => createPayment(context, studentId, 40_000));
  interceptWrites(context, (content) => void (content.includes('"students"') && savePaymentOnce()));

  const { tables } = await dumpNotebook(await restoreOnNewPhone(context));

  expect(tables).toMatchObject({ payments: [{ amount: 40_000 }], students: [{ balance: 40_000 }] });
});

test('a notebook that never stops changing gives an error instead of a mixed snapshot', async () => {
  const context = await createWorkflowContext();
  interceptWrites(context, () => void createStudent(context));

  await expect(backUp(context)).rejects.toMatchObject({ code: 'backupInterrupted' });
});

test('progress rises to 1', async () => {
  const context = await createContextWithThreeStudents();
  context.device.clock.getMonotonicMs = () => (context.phone.monotonicMs += 100);
  const fractions = [];

  await backUp(context, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('a cancelled backup leaves no file', async () => {
  const context = await createContextWithThreeStudents();
  const controller = new AbortController();
  interceptWrites(context, () => controller.abort());

  await expect(backUp(context, { signal: controller.signal })).rejects.toThrow('aborted');

  expect(listStoredBackupIds(context)).toEqual([]);
});
