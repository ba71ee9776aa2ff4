import { formatYuan } from '@hoverbook/core/catalog/prices';
import { MODEL_WITH_TWO_REPORTS } from '../dev/demo/demo-catalog-ids';
import { findButton, findText, goOffline, signIn, submitSignInForm } from './support/app';
import { createMember, createVisitorClient, getStack, runSql } from './support/stack';
import { expect, test } from './support/test';

const getModel = async id => (await createVisitorClient().get(`/models/${id}`)).body;

/** Leaves the preview reachable, so that the app can restart without its server. */
const blockApi = page => page.route(`${getStack().apiUrl}/**`, route => route.abort());

function listStoredKeys(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('hoverbook'));
    const [storeName] = database.objectStoreNames;
    return getResult(database.transaction(storeName).objectStore(storeName).getAllKeys());
  });
}

async function openModel(page, id) {
  const viewResponse = page.waitForResponse(
    response => response.url().endsWith(`/models/${id}/views`) && response.status() === 200,
  );
  await page.goto(`/models/${id}`);
  await viewResponse;
}

async function addToCompare(page, modelIds) {
  for (const [index, id] of modelIds.entries()) {
    await openModel(page, id);
    await findButton(page, 'Add to compare').click();
    await expect(findButton(page, `Compare (${index + 1})`)).toBeVisible();
  }
}

async function reportPrice(page, modelId, priceText) {
  await signIn(page, await createMember());
  await openModel(page, modelId);
  await findButton(page, 'I bought it at…').click();
  await page.getByRole('textbox', { name: 'Price paid' }).fill(priceText);
  await findButton(page, 'Save').click();
}

test("acceptance 1: a visitor's view counts once a day", async ({ page }) => {
  const { id, views30d } = await getModel('yuneec-mantis-g');

  await openModel(page, id);
  await expect(findText(page, `${views30d + 1} views in 30 days`)).toBeVisible();

  await openModel(page, id);
  expect((await getModel(id)).views30d).toBe(views30d + 1);
});

test('acceptance 2: only differences hides equal rows and marks the longest flight', async ({
  page,
}) => {
  await addToCompare(page, ['dji-mini-4-pro', 'dji-air-3', 'dji-mavic-4-pro']);
  await findButton(page, 'Compare (3)').click();
  await expect(page.getByRole('rowheader', { name: 'Airframe' })).toBeVisible();

  await page.getByRole('switch', { name: 'Only differences' }).click();

  await expect(page.getByRole('rowheader', { name: 'Airframe' })).toBeHidden();
  const flightTimeRow = page.getByRole('row').filter({ hasText: 'Flight time' });
  await expect(flightTimeRow.getByRole('cell', { name: /Best$/ })).toHaveText(['51 min']);
});

test('acceptance 3: a fifth model is refused with "maximum 4"', async ({ page }) => {
  await addToCompare(page, ['dji-mini-4-pro', 'dji-air-3', 'dji-mavic-4-pro', 'dji-neo']);
  await openModel(page, 'dji-flip');
  await findButton(page, 'Add to compare').click();

  await expect(findText(page, 'maximum 4')).toBeVisible();
  await expect(findButton(page, 'Compare (4)')).toBeVisible();
});

test('acceptance 4: a third price report shows the median', async ({ page }) => {
  const [{ highestCny }] = await runSql(
    'SELECT max(price_fen)::integer / 100 AS "highestCny" FROM purchase_prices WHERE model_id = $1',
    [MODEL_WITH_TWO_REPORTS],
  );
  await openModel(page, MODEL_WITH_TWO_REPORTS);
  await expect(findText(page, 'Not enough reports')).toBeVisible();

  await reportPrice(page, MODEL_WITH_TWO_REPORTS, formatYuan(highestCny + 500));

  await expect(findText(page, '3 reports in 180 days')).toBeVisible();
  await expect(findText(page, formatYuan(highestCny))).toBeVisible();
});

test('acceptance 4: a price at five times retail is rejected', async ({ page }) => {
  const { id, retailPriceCny } = await getModel('dji-mini-4-pro');
  await reportPrice(page, id, String(retailPriceCny * 5));

  await expect(page.getByRole('alert')).toContainText('0.3× to 3× retail');
});

test('a visitor who starts a review continues after signing in', async ({ page }) => {
  const member = await createMember();
  await openModel(page, 'ryze-tello');
  await findButton(page, 'Write a review').click();
  await submitSignInForm(page, member.email);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your experience' }).fill('Fine for a classroom');
  await findButton(page, 'Save').click();

  await expect(findButton(page, 'Edit your review')).toBeVisible();
  await expect(findText(page, 'Fine for a classroom')).toBeVisible();
});

test('an empty search offers to clear its filters', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('ＴＥＬＬＯ');
  await findButton(page, 'Weight').click();
  await page.getByRole('radio', { name: 'From 25 kg' }).click();
  await findButton(page, 'Clear filters').click();

  await expect(findText(page, 'Ryze Tello')).toBeVisible();
});

test('opening a search result saves the query', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('mini4k');
  await findText(page, 'DJI Mini 4K').click();
  await findButton(page, 'Find a dealer').waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Clear').click();

  await expect(findButton(page, 'mini4k')).toBeVisible();
});

test('the licence card opens its exam category', async ({ page }) => {
  await openModel(page, 'dji-matrice-400');
  await findButton(page, 'Study for Multirotor · VLOS').click();

  await expect(page.getByRole('tab', { name: 'Exam' })).toHaveAttribute('aria-selected', 'true');
});

test('a model that was seen opens after a restart without the server', async ({ page }) => {
  await openModel(page, 'dji-inspire-3');
  await expect.poll(() => listStoredKeys(page)).toContain('cache/visitor/getModel/"dji-inspire-3"');
  await blockApi(page);
  await page.reload();

  await expect(findText(page, 'You are offline')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'DJI Inspire 3' })).toBeVisible();
});

test('the models in the tray can be compared offline', async ({ page }) => {
  await addToCompare(page, ['dji-mini-4-pro', 'dji-mavic-4-pro']);
  await goOffline(page);
  await findButton(page, 'Compare (2)').click();

  await expect(page.getByRole('cell', { name: 'DJI Mavic 4 Pro, 51 min' })).toBeVisible();
});

test('a picture that failed to load appears when the connection returns', async ({ page }) => {
  await page.route('**/media/**', route => route.abort());
  await page.goto('/models/dji-neo');
  const galleryPage = findButton(page, /^Picture 1/);
  await galleryPage.waitFor();
  await goOffline(page);
  await expect(findText(page, 'You are offline')).toBeVisible();
  await page.unroute('**/media/**');
  await page.context().setOffline(false);

  await expect
    .poll(() => galleryPage.locator('img').evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
});
