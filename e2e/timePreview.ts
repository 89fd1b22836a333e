// Times the exported preview with the CPU throttled 4×. Usage: npm run bench:preview
import { chromium } from '@playwright/test';

import { compareSizes, printResults, summarizeDurations } from '../bench/results';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/browser';
import { createDriver } from './support/driver';
import startPreviewServer from './support/previewServer';

const SAMPLE_COUNT = 5;
const OPENED_RECORD_COUNT = 3;
const ROW_NAMES_BY_TAB = {
  // A comma would mean overlapping sessions, which open a choice first.
  Calendar: /^(Maths|English|Physics|Piano|Spanish) \d+ · /,
  Students: /Ana|Ben/,
  Invoices: /Draft/,
  More: null,
};
const THROTTLING_RATE = 4;
const IDLE_WAIT_MS = 1000;

/** Runs in the page, before the app. */
function installPaintTimers() {
  /** Resolves the time at which the first change that satisfies `isReady` has been painted. */
  window.waitForPaint = (isReady) =>
    new Promise((resolve) => {
      new MutationObserver((_, observer) => {
        if (!isReady()) return;
        observer.disconnect();
        // This priority runs directly after the frame, ahead of a list's rendering of its offscreen rows.
        requestAnimationFrame(() =>
          scheduler.postTask(() => resolve(performance.now()), { priority: 'user-blocking' }),
        );
      }).observe(document, { subtree: true, childList: true });
    });
  window.dashboardPaintedMs = window.waitForPaint(() => document.querySelector('[role="tab"]'));
}

/** Returns the time from a click to the end of the frame that shows its result. */
async function timeTap(page, locator) {
  const element = await locator.elementHandle();
  await page.waitForTimeout(IDLE_WAIT_MS);
  return element.evaluate(async (target) => {
    const paintedMs = window.waitForPaint(() => true);
    const startMs = performance.now();
    target.click();
    return (await paintedMs) - startMs;
  });
}

/** A screen's first use after a launch also loads its code, so it is recorded apart from the later ones. */
async function timeVisit(app, dataset, record) {
  const { page } = app;
  await app.launch({ dataset });
  record('Load to a usable Dashboard', await page.evaluate(() => window.dashboardPaintedMs));
  for (const [tabName, rowName] of Object.entries(ROW_NAMES_BY_TAB)) {
    record(
      `Switch to ${tabName}`,
      await timeTap(page, page.getByRole('tab', { name: tabName, exact: true })),
    );
    if (rowName === null) continue;
    for (let rowIndex = 0; rowIndex < OPENED_RECORD_COUNT; rowIndex += 1) {
      const durationMs = await timeTap(page, page.getByRole('button', { name: rowName }).nth(rowIndex));
      record(`Open from ${tabName}: ${rowIndex === 0 ? 'first record' : 'later records'}`, durationMs);
      await app.tap('Back');
    }
  }
}

async function measureDataset(dataset) {
  // Only a profile on disk caches compiled code, as a phone's bytecode does. An empty path makes it temporary.
  const context = await chromium.launchPersistentContext('', { ...LAUNCH_OPTIONS, viewport: PHONE_VIEWPORT });
  const page = await context.newPage();
  page.setDefaultTimeout(60_000);
  await page.addInitScript(installPaintTimers);
  const app = createDriver(page);
  // The first launch seeds and stores the dataset, and the second fills the code cache.
  for (let index = 0; index < 2; index += 1) {
    await app.launch({ dataset });
    await page.waitForTimeout(5000);
  }
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: THROTTLING_RATE });

  const durations = new Map();
  for (let index = 0; index < SAMPLE_COUNT; index += 1)
    await timeVisit(app, dataset, (name, durationMs) =>
      durations.set(name, [...(durations.get(name) ?? []), durationMs]),
    );
  await context.close();
  return new Map([...durations].map(([name, values]) => [name, summarizeDurations(values)]));
}

async function timePreview() {
  const stopServer = await startPreviewServer();
  printResults(compareSizes(await measureDataset('typical'), await measureDataset('large')));
  stopServer();
}

timePreview();
