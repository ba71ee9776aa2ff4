import { convertDatum } from '@hoverbook/core/geo/datums';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { findButton, findText, goOffline } from './support/app';
import { simulatePosition } from './support/position';
import { createVisitorClient } from './support/stack';
import { expect, test } from './support/test';

const getOpenedLink = page => page.locator('dialog.external-app a').innerText();
const findPins = page => findButton(page, /^Sample \w+ Drones$/);

async function fetchFirstDealer() {
  const { body } = await createVisitorClient().get('/places?kind=dealer&city=Lhasa');
  return body.items[0];
}

async function openNearestDealers(page) {
  await simulatePosition(page, 'Shenzhen');
  await page.goto('/directory/dealer');
  await findButton(page, /^Use my location/).click();
  await expect(findText(page, /results · nearest first/)).toBeVisible();
}

async function openDealerMap(page) {
  await openNearestDealers(page);
  await findButton(page, 'Map').click();
  // Hovering waits until the pin has stopped moving, which is after the map's first layout.
  await findPins(page).first().hover();
}

/** Locates by name, because a pin's index changes when a group splits or leaves the view. */
async function findPinAt(page, index) {
  return findButton(page, await findPins(page).nth(index).getAttribute('aria-label'));
}

async function measurePinGap(pins) {
  const [first, second] = await Promise.all(pins.map(pin => pin.boundingBox()));
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test("acceptance 11: Navigate opens the map app at the dealer's coordinates", async ({ page }) => {
  const dealer = await fetchFirstDealer();
  await page.goto('/directory/dealer');
  await findButton(page, 'City').click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('lasa');
  await page.getByRole('radio', { name: 'Lhasa' }).click();
  await findText(page, `Lhasa · ${dealer.en.address}`).click();
  await expect(page.getByRole('heading', { name: dealer.en.name })).toBeVisible();
  await findButton(page, 'Navigate').click();

  const { protocol, searchParams } = new URL(await getOpenedLink(page));
  const opened = { lat: Number(searchParams.get('lat')), lng: Number(searchParams.get('lon')) };
  expect(protocol).toBe('androidamap:');
  expect(getDistanceKm(convertDatum(opened, 'gcj02', 'wgs84'), dealer)).toBeLessThan(0.001);
});

test('dealers are listed nearest first', async ({ page }) => {
  await openNearestDealers(page);
  const texts = await findText(page, /^[\d.]+ km$/).allInnerTexts();
  const distancesKm = texts.map(text => parseFloat(text));

  expect(distancesKm.length).toBeGreaterThan(3);
  expect(distancesKm).toEqual(distancesKm.toSorted((first, second) => first - second));
});

test('the exact position is never sent', async ({ page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await openDealerMap(page);

  expect(requestUrls.join()).toContain('lat=22.5');
  expect(requestUrls.join()).not.toMatch(/22\.5567|114\.0316/);
});

test('a drag that starts on a pin pans the map', async ({ page }) => {
  await openDealerMap(page);
  const pin = await findPinAt(page, 0);
  const start = await pin.boundingBox();
  await page.mouse.move(start.x + 20, start.y + 20);
  await page.mouse.down();
  await page.mouse.move(start.x + 50, start.y + 220, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => pin.boundingBox())
    .toMatchObject({
      x: expect.closeTo(start.x + 30, -0.5),
      y: expect.closeTo(start.y + 200, -0.5),
    });
});

test('a pinch scales the map by the change in finger distance', async ({ page }) => {
  await openDealerMap(page);
  const pins = [await findPinAt(page, -2), await findPinAt(page, -1)];
  const startGap = await measurePinGap(pins);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  await sendTouches('touchStart', [-100, 100]);
  for (const offset of [120, 125]) await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);

  await expect.poll(async () => (await measurePinGap(pins)) / startGap).toBeCloseTo(1.25, 1);
});

test('zooming out draws the bundled raster tiles', async ({ page }) => {
  await openDealerMap(page);
  await findButton(page, 'Zoom out').click({ clickCount: 4, delay: 100 });

  await expect(page.locator('img[src*="/map-tiles/"]').first()).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('pins and Navigate work with no Google map or network (scenario 26)', async ({ page }) => {
  await openDealerMap(page);
  await goOffline(page);
  const name = await findPins(page).first().getAttribute('aria-label');
  await findPins(page).first().click();
  await findButton(page, 'Navigate').click();

  expect(new URL(await getOpenedLink(page)).searchParams.get('poiname')).toBe(name);
});
