import { expect, test } from './support/test';
import { exportBackup, restoreBackup } from './support/tutorActions';

test('a backup exported from one phone restores at the first run of another', async ({ app }) => {
  await app.launch();
  const file = await exportBackup(app);
  await app.launch({ dataset: 'empty' });

  await restoreBackup(app, file);

  await expect(app.getText('Lucía Ortega owes €60')).toBeVisible();
});
