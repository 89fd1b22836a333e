import { expect, test } from './support/test';

async function openCalendar(app) {
  await app.launch();
  await app.openTab('Calendar');
}

function getMathsSession(page, day) {
  return page.getByRole('button', { name: new RegExp(`^Maths · ${day}`) });
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses an empty slot below Wednesday's Maths session and drags by `distance` without releasing. */
async function startSwipe(page, distance) {
  const { x, y } = await getCenter(getMathsSession(page, 'Wednesday,? 13'));
  await page.mouse.move(x, y + 150);
  await page.mouse.down();
  await page.mouse.move(x + distance, y + 150, { steps: 10 });
  return x;
}

test('the grid follows the pointer during a swipe', async ({ app, page }) => {
  await openCalendar(app);

  const startX = await startSwipe(page, -60);

  await expect
    .poll(async () => startX - (await getCenter(getMathsSession(page, 'Wednesday,? 13'))).x)
    .toBeGreaterThan(30);
});

for (const [direction, distance, expectedDay] of [
  ['left', -150, 'Monday,? 18'],
  ['right', 150, 'Monday,? 4'],
]) {
  test(`a swipe to the ${direction} changes the week`, async ({ app, page }) => {
    await openCalendar(app);

    await startSwipe(page, distance);
    await page.mouse.up();

    await expect(getMathsSession(page, expectedDay)).toBeInViewport({ ratio: 1 });
  });
}

test('Today returns to the current week', async ({ app, page }) => {
  await openCalendar(app);
  await app.tap('Next week');

  await app.tap('Today');

  await expect(getMathsSession(page, 'Monday,? 11')).toBeInViewport({ ratio: 1 });
});

test('a long press on an empty slot adds a session at that day and time', async ({ app, page }) => {
  await openCalendar(app);
  const { x, y, width, height } = await getMathsSession(page, 'Wednesday,? 13').boundingBox();

  // The session lasts from 17:00 to 18:00, so its height is one hour.
  await page.mouse.move(x + width / 2, y + 2.25 * height);
  await page.mouse.down();
  await expect(app.getText('One-off session')).toBeVisible();
  await page.mouse.up();
  await app.tap('Class:');
  await app.tap('Chemistry', 'radio');
  await app.tap('Save');

  await expect(
    page.getByRole('button', { name: /^Chemistry · Wednesday,? 13 January · 19:00–20:00/ }),
  ).toBeVisible();
});
