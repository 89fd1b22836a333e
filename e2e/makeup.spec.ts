import { expect, test } from './support/test';

test('one absence in a group takes four taps from the Dashboard', async ({ app }) => {
  await app.launch();

  await app.tap('Open');
  await app.tap('All present');
  await app.tap('Excused: Haruto Sato', 'radio');
  await app.tap('Save');

  expect(app.tapCount).toBe(4);
  await expect(app.page.getByRole('button', { name: /17:00.*Maths.*Done/ })).toBeVisible();
});

test('an absence is completed by attending its make-up', async ({ app }) => {
  await app.launch();
  await app.tap('Open');
  await app.tap('Excused: Lucía Ortega', 'radio');
  await app.tap('Schedule make-up: Lucía Ortega');
  await app.pickDateTime('Date', '2027-01-11');
  await app.pickDateTime('Start time', '20:00');
  await app.tap('Schedule');
  await expect(app.getText('No charge · Make-up on 11 Jan')).toBeVisible();
  await app.tap('Back');

  await app.tap('Maths · make-up');
  await app.tap('Present: Lucía Ortega', 'radio');
  await app.tap('Save');

  await app.openFromMore('Absences and make-ups');
  await app.tap('History', 'tab');
  await expect(app.page.getByRole('button', { name: /Lucía Ortega.*Made up/ })).toBeVisible();
});
