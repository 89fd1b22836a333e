// Times the exported preview with the CPU throttled 4×. Usage: npm run bench:preview
import { chromium } from '@playwright/test';

import { compareSizes, printResults, summarizeDurations } from '../bench/results';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/browser';
import { createDriver } from './support/driver';
import startPreviewServer from './support/previewServer';

const SAMPLE_COUNT = 3;
const THROTTLING_RATE = 4;
const IDLE_WAIT_MS = 1000;

/** Returns the time from a click to the first frame after React has committed its result. */
async function timeTap(page, locator) {
  const element = await locator.elementHandle();
  await page.waitForTimeout(IDLE_WAIT_MS);
  return element.evaluate(async (target) => {
    const startMs = performance.now();
    await new Promise((resolve) => {
      new MutationObserver(resolve).observe(document.body, { subtree: true, childList: true });
      target.click();
    });
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return performance.now() - startMs;
  });
}

/** Every tab and record is timed on its first visit after a launch, which is its slowest. */
async function timeVisit(app, dataset, record) {
  const { page } = app;
  await app.launch({ dataset });
  record('Load to a usable Dashboard', await page.evaluate(() => window.dashboardShownMs));
  for (const [tabName, rowName] of [
    ['Calendar', /^(Maths|English|Physics|Piano|Spanish) /],
    ['Students', /^Ana /],
    ['Invoices', /Draft/],
    ['More', null],
  ]) {
    record(
      `Switch to ${tabName}`,
      await timeTap(page, page.getByRole('tab', { name: tabName, exact: true })),
    );
    if (rowName === null) continue;
    record(
      `Open a record from ${tabName}`,
      await timeTap(page, page.getByRole('button', { name: rowName }).first()),
    );
    await app.tap('Back');
  }
}

async function measureDataset(browser, dataset) {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  page.setDefaultTimeout(120_000);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('[role="tab"]')) window.dashboardShownMs ??= performance.now();
    }).observe(document, { subtree: true, childList: true });
  });
  const app = createDriver(page);
  // The first launch seeds the dataset and stores it.
  await app.launch({ dataset });
  await page.waitForTimeout(5000);
  await (
    await page.context().newCDPSession(page)
  ).send('Emulation.setCPUThrottlingRate', { rate: THROTTLING_RATE });

  const durations = new Map();
  for (let index = 0; index < SAMPLE_COUNT; index += 1)
    await timeVisit(app, dataset, (name, durationMs) =>
      durations.set(name, [...(durations.get(name) ?? []), durationMs]),
    );
  await page.close();
  return new Map([...durations].map(([name, values]) => [name, summarizeDurations(values)]));
}

async function timePreview() {
  const stopServer = await startPreviewServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  printResults(
    compareSizes(await measureDataset(browser, 'typical'), await measureDataset(browser, 'large')),
  );
  await browser.close();
  stopServer();
}

timePreview();
