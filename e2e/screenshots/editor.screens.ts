import { findButton, findText, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createMember } from '../support/stack';
import { expect, test } from '../support/test';

const FORM_HEIGHT = 1900;

test.describe.configure({ mode: 'parallel' });

test.beforeEach(async ({ page }) => signIn(page, await createMember({ role: 'editor' })));

test('editor area and queues', async ({ page }) => {
  await page.goto('/editor');
  await expect(findText(page, 'Exam bank')).toBeVisible();
  await captureScreen(page, 'editor-home', { height: 1200 });

  await findButton(page, /^Reported questions/).click();
  await expect(findText(page, 'The answer is wrong')).toBeVisible();
  await captureScreen(page, 'editor-reported-questions');

  await page.goto('/editor/price-reports');
  await expect(findText(page, /of retail/).first()).toBeVisible();
  await captureScreen(page, 'editor-price-reports');
});

test('editor lists', async ({ page }) => {
  for (const resource of ['questions', 'models']) {
    await page.goto(`/editor/${resource}`);
    await expect(findText(page, /^\d+ items$/)).toBeVisible();
    await captureScreen(page, `editor-${resource}`);
  }
});

test('editor question form', async ({ page }) => {
  await page.goto('/editor/questions/form/law-airspace-08');
  await page.getByLabel('B is correct').click();
  await captureScreen(page, 'editor-question-form', { height: FORM_HEIGHT });

  await findButton(page, 'Preview').click();
  await findButton(page, 'Show the answer').click();
  await captureScreen(page, 'editor-question-preview');

  await page.goto('/editor/questions/form');
  await findButton(page, 'Save').click();
  await captureScreen(page, 'editor-question-errors', { height: 1200 });
});

test('editor pickers', async ({ page }) => {
  await page.goto('/editor/key-points/form');
  await findButton(page, 'Figure: None').click();
  await captureScreen(page, 'editor-figure-picker');

  await page.goto('/editor/predicted-papers/form');
  await findButton(page, /^All aircraft/).click();
  await findButton(page, /^Choose questions/).click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'editor-question-picker');
});

test('editor delete that is refused', async ({ page }) => {
  await page.goto('/editor/brands/form/dji');
  await findButton(page, 'Delete brand').click();
  await expect(findText(page, 'This is still in use')).toBeVisible();
  await captureScreen(page, 'editor-brand-in-use');
});

for (const [resource, rowText, height] of [
  ['models', /as of/, FORM_HEIGHT],
  ['articles', /^\d{4}-\d\d-\d\d$/, 1200],
  ['places', / · /, 1200],
  ['key-points', / · /, FORM_HEIGHT],
  ['guides', /^Horizontal figure-8/, FORM_HEIGHT],
  ['predicted-papers', /^Paper 1/, FORM_HEIGHT],
  ['paper-rules', /pass at/, 844],
] as const) {
  test(`editor form for ${resource}`, async ({ page }) => {
    await page.goto(`/editor/${resource}`);
    await findText(page, rowText).first().click();
    await expect(findButton(page, 'Save')).toBeVisible();
    await captureScreen(page, `editor-${resource}-form`, { height });
  });
}
