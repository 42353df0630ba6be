import { expect, test } from '@playwright/test';
import { getControl, openPreview, openTab, pressButton } from './support/preview';

test.use({ hasTouch: true });

const STEP_COUNT = 12;

async function openCampLog(page) {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Camp Log');
  await getControl(page, 'img', 'Your position').waitFor();
}

async function openFullScreenMap(page) {
  await openCampLog(page);
  await pressButton(page, 'Expand map');
  await getControl(page, 'button', 'Show all sites').waitFor();
}

function getMapText(page, text) {
  return getControl(page, 'group', 'Map').getByText(text, { exact: true });
}

function getMarker(page, name) {
  return getControl(page, 'button', `Map marker: ${name}`);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Moves one finger along each `[start, end]` pair, and returns a function that lifts them. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      })),
    });
  await dispatchTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) await dispatchTouches('touchMove', step / STEP_COUNT);
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('loads the map and town data on first use, not at startup', async ({ page }) => {
  const dataRequests = [];
  page.on('request', (request) =>
    dataRequests.push(...(request.url().match(/(map|towns)\.generated/g) ?? [])),
  );
  await openPreview(page, { dataset: 'sample' });
  await page.getByText('Coffee').waitFor();
  expect(dataRequests).toEqual([]);

  await openTab(page, 'Camp Log');

  await expect.poll(() => dataRequests.toSorted()).toEqual(['map.generated', 'towns.generated']);
});

test('a drag on the card scrolls the list', async ({ page }) => {
  await openCampLog(page);
  const card = getControl(page, 'group', 'Map');
  const start = await getCenter(card);

  await dragFingers(page, [[start, { x: start.x, y: start.y - 100 }]]);

  await expect.poll(async () => (await getCenter(card)).y).toBeLessThan(start.y - 50);
});

test('the map follows a finger before it lifts', async ({ page }) => {
  await openFullScreenMap(page);
  const marker = getMarker(page, 'Jumbo Rocks');
  const { x } = await getCenter(marker);

  await dragFingers(page, [
    [
      { x: 100, y: 250 },
      { x: 250, y: 250 },
    ],
  ]);

  await expect.poll(async () => (await getCenter(marker)).x).toBeGreaterThan(x + 100);
});

test('the map draws the uncovered area after a pan', async ({ page }) => {
  await openFullScreenMap(page);

  const liftFingers = await dragFingers(page, [
    [
      { x: 370, y: 250 },
      { x: 20, y: 250 },
    ],
  ]);
  await liftFingers();

  await expect(getMapText(page, 'OK')).toBeInViewport();
});

test('a pan that starts on a marker does not open its site', async ({ page }) => {
  await openFullScreenMap(page);
  const marker = getMarker(page, 'Jumbo Rocks');
  const start = await getCenter(marker);

  const liftFingers = await dragFingers(page, [[start, { x: start.x + 100, y: start.y }]]);
  await liftFingers();

  await expect.poll(async () => (await getCenter(marker)).x).toBeGreaterThan(start.x + 50);
  await expect(getControl(page, 'button', 'Edit site')).toBeHidden();
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await openFullScreenMap(page);
  const { x, y } = await getCenter(getMarker(page, 'Jumbo Rocks'));
  const scaleText = getMapText(page, '100 mi');
  await scaleText.waitFor();

  const liftFingers = await dragFingers(page, [
    [
      { x, y: y - 30 },
      { x, y: y - 150 },
    ],
    [
      { x, y: y + 30 },
      { x, y: y + 150 },
    ],
  ]);
  await liftFingers();

  await expect(scaleText).toBeHidden();
  await expect(getMarker(page, 'Jumbo Rocks')).toBeInViewport();
});

test('a double tap zooms in', async ({ page }) => {
  await openFullScreenMap(page);

  await page.mouse.dblclick(200, 230);

  await expect(getMapText(page, '50 mi')).toBeVisible();
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('Show all sites returns to the first view', async ({ page }) => {
    await openFullScreenMap(page);
    const marker = getMarker(page, 'Jumbo Rocks');
    const initialCenter = await getCenter(marker);
    await pressButton(page, 'Zoom in');
    await getMapText(page, '50 mi').waitFor();

    await pressButton(page, 'Show all sites');

    await expect.poll(() => getCenter(marker)).toEqual(initialCenter);
  });
});
