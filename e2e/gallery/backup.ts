import fs from 'node:fs';
import path from 'node:path';

import type { GalleryEntry } from './entry';

const FIXTURE_BYTES = fs.readFileSync(path.join(__dirname, '../../tests/fixtures/backup-v1.json'));

const openBackups = (app) => app.openFromMore(app.t('backups.title'));

async function pickBackup(app, buffer) {
  await app.pickFile(app.t('backups.restore.fromFile'), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
}

async function previewFixture(app) {
  await pickBackup(app, FIXTURE_BYTES);
  await app.getText(app.t('backups.restore.title')).waitFor();
}

async function shareNewBackup(app) {
  await openBackups(app);
  await app.tap(app.t('backups.backUpAndExport'));
  await app.closeShareSheet();
}

async function exportNewBackup(app) {
  await shareNewBackup(app);
  await app.tap(app.t('backups.export.confirm'));
}

/** Returns the fixture with enough added rows to take several seconds to check. */
function createLargeBackup() {
  const backup = JSON.parse(FIXTURE_BYTES.toString());
  for (let sectionIndex = 0; sectionIndex < 400; sectionIndex += 1) {
    const rows = Array.from({ length: 2500 }, (_, rowIndex) => [`${rowIndex}-${sectionIndex}`, 'Ruiz']);
    backup.sections.push({ table: 'families', columns: ['id', 'name'], rows });
    backup.rowCount += rows.length;
  }
  return Buffer.from(JSON.stringify(backup));
}

export const backupEntries: GalleryEntry[] = [
  {
    name: 'backups-progress',
    route: 'Backups',
    async open(app) {
      await openBackups(app);
      await pickBackup(app, createLargeBackup());
      await app.page.locator('[role="progressbar"]:not([aria-valuenow="0"])').last().waitFor();
    },
  },
  { name: 'backups-empty', route: 'Backups', open: openBackups },
  { name: 'backups-export-question', route: 'Backups', open: shareNewBackup },
  {
    name: 'backups-list',
    route: 'Backups',
    async open(app) {
      await exportNewBackup(app);
      await app.tap(app.t('backups.backUpOnly'));
      await app.getText(app.t('backups.created')).waitFor();
    },
  },
  {
    name: 'backups-actions',
    route: 'Backups',
    async open(app) {
      await exportNewBackup(app);
      await app.tap(`· ${app.t('backups.list.exported')}`);
    },
  },
  {
    name: 'backups-restore-preview',
    route: 'Backups',
    async open(app) {
      await openBackups(app);
      await previewFixture(app);
    },
  },
  {
    name: 'backups-damaged-file',
    route: 'Backups',
    async open(app) {
      await openBackups(app);
      await pickBackup(app, FIXTURE_BYTES.subarray(0, 5000));
      await app.getText(app.t('backups.failure.restore')).waitFor();
    },
  },
  {
    name: 'backups-undo-restore',
    route: 'Backups',
    async open(app) {
      await openBackups(app);
      await previewFixture(app);
      await app.tap(app.t('backups.restore.action'));
      await app.getText(app.t('backups.restore.done')).waitFor();
      await openBackups(app);
      await app.tap(app.t('backups.safetyCopy.undo'));
    },
  },
  {
    name: 'recovery',
    route: 'Recovery',
    parameters: { dataset: 'newer' },
    open: (app) => app.getText(app.t('backups.recovery.tooNewTitle')).waitFor(),
  },
  {
    name: 'recovery-restore-preview',
    route: 'Recovery',
    parameters: { dataset: 'newer' },
    open: previewFixture,
  },
];
