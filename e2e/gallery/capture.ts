// Usage: tsx e2e/gallery/capture.ts [--only <name pattern>] [--variants light,dark] [--output <directory>] [--jobs <count>]
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { splitIntoBatches } from '../../src/core/collections';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from '../support/browser';
import { createDriver } from '../support/driver';
import startPreviewServer from '../support/previewServer';
import { GALLERY_ENTRIES } from '.';

const VARIANTS = {
  light: {},
  dark: { theme: 'dark' },
  es: { language: 'es', region: 'ES' },
  vi: { language: 'vi', region: 'VN' },
  ja: { language: 'ja', region: 'JP' },
  ko: { language: 'ko', region: 'KR' },
  narrow: { language: 'es', region: 'ES', viewport: { width: 320, height: 640 } },
  largeText: { hasLargeText: true },
};
const SHEET_COLUMN_COUNT = 5;
const ANIMATION_WAIT_MS = 400;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    output: { type: 'string', default: 'screenshots-output' },
    jobs: { type: 'string', default: '2' },
  },
});

/** Runs in the page, where react-native-web has no font scale. Headings are capped as in the Text component. */
function enlargeText() {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    (element) =>
      !element.closest('[aria-hidden="true"], [role="tab"][aria-selected="true"]:has([aria-hidden])'),
  );
  const sizes = elements.map((element) =>
    [getComputedStyle(element).fontSize, getComputedStyle(element).lineHeight].map(parseFloat),
  );
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = sizes[index];
    const scale = fontSize >= 22 ? 1.4 : 2;
    Object.assign(element.style, {
      fontSize: `${fontSize * scale}px`,
      lineHeight: `${lineHeight * scale}px`,
    });
  });
}

async function captureEntry(browser, entry, variantName) {
  const { viewport = PHONE_VIEWPORT, hasLargeText, ...parameters } = VARIANTS[variantName];
  const page = await browser.newPage({ viewport });
  page.setDefaultTimeout(20_000);
  const reportProblem = (message) => {
    console.error(`${variantName}/${entry.name}: ${message.slice(0, 600)}`);
    process.exitCode = 1;
  };
  page.on('pageerror', (error) => reportProblem(error.message));
  page.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && reportProblem(message.text()),
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });

  const app = createDriver(page, parameters.language);
  await app
    .launch({ theme: 'light', ...parameters, ...entry.parameters })
    .then(() => entry.open(app))
    .catch((error) => reportProblem(error.message));
  if (hasLargeText) await page.evaluate(enlargeText);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  const image = await page.screenshot({ path: `${options.output}/${variantName}/${entry.name}.png` });
  await page.close();
  return `<figure style="margin: 0">${entry.name}<br><img src="data:image/png;base64,${image.toString('base64')}"></figure>`;
}

async function writeContactSheets(browser, figures, variantName) {
  const page = await browser.newPage();
  for (const [index, row] of splitIntoBatches(figures, SHEET_COLUMN_COUNT).entries()) {
    await page.setContent(
      `<main style="display: inline-flex; gap: 12px; padding: 12px; background: #8a8fa0; font: 16px system-ui">${row.join('')}</main>`,
    );
    const path = `${options.output}/${variantName}-sheet-${index + 1}.png`;
    await page.locator('main').screenshot({ path });
    console.log(path);
  }
  await page.close();
}

async function captureGallery() {
  const stopServer = await startPreviewServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const entries = GALLERY_ENTRIES.filter(({ name }) => new RegExp(options.only).test(name));
  for (const variantName of options.variants.split(',')) {
    const figures = [];
    for (const batch of splitIntoBatches(entries, Number(options.jobs)))
      figures.push(...(await Promise.all(batch.map((entry) => captureEntry(browser, entry, variantName)))));
    await writeContactSheets(browser, figures, variantName);
  }
  await browser.close();
  stopServer();
}

captureGallery();
