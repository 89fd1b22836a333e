import fc from 'fast-check';

import {
  createBackupText,
  createContextWithThreeStudents,
  dumpNotebook,
  editFixture,
  editFixtureValue,
  FIXTURE_TEXT,
  getSection,
  listStudentNames,
  restoreContent,
  writePickedFile,
} from '../../../tests/support/backups';
import { createWorkflowContext } from '../../../tests/support/context';
import { AppError } from '../../core/errors';
import { listLedgerViolations } from '../../db/backups/verifyLedger';
import { stageRestore } from './stageRestore';

const FIXTURE_STUDENT_NAMES = ['Lucía Ortega', 'Nguyễn Minh', '髙橋さくら', '김민준'];
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46, 0x49, 0x46, 0x00]);
const SIGNATURE = '{"format":"chalkbook-backup","schemaVersion":1,';

const editLastImage = (fields) => editFixture((backup) => Object.assign(backup.sections.at(-1), fields));
const duplicateFirstRow = (table, editCopy = (row) => row) =>
  editFixture((backup) => {
    const { rows } = getSection(backup, table);
    rows.push(editCopy([...rows[0]]));
    backup.rowCount += 1;
  });

test.each(
  [
    ['an empty file', '', 'backupEmpty'],
    ['an empty object', '{}', 'backupForeign'],
    ['a lone schemaVersion', '{"schemaVersion":1}', 'backupForeign'],
    ['a photo', JPEG_BYTES, 'backupForeign'],
    ['a truncated backup', FIXTURE_TEXT.slice(0, 5000), 'backupIncomplete'],
    ['a backup without its last brace', FIXTURE_TEXT.trimEnd().slice(0, -1), 'backupIncomplete'],
    [
      'a missing table',
      editFixture((backup) =>
        backup.sections.splice(backup.sections.indexOf(getSection(backup, 'plans')), 1),
      ),
      'backupIncomplete',
    ],
    ['a missing image', editFixture((backup) => backup.sections.pop()), 'backupIncomplete'],
    ['a newer schemaVersion', editFixture((backup) => (backup.schemaVersion = 2)), 'backupTooNew'],
    [
      'a newer schemaVersion with another structure',
      '{"format":"chalkbook-backup","schemaVersion":7,"a":[[[[[[[1]]]]]]]}',
      'backupTooNew',
    ],
    [
      'a payment whose student is missing',
      editFixtureValue('payments', 'student_id', 'unknown'),
      'backupMissingRecord',
    ],
    ['a duplicate id', duplicateFirstRow('students'), 'backupDuplicateRecord'],
    [
      'a duplicate invoice number',
      duplicateFirstRow('invoices', ([, ...values]) => ['copy', ...values]),
      'backupDuplicateRecord',
    ],
    ['an image named ../x', editLastImage({ image: '../x' }), 'backupInvalidImage'],
    ['an image that no record refers to', editLastImage({ image: 'other.png' }), 'backupInvalidImage'],
    ['an image that is not base64', editLastImage({ base64: 'ab!d' }), 'backupInvalidImage'],
    ['a logo named ../x', editFixtureValue('profiles', 'logo_file_name', '../x'), 'backupCorrupt'],
    ['an impossible date', editFixtureValue('payments', 'date', '2027-02-30'), 'backupCorrupt'],
    ['an impossible time', editFixtureValue('sessions', 'starts_at', '2027-01-04T25:00'), 'backupCorrupt'],
    ['an impossible weekday', editFixtureValue('classes', 'weekdays', '[7]'), 'backupCorrupt'],
    ['an invalid class colour', editFixtureValue('classes', 'color', 'url(x)'), 'backupCorrupt'],
    ['an unknown currency', editFixtureValue('profiles', 'currency', 'ZZZ'), 'backupCorrupt'],
    ['an unknown mark', editFixtureValue('attendances', 'mark', 'asleep'), 'backupCorrupt'],
    ['an amount as text', editFixtureValue('expenses', 'amount', '80000'), 'backupCorrupt'],
    ['a fractional amount', editFixtureValue('expenses', 'amount', 0.5), 'backupCorrupt'],
    ['a negative amount', editFixtureValue('expenses', 'amount', -1), 'backupCorrupt'],
    [
      'an unknown table',
      editFixture((backup) => (backup.sections[0].table = 'sqlite_schema')),
      'backupCorrupt',
    ],
    ['text after the document', `${FIXTURE_TEXT}x`, 'backupCorrupt'],
    ['bytes that are not UTF-8', Buffer.from(FIXTURE_TEXT, 'latin1'), 'backupCorrupt'],
    ['absurd nesting', `${SIGNATURE}"sections":${'['.repeat(100_000)}`, 'backupCorrupt'],
    ['an absurdly long value', `${SIGNATURE}"createdAt":"${'a'.repeat(17_000_000)}`, 'backupCorrupt'],
    ['a wrong balance', editFixtureValue('students', 'balance', 0), 'backupInconsistent'],
  ].map(([description, content, code]) => ({ description, content, code })),
)('$description is rejected as $code and leaves three students', async ({ content, code }) => {
  const context = await createContextWithThreeStudents();

  await expect(restoreContent(context, content)).rejects.toMatchObject({ code });

  expect(await listStudentNames(context)).toEqual(['Ana', 'Ben', 'Chi']);
});

test.each([
  ['as written', FIXTURE_TEXT],
  ['pretty-printed', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, 2)],
  ['with a byte order mark', `\ufeff${FIXTURE_TEXT}`],
  ['with Windows line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['with its sections reversed', editFixture((backup) => backup.sections.reverse())],
])('the version 1 fixture restores from a .txt file %s', async (_description, content) => {
  const context = await createContextWithThreeStudents();

  await restoreContent(context, content);

  expect(await listStudentNames(context)).toEqual(FIXTURE_STUDENT_NAMES);
});

test('every value and image of the version 1 fixture is restored', async () => {
  const context = await createWorkflowContext();

  await restoreContent(context, FIXTURE_TEXT);

  const { tables, images } = await dumpNotebook(context);
  for (const { table, columns, rows, image, base64 } of JSON.parse(FIXTURE_TEXT).sections) {
    if (image) expect(images[image]).toBe(base64);
    else expect(tables[table].map((row) => columns.map((column) => row[column]))).toEqual(rows);
  }
});

test('a restored database has every index of a new one', async () => {
  const context = await createWorkflowContext();
  const listIndexes = (id) =>
    context.phone.databases
      .get(`notebook-${id}.db`)
      .exec(`select sql from sqlite_schema where type = 'index' order by name`)[0].values;

  const { id } = await restoreContent(context, FIXTURE_TEXT);

  expect(listIndexes(id)).toEqual(listIndexes('initial'));
});

test('a file over 2 GB is refused without being opened', async () => {
  const { device } = await createWorkflowContext();
  jest.spyOn(device.files, 'getSize').mockReturnValue(2_000_000_001);
  const openReader = jest.spyOn(device.files, 'openReader');

  await expect(stageRestore(device, { uri: 'file:///large', isExported: true })).rejects.toMatchObject({
    code: 'backupTooLarge',
  });

  expect(openReader).not.toHaveBeenCalled();
});

test('a rejected file leaves no database or image directory behind', async () => {
  const context = await createWorkflowContext();

  await expect(restoreContent(context, editFixtureValue('students', 'balance', 0))).rejects.toThrow(AppError);

  expect([...context.phone.databases.keys()]).toEqual(['catalog.db', 'notebook-initial.db']);
  expect(context.device.files.listNames(context.device.files.documentDirectory)).toEqual(['images-initial']);
});

test('staging reports what the file holds and changes nothing', async () => {
  const context = await createContextWithThreeStudents();

  const staged = await stageRestore(context.device, {
    uri: writePickedFile(context, FIXTURE_TEXT),
    isExported: true,
  });

  expect(staged).toMatchObject({
    businessName: 'Fixture Academy',
    createdAt: '2027-01-11T12:00:00.000Z',
    counts: {
      studentCount: 4,
      classCount: 2,
      sessionCount: 5,
      invoiceCount: 3,
      paymentCount: 3,
      imageCount: 3,
    },
  });
  expect(await listStudentNames(context)).toEqual(['Ana', 'Ben', 'Chi']);
});

describe('mutated backups', () => {
  const pickItem = (items, index) => items[index % items.length];
  const pickSection = (backup, index) =>
    pickItem(
      backup.sections.filter(({ table }) => table),
      index,
    );
  const index = fc.noBias(fc.nat());
  const storedValues = JSON.parse(FIXTURE_TEXT).sections.flatMap(({ rows = [] }) => rows.flat());
  const value = fc.oneof(
    fc.constantFrom(...storedValues),
    fc.integer(),
    fc.string(),
    fc.jsonValue({ maxDepth: 1 }),
  );

  const withChangedValue = fc
    .tuple(index, index, index, value)
    .map(([sectionIndex, rowIndex, columnIndex, newValue]) =>
      editFixture((backup) => {
        const row = pickItem(pickSection(backup, sectionIndex).rows, rowIndex);
        row[columnIndex % row.length] = newValue;
      }),
    );
  const withDeletedRow = fc.tuple(index, index).map(([sectionIndex, rowIndex]) =>
    editFixture((backup) => {
      const { rows } = pickSection(backup, sectionIndex);
      rows.splice(rowIndex % rows.length, 1);
      backup.rowCount -= 1;
    }),
  );
  const withChangedByte = fc.tuple(index, fc.nat(255)).map(([offset, byte]) => {
    const bytes = Buffer.from(FIXTURE_TEXT);
    bytes[offset % bytes.length] = byte;
    return bytes;
  });
  const truncated = index.map((length) => FIXTURE_TEXT.slice(0, length % FIXTURE_TEXT.length));

  test('each is restored consistently, or rejected with the data unchanged', async () => {
    const context = await createContextWithThreeStudents();
    const outcomes = new Set();
    const mutatedBackup = fc.oneof(
      { arbitrary: withChangedValue, weight: 3 },
      withDeletedRow,
      withChangedByte,
      truncated,
    );

    await fc.assert(
      fc.asyncProperty(mutatedBackup, async (content) => {
        const previousState = await dumpNotebook(context);
        const result = await restoreContent(context, content).catch((error) => error);
        outcomes.add(result instanceof Error ? 'rejected' : 'restored');

        if (result instanceof Error) {
          expect(result.code).toMatch(/^backup/);
          expect(await dumpNotebook(context)).toEqual(previousState);
        } else {
          expect(listLedgerViolations(result.context)).toEqual([]);
          expect(JSON.parse(await createBackupText(context)).rowCount).toBe(JSON.parse(content).rowCount);
        }
      }),
      { seed: 20270111, numRuns: 100 },
    );
    expect(outcomes).toEqual(new Set(['rejected', 'restored']));
  }, 180_000);
});
