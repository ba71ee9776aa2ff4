import { findButton, findText, goOffline } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { simulatePosition } from '../support/position';
import { test } from '../support/test';

const hasDemoData = process.env.DEMO_DATA !== 'off';

test('first visit', async ({ page }) => {
  await page.goto('/directory/dealer');
  await findText(page, /\d+ results|No dealers are listed yet/).waitFor();
  await captureScreen(page, 'places-first-visit');
  await findButton(page, 'City').click();
  await page.getByRole('tab', { name: 'Inner Mongolia' }).click();
  await captureScreen(page, 'places-city-picker');
  await page.getByRole('radio', { name: 'Ordos' }).click();
  await findText(page, 'Nothing matches').waitFor();
  await captureScreen(page, 'places-no-match');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Schools' }).click();
  await findText(page, 'No connection').waitFor();
  await captureScreen(page, 'places-offline');
});

test.describe('with places', () => {
  test.skip(!hasDemoData, 'The directories are empty without demo data.');

  test('dealers by distance', async ({ page }) => {
    await simulatePosition(page, 'Shenzhen');
    await page.goto('/directory/dealer');
    await findButton(page, 'Nearest').click();
    await findText(page, 'nearest first').waitFor();
    await captureScreen(page, 'places-list');
    await findButton(page, 'Map').click();
    await findButton(page, 'Zoom out').waitFor();
    await captureScreen(page, 'places-map');
    await findButton(page, 'Zoom out').click({ clickCount: 4, delay: 100 });
    await captureScreen(page, 'places-map-province');
    await page.getByTestId('place-card').getByText('Sample Road').click();
    await findText(page, 'Brands sold').waitFor();
    await captureScreen(page, 'places-dealer');
  });

  test('schools in an inland city', async ({ page }) => {
    await simulatePosition(page, 'Permission denied');
    await page.goto('/directory/school?licenceCategory=multirotor-vlos');
    await findButton(page, 'Nearest').click();
    await findText(page, 'Location is not allowed').waitFor();
    await captureScreen(page, 'places-denied');
    await findButton(page, 'Choose a city').click();
    await page.getByRole('radio', { name: 'Chengdu' }).click();
    await findButton(page, 'Map').click();
    await findButton(page, /Academy$/)
      .first()
      .click();
    await captureScreen(page, 'places-map-inland');
    await page.getByTestId('place-card').getByText('Sample Road').click();
    await findText(page, 'Licences taught').waitFor();
    await captureScreen(page, 'places-school');
  });
});
