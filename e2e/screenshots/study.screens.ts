import { findButton, findText } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { advancePhases, findRow, openGuides } from '../support/study';
import { test } from '../support/test';

test('key points', async ({ page }) => {
  await page.goto('/key-points');
  await findButton(page, 'What changed').waitFor();
  await captureScreen(page, 'study-key-points');
  await page.goto('/key-points/law-aircraft-classes');
  await findText(page, 'In one sentence').waitFor();
  await captureScreen(page, 'study-key-point', { height: 1400 });
});

test('revision sheets', async ({ page }) => {
  await page.goto('/summaries');
  await findRow(page, 'Practise: Law').waitFor();
  await captureScreen(page, 'study-summaries');
  await page.goto('/numbers');
  await findText(page, 'Test yourself').waitFor();
  await captureScreen(page, 'study-numbers');
  await page.getByRole('switch').click();
  await findRow(page, 'Tap to show').first().click();
  await captureScreen(page, 'study-numbers-self-test');
  await page.goto('/rule-changes');
  await findText(page, 'Weight classes').waitFor();
  await captureScreen(page, 'study-rule-changes');
});

test('guides', async ({ page }) => {
  await page.goto('/guides');
  await findRow(page, /^Spot landing/).click();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'study-guide', { height: 2000 });
  await findButton(page, 'Back').click();
  await findRow(page, /^Horizontal figure-8/).click();
  await advancePhases(page, 5);
  await captureScreen(page, 'study-figure-eight');
  await page.getByRole('checkbox').first().click();
  await findButton(page, 'Back').click();
  await captureScreen(page, 'study-guides');
});

test('instructor animations', async ({ page }) => {
  await openGuides(page, 'helicopter-instructor');
  await findRow(page, /^Backward figure-8/).click();
  await advancePhases(page, 3);
  await captureScreen(page, 'study-backward-figure-eight');
  await openGuides(page, 'vtol-instructor');
  await findRow(page, /^360° yaw/).click();
  await advancePhases(page, 1);
  await captureScreen(page, 'study-yaw');
});
