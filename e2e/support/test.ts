import { expect, test as baseTest } from '@playwright/test';

import { PREVIEW_URL } from './browser';
import { createDriver } from './driver';

/** Every test fails on a console error or warning, and on a request that leaves the preview's origin. */
export const test = baseTest.extend({
  app: async ({ page }, provide) => {
    const problems = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(`console: ${message.text()}`);
    });
    page.on('pageerror', (error) => problems.push(`exception: ${error.message}`));
    await page.context().route(
      (url) => url.origin !== PREVIEW_URL,
      (route) => {
        problems.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(createDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
