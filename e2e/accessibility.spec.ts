import { GALLERY_ENTRIES } from './gallery';
import { expect, test } from './support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const ANIMATION_WAIT_MS = 400;

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  const { violations } = await page.evaluate((tags) => window.axe.run('#root', { runOnly: tags }), WCAG_TAGS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${html.slice(0, 120)} ${failureSummary}`),
  );
}

function listSmallTargets(minSize) {
  return [
    ...document.querySelectorAll(
      '#root :is([role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"])',
    ),
  ]
    .filter((element) => !element.closest('[aria-hidden="true"]') && element.offsetParent !== null)
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const entry of GALLERY_ENTRIES) {
  test(`${entry.name} is accessible in both themes`, async ({ app }) => {
    const { page } = app;
    await app.launch(entry.parameters);
    await entry.open(app);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

    expect([...(await listViolations(page, 'light')), ...(await listViolations(page, 'dark'))]).toEqual([]);
    expect(await page.evaluate(listSmallTargets, MIN_TARGET_SIZE)).toEqual([]);
  });
}
