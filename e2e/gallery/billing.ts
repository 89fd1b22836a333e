import type { GalleryEntry } from './entry';

async function openInvoice(app, status, rowName) {
  await app.openTab('Invoices');
  await app.tap(app.t(`common.invoiceStatuses.${status}`), 'tab');
  await app.tap(rowName);
}

const openOverdueInvoice = (app) => openInvoice(app, 'partially_paid', 'Lucía Ortega');
const openDraft = (app) => openInvoice(app, 'draft', 'Haruto Sato');

async function chooseAction(app, key) {
  await app.tap(app.t('common.moreActions'));
  await app.tap(app.t(key));
}

async function openDraftEditor(app) {
  await openDraft(app);
  await app.tap(app.t('common.edit'));
}

async function openPackageLine(app) {
  await openDraftEditor(app);
  await app.tap(app.t('invoices.editor.addLine'));
  await app.tap(app.t('invoices.editor.lineHints.package'));
  await app.tap(`${app.t('invoices.editor.template')}:`);
  await app.tap('10', 'radio');
}

async function openMonthEnd(app) {
  await app.openTab('Invoices');
  await app.tap(app.t('monthEnd.title'));
}

function createEntry(name, route, open, parameters?): GalleryEntry {
  return { name, route, open, parameters };
}

export const billingEntries: GalleryEntry[] = [
  createEntry('invoices', 'Invoices', (app) => app.openTab('Invoices')),
  createEntry('invoices-empty', 'Invoices', (app) => app.openTab('Invoices'), { dataset: 'blank' }),
  createEntry('invoices-search', 'Invoices', async (app) => {
    await app.openTab('Invoices');
    await app.tap(app.t('common.search'));
    await app.page.getByRole('searchbox').fill('ortega');
  }),
  createEntry('invoice-draft', 'InvoiceDetail', openDraft),
  createEntry('invoice-overdue', 'InvoiceDetail', openOverdueInvoice),
  createEntry('invoice-paid', 'InvoiceDetail', (app) => openInvoice(app, 'paid', 'Pablo Ortega')),
  createEntry('invoice-actions', 'InvoiceDetail', async (app) => {
    await openOverdueInvoice(app);
    await app.tap(app.t('common.moreActions'));
  }),
  createEntry('invoice-terms', 'InvoiceDetail', async (app) => {
    await openOverdueInvoice(app);
    await chooseAction(app, 'invoices.actions.editTerms');
  }),
  createEntry('invoice-void', 'InvoiceDetail', async (app) => {
    await openOverdueInvoice(app);
    await chooseAction(app, 'invoices.actions.void');
    await app.tap(app.t('invoices.actions.void'));
  }),
  createEntry('invoice-sent-question', 'InvoiceDetail', async (app) => {
    await openDraft(app);
    await app.tap(app.t('invoices.actions.sharePdf'));
    await app.closeShareSheet();
  }),
  createEntry('invoice-editor-new', 'InvoiceEditor', async (app) => {
    await app.openTab('Invoices');
    await app.tap(app.t('invoices.list.add'));
  }),
  createEntry('invoice-editor-package-line', 'InvoiceEditor', openPackageLine),
  createEntry('invoice-editor-cover-lessons', 'InvoiceEditor', async (app) => {
    await openPackageLine(app);
    await app.tap(app.t('common.add'));
  }),
  createEntry('invoice-editor-correction', 'InvoiceEditor', async (app) => {
    await openOverdueInvoice(app);
    await chooseAction(app, 'invoices.actions.correct');
  }),
  createEntry('payment-new', 'PaymentEditor', async (app) => {
    await openOverdueInvoice(app);
    await app.tap(app.t('payments.payment.createTitle'));
  }),
  createEntry('payment-saved', 'PaymentEditor', async (app) => {
    await openOverdueInvoice(app);
    await app.tap(app.t('common.paymentMethods.cash'));
  }),
  createEntry('month-end', 'MonthEnd', openMonthEnd),
  createEntry('month-end-empty', 'MonthEnd', openMonthEnd, { dataset: 'blank' }),
  createEntry('month-end-sending', 'MonthEnd', async (app) => {
    await openMonthEnd(app);
    await app.tap(app.t('monthEnd.fees.add', { count: 1 }));
    await app.tap(app.t('monthEnd.start'));
  }),
];
