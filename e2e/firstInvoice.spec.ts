import { expect, test } from './support/test';

async function completeFirstRun(app) {
  await app.launch({ dataset: 'empty' });
  await app.tap('Continue');
  await app.fill('Business name', 'Study Room');
  await app.tap('Start my notebook');
}

async function createClassWithStudent(app) {
  await app.tap('Create your first class');
  await app.fill('Name', 'Maths');
  await app.tap('Mon', 'checkbox');
  await app.pickDateTime('Start time', '17:00');
  await app.fill('Price per session', '35');
  await app.tap('Students:');
  await app.page.getByRole('searchbox').fill('Ana Ruiz');
  await app.tap('Add “Ana Ruiz”');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap('Back');
}

test('a new user gets from the first run to a paid invoice', async ({ app }) => {
  await completeFirstRun(app);
  await createClassWithStudent(app);
  await app.tap('All present');
  await app.openTab('Invoices');
  await app.tap('Ana Ruiz');

  await app.tap('Share PDF');
  expect(await app.getSharedHtml()).toContain('INV-0001');
  await app.closeShareSheet();
  await app.tap('Yes, sent');
  await app.tap('Record payment');
  await app.tap('Save');

  await expect(app.getText('Payment of €35 saved')).toBeVisible();
  await expect(app.getText(/^Paid$/)).toBeVisible();
});

test('data in the preview survives a reload', async ({ app }) => {
  await completeFirstRun(app);
  await expect(app.getText('Hello, Study Room')).toBeVisible();

  // The preview stores its state shortly after a write.
  await expect(async () => {
    const secondTab = await app.page.context().newPage();
    await secondTab.goto(app.page.url());
    await expect(secondTab.getByText('Hello, Study Room')).toBeVisible();
  }).toPass();
});
