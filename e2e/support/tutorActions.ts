import { readFileSync } from 'node:fs';

/** Launches a fresh install at `localDateTime`, with a clock that `resumeAt` can advance. */
export async function launchFreshInstall(app, localDateTime) {
  await app.page.clock.setSystemTime(new Date(localDateTime));
  await app.launch({ dataset: 'empty', now: localDateTime });
}

/** Advances the clock and returns the app to the foreground. A reload would race the preview's delayed save. */
export async function resumeAt(app, localDateTime) {
  await app.page.clock.setSystemTime(new Date(localDateTime));
  await app.page.evaluate(() => {
    for (const isHidden of [true, false]) {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Creates a student from the open student picker. */
export async function addStudentInPicker(app, name) {
  await app.page.getByRole('searchbox').fill(name);
  await app.tap(`Add “${name}”`);
}

/** Taps Back `screenCount` times. */
export async function goBack(app, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) await app.tap('Back');
}

/** Exports a backup and returns it in the form that `app.pickFile` takes. */
export async function exportBackup(app) {
  await app.openFromMore('Backups');
  await app.tap('Back up and export');
  const download = app.page.waitForEvent('download');
  await app.tap('Download', 'link');
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: readFileSync(await (await download).path()),
  };
}

/** Restores `backupFile` from the first-run screen. */
export async function restoreBackup(app, backupFile) {
  await app.pickFile('Restore a backup', backupFile);
  await app.page.getByRole('dialog').getByRole('button', { name: 'Restore', exact: true }).click();
}
