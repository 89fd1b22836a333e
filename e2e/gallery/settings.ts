import type { GalleryEntry } from './entry';

async function openSettings(app, ...labelKeys) {
  await app.openFromMore(app.t('settings.title'));
  for (const key of labelKeys) await app.tap(app.t(key));
}

function openBranding(app, ...labelKeys) {
  return openSettings(app, 'settings.branding.title', ...labelKeys);
}

async function selectCurrency(app, code) {
  await openSettings(app, 'settings.currency.title');
  await app.tap(code, 'radio');
}

async function openVietQrAccount(app) {
  await selectCurrency(app, 'VND');
  await app.tap(app.t('settings.currency.confirm'));
  await app.tap(app.t('settings.branding.title'));
  await app.tap(app.t('settings.qr.sources.generated'), 'radio');
}

function scrollTo(app, key) {
  return app.getText(app.t(key)).scrollIntoViewIfNeeded();
}

export const settingsEntries: GalleryEntry[] = [
  {
    name: 'payment-qr',
    route: 'InvoiceDetail',
    async open(app) {
      await app.openTab('Invoices');
      await app.tap(app.t('common.invoiceStatuses.overdue'));
      await app.tap(app.t('invoices.actions.showQr'));
    },
  },
  { name: 'settings', route: 'Settings', open: (app) => openSettings(app) },
  {
    name: 'settings-end',
    route: 'Settings',
    async open(app) {
      await openSettings(app);
      await scrollTo(app, 'settings.privacyNote');
    },
  },
  {
    name: 'settings-policy',
    route: 'Settings',
    open: (app) => openSettings(app, 'settings.text.billingPolicy.title'),
  },
  {
    name: 'settings-invoice-number-too-low',
    route: 'Settings',
    async open(app) {
      await openSettings(app, 'settings.invoiceNumber.title');
      await app.fill(app.t('settings.invoiceNumber.label'), '1');
      await app.tap(app.t('common.save'));
    },
  },
  { name: 'settings-currency-confirmation', route: 'Settings', open: (app) => selectCurrency(app, 'JPY') },
  { name: 'settings-language', route: 'Settings', open: (app) => openSettings(app, 'settings.language') },
  { name: 'branding', route: 'Branding', open: (app) => openBranding(app) },
  {
    name: 'branding-empty',
    route: 'Branding',
    parameters: { dataset: 'blank' },
    open: (app) => openBranding(app),
  },
  {
    name: 'branding-photos-denied',
    route: 'Branding',
    parameters: { deny: 'photos' },
    open: (app) => openBranding(app, 'settings.logo.add'),
  },
  {
    name: 'branding-invalid-iban',
    route: 'Branding',
    async open(app) {
      await openBranding(app, 'settings.account.edit');
      await app.fill(app.t('settings.account.iban'), 'ES91 2100 0418 4502 0005 1333');
      await app.tap(app.t('common.save'));
    },
  },
  { name: 'branding-vietqr-account', route: 'Branding', open: openVietQrAccount },
  {
    name: 'branding-sample-invoice',
    route: 'Branding',
    async open(app) {
      await openBranding(app, 'settings.branding.preview');
      await app.getSharedHtml();
    },
  },
];
