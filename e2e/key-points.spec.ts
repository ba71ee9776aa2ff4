import { findButton, findHeading, findText, goOffline } from './support/app';
import { findRow } from './support/study';
import { expect, test } from './support/test';

const NOTE_TITLE = 'Training, exams and logged experience';

test("answering a key point's question raises its mastery", async ({ page }) => {
  await page.goto('/key-points');
  await findRow(page, NOTE_TITLE).click();
  await findButton(page, /^Practise/).click();
  await page.getByRole('radio', { name: 'Within 24 calendar months' }).click();
  await findButton(page, 'Back').click();

  await expect(findText(page, /^1 of \d+ mastered/)).toBeVisible();
});

test('previous returns to the note that next left', async ({ page }) => {
  await page.goto('/key-points/law-training-and-exams');
  await findButton(page, 'Next key point').click();
  await expect(findHeading(page, NOTE_TITLE)).toBeHidden();
  await findButton(page, 'Previous key point').click();

  await expect(findHeading(page, NOTE_TITLE)).toBeVisible();
});

test('a note can be found and read offline', async ({ page }) => {
  await page.goto('/key-points');
  await findRow(page, NOTE_TITLE).waitFor();
  await goOffline(page);
  await page.getByRole('searchbox').fill('ＫＶ stator');
  await findRow(page, /motor/i).click();

  await expect(findHeading(page, 'Your aircraft')).toBeVisible();
});

test('choosing a chapter shows only its summary', async ({ page }) => {
  await page.goto('/summaries');
  await page.getByRole('checkbox', { name: 'Weather' }).click();

  await expect(page.getByRole('heading')).toHaveText(['Chapter summaries', 'Weather']);
});

test('the self-test hides a number until it is tapped', async ({ page }) => {
  await page.goto('/numbers');
  const row = findRow(page, 'Life of a theory pass');
  await page.getByRole('switch', { name: 'Test yourself' }).click();
  await expect(row).not.toContainText('24 calendar months');
  await row.click();

  await expect(row).toContainText('24 calendar months');
});

test('a changed rule opens its key point', async ({ page }) => {
  await page.goto('/rule-changes');
  await findRow(page, /^Weight classes/).click();

  await expect(page).toHaveURL(/key-points\/law-aircraft-classes/);
});
