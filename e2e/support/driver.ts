import { createI18n } from '../../src/i18n';
import { PREVIEW_URL } from './browser';

/** A Monday, during the demo's Maths lesson. */
const DEFAULT_NOW = '2027-01-11T17:20';

/** Operates the preview as a user would. A string name matches any part of the accessible name. */
export function createDriver(page, language = 'en') {
  const t = createI18n(language).getFixedT(language);
  const app = {
    page,
    t,
    tapCount: 0,
    /** `parameters` are the preview's URL parameters. */
    async launch(parameters = {}) {
      // A dev server's reload socket would restart the app whenever a source file changes.
      await page.routeWebSocket(/./, () => undefined);
      await page.goto(
        `${PREVIEW_URL}/?${new URLSearchParams({ now: DEFAULT_NOW, language, ...parameters })}`,
      );
      await page.locator('[role="button"], [role="tab"]').first().waitFor({ timeout: 90_000 });
    },
    /** Prefers a control whose name is exactly `name`. */
    async tap(name, role = 'button') {
      const matches = page.getByRole(role, { name });
      await matches.first().waitFor();
      const exactMatches = page.getByRole(role, { name, exact: true });
      await ((await exactMatches.count()) > 0 ? exactMatches : matches).first().click();
      app.tapCount += 1;
    },
    openTab: (tabName) => app.tap(t(`common.tabs.${tabName}`), 'tab'),
    /** Opens a row of the More tab. */
    async openFromMore(name) {
      await app.openTab('More');
      await app.tap(name);
    },
    fill: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    /** `value` is `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(label, value) {
      await app.tap(label);
      await page.getByLabel('System picker').fill(value);
      await app.tap(t('common.done'));
    },
    /** Taps `name` and answers the file picker with `{ name, mimeType, buffer }`. */
    async pickFile(name, file) {
      const fileChooser = page.waitForEvent('filechooser');
      await app.tap(name);
      await (await fileChooser).setFiles(file);
    },
    getSharedHtml: () => page.getByTitle('Document', { exact: true }).getAttribute('srcdoc'),
    closeShareSheet: () => page.getByRole('button', { name: 'Close preview' }).click(),
    getText: (text) => page.getByText(text).filter({ visible: true }).first(),
  };
  return app;
}
