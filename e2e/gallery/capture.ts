// Usage: tsx e2e/gallery/capture.ts [--only <name pattern>] [--variants light,dark] [--output <directory>] [--jobs <count>]
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { splitIntoBatches } from '../../src/core/collections';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from '../support/browser';
import { createDriver } from '../support/driver';
import startPreviewServer from '../support/previewServer';
import { GALLERY_ENTRIES } from '.';
import { LAUNCHES } from './variants';

const SHEET_COLUMN_COUNT = 5;
const ANIMATION_WAIT_MS = 300;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: LAUNCHES.flatMap(({ variants }) => Object.keys(variants)).join() },
    output: { type: 'string', default: 'screenshots-output' },
    jobs: { type: 'string', default: '2' },
  },
});

function getImagePath(entry, variantName) {
  return `${options.output}/${variantName}/${entry.name}.png`;
}

async function captureEntry(browser, entry, { parameters = {}, viewport = PHONE_VIEWPORT }, variants) {
  const page = await browser.newPage({ viewport, colorScheme: 'light' });
  page.setDefaultTimeout(20_000);
  const reportProblem = (message) => {
    console.error(`${entry.name} (${parameters.language ?? 'en'}): ${message.slice(0, 600)}`);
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
    .launch({ ...parameters, ...entry.parameters })
    .then(() => entry.open(app))
    .catch((error) => reportProblem(error.message));
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  for (const [variantName, applyVariant] of variants) {
    await applyVariant(page);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: getImagePath(entry, variantName) });
  }
  await page.close();
}

async function writeContactSheets(browser, entries, variantName) {
  const page = await browser.newPage();
  for (const [index, row] of splitIntoBatches(entries, SHEET_COLUMN_COUNT).entries()) {
    const figures = await Promise.all(
      row.map(async (entry) => {
        const image = await readFile(getImagePath(entry, variantName), 'base64');
        return `<figure style="margin: 0">${entry.name}<br><img src="data:image/png;base64,${image}"></figure>`;
      }),
    );
    await page.setContent(
      `<main style="display: inline-flex; gap: 12px; padding: 12px; background: #8a8fa0; font: 16px system-ui">${figures.join('')}</main>`,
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
  for (const launch of LAUNCHES) {
    const variants = Object.entries(launch.variants).filter(([name]) =>
      options.variants.split(',').includes(name),
    );
    if (variants.length === 0) continue;
    // The jobs share one iterator, so each takes the next entry that is left.
    const entryIterator = entries.values();
    const jobs = Array.from({ length: Number(options.jobs) }, async () => {
      for (const entry of entryIterator) await captureEntry(browser, entry, launch, variants);
    });
    await Promise.all(jobs);
    for (const [variantName] of variants) await writeContactSheets(browser, entries, variantName);
  }
  await browser.close();
  stopServer();
}

captureGallery();
