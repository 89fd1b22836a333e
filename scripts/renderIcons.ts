// Draws the app's icons into assets/. Usage: npx tsx scripts/renderIcons.ts
import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../e2e/support/browser';
import { THEME_COLORS } from '../src/constants/theme';

const { light, dark } = THEME_COLORS;

/** An open book with a tick on its right page, in a 100 × 100 box. */
function drawMark(color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M50 32C43 26 32 25 18 26V69C32 68 43 69 50 75C57 69 68 68 82 69V26C68 25 57 26 50 32V75"/>
    <path d="M27 41q8-.5 14 2M27 53q8-.5 14 2" stroke-width="3.5"/><path d="M58.5 49l5.5 6l10-14"/></g>`;
}

const drawRing = (color: string): string =>
  `<circle cx="50" cy="50" r="42" fill="none" stroke="${color}" stroke-width="1.6" stroke-linecap="round" pathLength="120" stroke-dasharray="2.2 2.8"/>`;

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    content: `<rect width="100" height="100" fill="${light.primary}"/>${drawRing(light.background)}${drawMark(light.background, 0.8)}`,
  },
  { name: 'adaptive-icon', size: 1024, content: drawMark(light.background, 0.62) },
  { name: 'notification-icon', size: 96, content: drawMark(light.onPrimary, 1.3) },
  { name: 'splash-light', size: 768, content: drawRing(light.primary) + drawMark(light.primary, 0.8) },
  { name: 'splash-dark', size: 768, content: drawRing(dark.primary) + drawMark(dark.primary, 0.8) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const { name, size, content } of ICONS) {
    await page.setContent(`<svg width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`);
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
