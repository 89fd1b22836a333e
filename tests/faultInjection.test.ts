import { createStandInDevice } from '../dev/standIns/device';
import { createPhoneState } from '../dev/standIns/phoneState';
import { saveAttendance } from '../src/db/attendance/saveAttendance';
import { withConfirmation } from '../src/db/context';
import { correctInvoice } from '../src/db/invoices/correctInvoice';
import { listInvoiceLines } from '../src/db/invoices/getInvoice';
import { sellPackage } from '../src/db/packages/sellPackage';
import { getBackupUri, loadCatalog } from '../src/workflows/backup/catalog';
import { deleteUnusedFiles } from '../src/workflows/backup/cleanup';
import { createBackup } from '../src/workflows/backup/createBackup';
import { stageRestore } from '../src/workflows/backup/stageRestore';
import { commitRestore } from '../src/workflows/backup/switchNotebook';
import { openActiveNotebook } from '../src/workflows/notebook';
import {
  backUp,
  createContextWithThreeStudents,
  dumpNotebook,
  FIXTURE_TEXT,
  restoreContent,
  writePickedFile,
} from './support/backups';
import { createWorkflowContext, readFileText } from './support/context';
import { getSqlite } from './support/sqlite';

function clonePhone({ now, databases, files }) {
  const phone = createPhoneState({
    now,
    files: new Map(files),
    databases: new Map(
      [...databases].map(([name, database]) => [name, new (getSqlite().Database)(database.export())]),
    ),
  });
  let idCount = 0;
  return { phone, device: createStandInDevice(getSqlite(), phone, () => `id-${++idCount}`) };
}

/** Returns `device` with `beforeOperation` called before every SQL statement and file or database operation. */
function interceptOperations(device, beforeOperation) {
  const interceptMethods = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function' && name !== 'close'
          ? (...args) => (beforeOperation(), member(...args))
          : member,
      ]),
    );
  const { files, databases } = device;
  return {
    ...device,
    files: interceptMethods({ ...files, openReader: (uri) => interceptMethods(files.openReader(uri)) }),
    databases: interceptMethods({
      ...databases,
      openDatabase: async (name) => interceptMethods(await databases.openDatabase(name)),
    }),
  };
}

/** Opens the storage as a launch does, and returns everything in it as one string. */
async function readStateAfterLaunch({ phone, device }) {
  await deleteUnusedFiles(device);
  const { backups, safetyCopy } = await loadCatalog(device);
  return JSON.stringify({
    notebook: await dumpNotebook({ phone, device }),
    backups: backups.map((backup) => readFileText(phone, getBackupUri(device, backup))),
    safetyCopy,
    databaseNames: [...phone.databases.keys()].sort(),
    fileUris: [...phone.files.keys()].sort(),
  });
}

/** Runs `action` on a copy of `basePhone`, and fails its operation at `failingIndex`. */
async function runWithFault(basePhone, action, failingIndex) {
  const context = clonePhone(basePhone);
  let operationCount = null;
  const device = interceptOperations(context.device, () => {
    if (operationCount !== null && operationCount++ === failingIndex) throw new Error('Injected fault');
  });
  const notebook = await openActiveNotebook(device);
  operationCount = 0;
  const [{ status }] = await Promise.allSettled([Promise.resolve().then(() => action(device, notebook))]);
  const state = await readStateAfterLaunch(context);
  for (const database of context.phone.databases.values()) database.close();
  return { status, state, operationCount };
}

/** Fails each operation of `action` in turn. A rejection must leave the old state, and success the new one. */
async function expectAtomicity({ phone }, action) {
  const { state: oldState } = await runWithFault(phone, () => undefined, null);
  const { state: newState, operationCount } = await runWithFault(phone, action, null);
  expect(newState).not.toBe(oldState);

  const wrongIndexes = [];
  for (let index = 0; index < operationCount; index += 1) {
    const { status, state } = await runWithFault(phone, action, index);
    if (state !== (status === 'fulfilled' ? newState : oldState)) wrongIndexes.push(index);
  }
  expect(wrongIndexes).toEqual([]);
}

async function createFixtureContext() {
  const context = await createWorkflowContext({ hasProfile: false });
  await restoreContent(context, FIXTURE_TEXT);
  return { context, tables: (await dumpNotebook(context)).tables };
}

jest.setTimeout(300_000);

// A failed clean-up is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test('saving attendance is atomic', async () => {
  const { context, tables } = await createFixtureContext();
  const [lucia, minh, sakura] = tables.students;
  const sessionId = tables.sessions.find((session) => session.starts_at === '2027-01-11T17:00').id;
  const marks = { [lucia.id]: 'present', [minh.id]: 'late', [sakura.id]: 'absent_excused' };

  await expectAtomicity(context, (_device, notebook) =>
    saveAttendance(notebook.context, { sessionId, marks }),
  );
});

test('selling a package is atomic', async () => {
  const { context, tables } = await createFixtureContext();
  const sale = {
    studentId: tables.students[1].id,
    templateId: tables.package_templates[0].id,
    sessionCount: 10,
    price: 300_000,
  };

  await expectAtomicity(context, (_device, notebook) =>
    sellPackage(withConfirmation(notebook.context), sale),
  );
});

test('correcting an invoice is atomic', async () => {
  const { context, tables } = await createFixtureContext();
  const { id } = tables.invoices.find(({ number }) => number === 'INV-0001');

  await expectAtomicity(context, (_device, notebook) =>
    correctInvoice(withConfirmation(notebook.context), {
      id,
      lines: listInvoiceLines(notebook.context, id),
      discountAmount: 20_000,
    }),
  );
});

test('a sixth backup is atomic', async () => {
  const { context } = await createFixtureContext();
  for (let index = 0; index < 5; index += 1) await backUp(context);
  context.setNow('2027-01-12T12:00');

  await expectAtomicity(context, createBackup);
});

test('a restore is atomic', async () => {
  const context = await createContextWithThreeStudents();
  const uri = writePickedFile(context, FIXTURE_TEXT);

  await expectAtomicity(context, async (device, notebook) =>
    commitRestore(device, notebook, await stageRestore(device, { uri, isExported: true })),
  );
});
