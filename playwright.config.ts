import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT, PREVIEW_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, viewport: PHONE_VIEWPORT, actionTimeout: 20_000 },
  webServer: process.env.PREVIEW_URL ? undefined : { command: 'tsx e2e/support/serve.ts', url: PREVIEW_URL },
});
