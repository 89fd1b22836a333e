import { readFileSync } from 'node:fs';

import { expect, test } from './support/test';

async function exportBackup(app) {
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

test('a backup exported from one phone restores at the first run of another', async ({ app }) => {
  await app.launch();
  const file = await exportBackup(app);
  await app.launch({ dataset: 'empty' });

  await app.pickFile('Restore a backup', file);
  await app.page.getByRole('dialog').getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(app.getText('Lucía Ortega owes €60')).toBeVisible();
});
