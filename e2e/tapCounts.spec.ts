import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch());

test('marking everyone present takes one tap', async ({ app }) => {
  await app.tap('All present');

  await expect(app.page.getByRole('button', { name: /Maths.*Present/ })).toBeVisible();
  expect(app.tapCount).toBe(1);
});

test('marking one absence in a group takes four taps', async ({ app }) => {
  await app.tap('Open');
  await app.tap('All present');
  await app.tap(app.t('sessions.studentAction', { action: 'Excused', name: 'Lucía Ortega' }), 'radio');
  await app.tap('Save');

  await expect(app.page.getByRole('button', { name: /Maths.*Done/ })).toBeVisible();
  await expect(app.getText('Lucía Ortega needs a make-up')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test('paying a debt in full takes three taps', async ({ app }) => {
  await app.tap('Lucía Ortega owes €60');
  await app.tap('Record payment');
  await app.tap('Save');

  await expect(app.getText(/^Paid$/)).toBeVisible();
  expect(app.tapCount).toBe(3);
});

test('renewing a package takes at most three taps', async ({ app }) => {
  await app.tap('Nguyễn Minh has no sessions left');
  await app.tap('Save');

  await expect(app.getText('Package sold')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(3);
});
