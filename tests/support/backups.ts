import fs from 'node:fs';
import path from 'node:path';

import { readFileBytes } from '../../dev/standIns/files';
import { findProfile } from '../../src/db/profile/profile';
import { getBackupUri, loadCatalog } from '../../src/workflows/backup/catalog';
import { deleteUnusedFiles } from '../../src/workflows/backup/cleanup';
import { createBackup } from '../../src/workflows/backup/createBackup';
import { stageRestore } from '../../src/workflows/backup/stageRestore';
import { commitRestore } from '../../src/workflows/backup/switchNotebook';
import { openActiveNotebook } from '../../src/workflows/notebook';
import { createWorkflowContext, readFileText } from './context';
import { createStudent } from './records';

/** A schemaVersion 1 backup with a row in every table. Every later version must restore it unchanged. */
export const FIXTURE_TEXT = fs.readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

export async function createContextWithThreeStudents(overrides) {
  const context = await createWorkflowContext(overrides);
  for (const name of ['Ana', 'Ben', 'Chi']) createStudent(context, { name });
  return context;
}

/** Returns the fixture's text after `edit` has changed its parsed form. */
export function editFixture(edit) {
  const backup = JSON.parse(FIXTURE_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

export function getSection(backup, table) {
  return backup.sections.find((section) => section.table === table);
}

/** Returns the fixture's text with one value of the first row of `table` replaced. */
export function editFixtureValue(table, column, value) {
  return editFixture((backup) => {
    const { columns, rows } = getSection(backup, table);
    rows[0][columns.indexOf(column)] = value;
  });
}

export async function backUp({ device }, options) {
  return createBackup(device, await openActiveNotebook(device), options);
}

export async function createBackupText(context) {
  return readFileText(context.phone, getBackupUri(context.device, await backUp(context)));
}

export async function listBackupIds({ device }) {
  return (await loadCatalog(device)).backups.map(({ id }) => id);
}

export function writePickedFile({ device, phone }, content) {
  const uri = `${device.files.cacheDirectory}/picked.txt`;
  phone.files.set(uri, [new Uint8Array(Buffer.from(content))]);
  return uri;
}

/** Restores a file with `content`, a string or bytes. Returns the notebook that is then active. */
export async function restoreContent(context, content) {
  const { device } = context;
  const staged = await stageRestore(device, { uri: writePickedFile(context, content), isExported: true });
  await commitRestore(device, await openActiveNotebook(device), staged);
  await deleteUnusedFiles(device);
  return openActiveNotebook(device);
}

/** Returns every backed-up row and image of the active notebook, read without the code under test. */
export async function dumpNotebook({ device, phone }) {
  const { id, imageDirectory } = await openActiveNotebook(device);
  const database = phone.databases.get(`notebook-${id}.db`);
  const tableNames = database
    .exec(`select name from sqlite_schema where type = 'table' and name <> 'unexported_changes'`)[0]
    .values.flat();
  const readRows = (tableName) => {
    const [{ columns = [], values = [] } = {}] = database.exec(`select * from ${tableName}`);
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  };
  const readImage = (name) =>
    Buffer.from(readFileBytes(phone.files, `${imageDirectory}/${name}`)).toString('base64');
  return {
    tables: Object.fromEntries(tableNames.map((name) => [name, readRows(name)])),
    images: Object.fromEntries(device.files.listNames(imageDirectory).map((name) => [name, readImage(name)])),
  };
}

export async function listStudentNames(context) {
  return (await dumpNotebook(context)).tables.students.map(({ name }) => name);
}

export async function getActiveProfile({ device }) {
  return findProfile((await openActiveNotebook(device)).context);
}
