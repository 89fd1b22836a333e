import type { GalleryEntry } from './entry';

async function enterDigits(app, digits) {
  for (const digit of digits) await app.tap(digit);
}

async function openLockSettings(app) {
  await app.openFromMore(app.t('settings.title'));
  await app.tap(app.t('lock.title'));
}

export const lockEntries: GalleryEntry[] = [
  {
    name: 'first-run-language',
    route: 'FirstRun',
    parameters: { dataset: 'empty' },
    open: async () => undefined,
  },
  {
    name: 'first-run-business',
    route: 'FirstRun',
    parameters: { dataset: 'empty' },
    open: (app) => app.tap(app.t('common.continue')),
  },
  {
    name: 'first-run-currency',
    route: 'FirstRun',
    parameters: { dataset: 'empty' },
    async open(app) {
      await app.tap(app.t('common.continue'));
      await app.tap(app.t('firstRun.currency'));
    },
  },
  { name: 'more', route: 'More', open: (app) => app.openTab('More') },
  {
    name: 'lock',
    route: 'Lock',
    parameters: { lock: '', biometrics: 'refuse' },
    open: (app) => enterDigits(app, '12'),
  },
  {
    name: 'lock-blocked',
    route: 'Lock',
    parameters: { lock: '' },
    open: (app) => enterDigits(app, '0000'.repeat(5)),
  },
  { name: 'lock-settings', route: 'LockSettings', open: openLockSettings },
  {
    name: 'lock-setup',
    route: 'LockSettings',
    async open(app) {
      await openLockSettings(app);
      await app.tap(app.t('lock.enable'), 'switch');
      await enterDigits(app, '12345');
    },
  },
];
