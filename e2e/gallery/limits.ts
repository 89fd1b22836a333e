import type { GalleryEntry } from './entry';

const EXTREMES = { dataset: 'extremes' };
const TYPICAL = { dataset: 'typical' };
const LONG_NAME = 'Nguyễn Hoàng Phương Thảo';

async function openRow(app, tabName, rowName) {
  await app.openTab(tabName);
  await app.tap(rowName);
}

/** Deletes a draft from a second copy of its screen, and goes back to the first. */
async function openDeletedDraft(app) {
  await openRow(app, 'Invoices', 'Haruto Sato');
  await app.tap('Haruto Sato');
  await app.tap(app.t('students.detail.tabs.invoices'), 'tab');
  await app.tap(app.t('invoices.draftTitle'));
  await app.tap(app.t('common.moreActions'));
  await app.tap(app.t('invoices.actions.deleteDraft'));
  await app.page
    .getByRole('dialog', { name: app.t('invoices.detail.deleteTitle') })
    .getByRole('button')
    .last()
    .click();
  await app.tap(app.t('common.back'));
}

function createEntry(name, route, parameters, open): GalleryEntry {
  return { name: `limits-${name}`, route, parameters, open };
}

/** Very long names, very large amounts, hundreds of records, and none at all. */
export const limitEntries = [
  createEntry('long-dashboard', 'Dashboard', EXTREMES, async () => undefined),
  createEntry('long-session', 'SessionDetail', EXTREMES, (app) => app.tap(app.t('common.open'))),
  createEntry('long-students', 'Students', EXTREMES, (app) => app.openTab('Students')),
  createEntry('long-student', 'StudentDetail', EXTREMES, (app) => openRow(app, 'Students', LONG_NAME)),
  createEntry('long-invoices', 'Invoices', EXTREMES, (app) => app.openTab('Invoices')),
  createEntry('long-invoice', 'InvoiceDetail', EXTREMES, (app) => openRow(app, 'Invoices', LONG_NAME)),
  createEntry('long-payment', 'PaymentEditor', EXTREMES, async (app) => {
    await openRow(app, 'Students', LONG_NAME);
    await app.tap(app.t('students.account.recordPayment'));
  }),
  createEntry('long-month-end', 'MonthEnd', EXTREMES, (app) =>
    openRow(app, 'Invoices', app.t('monthEnd.title')),
  ),
  createEntry('long-statistics', 'Statistics', EXTREMES, (app) =>
    app.openFromMore(app.t('more.Statistics.detail')),
  ),
  createEntry('busy-dashboard', 'Dashboard', TYPICAL, async () => undefined),
  createEntry('busy-calendar', 'Calendar', TYPICAL, (app) => app.openTab('Calendar')),
  createEntry('no-search-result', 'Students', {}, async (app) => {
    await app.openTab('Students');
    await app.page.getByRole('searchbox').fill('Zelda');
  }),
  createEntry('missing-record', 'InvoiceDetail', {}, openDeletedDraft),
];
