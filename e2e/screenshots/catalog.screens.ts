import { findButton, findText, goOffline, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createMember } from '../support/stack';
import { expect, test } from '../support/test';

async function openScreen(page, path: string) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('catalog home', async ({ page }) => {
  await openScreen(page, '/');
  await captureScreen(page, 'catalog-home');
  await captureScreen(page, 'catalog-home-full', { height: 2300 });
});

test('model', async ({ page }) => {
  await openScreen(page, '/models/dji-mavic-4-pro');
  await captureScreen(page, 'catalog-model', { height: 1300 });
  await findButton(page, 'Write a review').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-model-end', { height: 1700 });
  await openScreen(page, '/models/dji-agras-t50');
  await findButton(page, 'Add to compare').click();
  await captureScreen(page, 'catalog-model-sprayer', { height: 1300 });
});

test('lists', async ({ page }) => {
  await openScreen(page, '/models?brandId=dji');
  await page
    .getByRole('checkbox', { name: /^Compare / })
    .first()
    .click();
  await captureScreen(page, 'catalog-list');
  await openScreen(page, '/rankings');
  await captureScreen(page, 'catalog-rankings');
  await goOffline(page);
  await page.getByRole('radio', { name: 'All time' }).click();
  await findText(page, 'No connection').waitFor();
  await captureScreen(page, 'catalog-offline');
});

test('search', async ({ page }) => {
  await openScreen(page, '/search');
  await page.getByRole('searchbox').fill('mini');
  await page.getByRole('searchbox').press('Enter');
  await findText(page, /^Models \d/).waitFor();
  await captureScreen(page, 'catalog-search-results');
  await findButton(page, 'Price').click();
  await captureScreen(page, 'catalog-search-price');
  await page.getByRole('checkbox', { name: 'From ¥15,000' }).click();
  await page.getByRole('radio', { name: 'Models 0' }).click();
  await captureScreen(page, 'catalog-search-empty');
  await findButton(page, 'Clear filters').click();
  await findButton(page, 'Clear').click();
  await findText(page, 'Recent searches').waitFor();
  await captureScreen(page, 'catalog-search');
});

test('compare', async ({ page }) => {
  await openScreen(page, '/compare');
  await captureScreen(page, 'catalog-compare-empty');
  await findButton(page, 'Add models').click();
  for (const name of [
    'DJI Mavic 4 Pro',
    'Autel EVO II Dual 640T V3',
    'DJI Air 3S',
    'DJI Mini 5 Pro',
  ]) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('searchbox').fill('');
  await captureScreen(page, 'catalog-picker');
  await findButton(page, 'Done (4/4)').click();
  await captureScreen(page, 'catalog-compare', { height: 1900 });
});

test('articles', async ({ page }) => {
  await openScreen(page, '/articles');
  await captureScreen(page, 'catalog-articles');
  await openScreen(page, '/articles/mini-air-or-mavic');
  await captureScreen(page, 'catalog-article', { height: 1900 });
});

test("a member's screens", async ({ page }) => {
  const member = await createMember();
  for (const modelId of ['dji-mini-3', 'potensic-atom']) {
    await member.post('/favourites', { modelId });
    await member.post('/reviews', {
      modelId,
      stars: 4,
      text: '轻便好带，白天画质够用。Easy to carry.',
    });
  }
  await signIn(page, member);
  await openScreen(page, '/favourites');
  await captureScreen(page, 'catalog-favourites');
  await openScreen(page, '/my-reviews');
  await captureScreen(page, 'catalog-my-reviews');
  await openScreen(page, '/models/dji-mini-3/reviews');
  await captureScreen(page, 'catalog-reviews');
  await findButton(page, 'Edit your review').click();
  await findButton(page, 'Save').waitFor();
  await captureScreen(page, 'catalog-review-form');
  await openScreen(page, '/models/dji-mini-3/my-price');
  await page.getByRole('textbox', { name: 'Price paid' }).fill('30');
  await findButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'catalog-price-form');
});
