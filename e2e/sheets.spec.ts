import { expect, test } from './support/test';

test('a sheet keeps its focused field in view when a keyboard shortens it', async ({ app }) => {
  await app.launch();
  await app.openFromMore('The bundles you sell');
  await app.tap('New template');
  const field = app.page.getByRole('textbox', { name: 'Valid for (days)' });
  await field.focus();

  await app.page.setViewportSize({ width: 390, height: 360 });

  await expect(field).toBeInViewport({ ratio: 1 });
});
