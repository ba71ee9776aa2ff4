import { updateRecord } from '../backend/test/editor-records';
import {
  findButton,
  findInput,
  findText,
  goOffline,
  openTab,
  signIn,
  submitSignInForm,
} from './support/app';
import { createName, openSearchResult, saveForm, test } from './support/editor';
import { createMember, runSql } from './support/stack';
import { expect } from './support/test';

test('a member’s app shows the key that an editor corrected and the price that they changed', async ({
  page,
  editor,
  secondPage,
}) => {
  const { stem } = await editor.addRecord('questions', { stem: createName(), answer: [0] });
  const model = await editor.addRecord('models', { name: createName(), retailPriceCny: 5000 });
  async function expectMemberToSee(verdictText, priceText) {
    await secondPage.goto('/exam/search');
    await openSearchResult(secondPage, stem);
    await secondPage.getByRole('radio', { name: '150米' }).click();
    await expect(findText(secondPage, verdictText)).toBeVisible();
    await secondPage.goto(`/models/${model.id}`);
    await expect(findText(secondPage, priceText).first()).toBeVisible();
  }
  await signIn(secondPage, await createMember());
  await expectMemberToSee(/^Incorrect$/, '¥5,000');

  await openTab(page, 'Me');
  await findButton(page, 'Editor area').click();
  await findButton(page, /^Questions/).click();
  await openSearchResult(page, stem);
  await page.getByRole('radio', { name: 'B is correct' }).click();
  await expect(findText(page, 'The correct answer has changed')).toBeVisible();
  await saveForm(page, 'questions');
  await expect(findText(page, 'Revision 2')).toBeVisible();

  await findButton(page, 'Back').click();
  await findButton(page, /^Models/).click();
  await openSearchResult(page, model.name);
  await findInput(page, 'Retail price (¥)').fill(' ￥４，７８８ ');
  await saveForm(page, 'models');
  await expect(findText(page, '¥4,788')).toBeVisible();

  await expectMemberToSee(/^Correct$/, '¥4,788');
});

test('a save over another editor’s newer one is refused, and the form keeps both changes', async ({
  page,
  editor,
}) => {
  const question = await editor.addRecord('questions', { status: 'draft' });
  await page.goto(`/editor/questions/form/${question.id}`);
  await findInput(page, 'Stem').fill('My stem');
  await updateRecord(editor, 'questions', question, { explanation: 'Their explanation' });

  await findButton(page, 'Save').click();
  await expect(findText(page, 'Not saved: another editor changed this first')).toBeVisible();
  expect(await saveForm(page, 'questions')).toMatchObject({
    stem: 'My stem',
    explanation: 'Their explanation',
  });
});

test('leaving a changed form asks first', async ({ page }) => {
  await page.goto('/editor/brands/form');
  await findInput(page, 'Name').fill('Skylark');
  await findButton(page, 'Back').click();
  await findButton(page, 'Keep editing').click();
  await expect(findInput(page, 'Name')).toHaveValue('Skylark');
});

for (const formPath of [
  'articles/form',
  'guides/form',
  'models/form/dji-mini-4-pro',
  'questions/form/law-airspace-08',
]) {
  test(`leaving ${formPath} untouched does not ask`, async ({ page }) => {
    await page.goto(`/editor/${formPath}`);
    await expect(findButton(page, 'Save')).toBeVisible();
    await findButton(page, 'Back').click();
    await expect(findText(page, /^Save$/)).toBeHidden();
  });
}

test('a form keeps its text through an expired session', async ({ page, editor }) => {
  const question = await editor.addRecord('questions', { status: 'draft' });
  await page.goto(`/editor/questions/form/${question.id}`);
  await findInput(page, 'Stem').fill('My stem');
  await runSql('DELETE FROM sessions WHERE user_id = $1', [editor.id]);
  await findButton(page, 'Save').click();
  await findButton(page.getByRole('dialog'), 'Sign in').click();
  await submitSignInForm(page, editor.email);
  expect(await saveForm(page, 'questions')).toMatchObject({ stem: 'My stem' });
});

test('a form keeps its text when the connection is lost', async ({ page, editor }) => {
  const name = createName();
  await page.goto('/editor/brands/form');
  await findInput(page, 'Name').fill(name);
  await findInput(page, 'Other names for search').fill('云雀，yun que、');
  await goOffline(page);
  await expect(findButton(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  expect(await editor.saveNewRecord(page, 'brands')).toMatchObject({
    name,
    aliases: ['云雀', 'yun que'],
  });
});

test('deleting a model first says that its reviews go with it', async ({ page, editor }) => {
  const { id: modelId } = await editor.addRecord('models');
  await editor.post('/reviews', { modelId, stars: 4 });
  await page.goto(`/editor/models/form/${modelId}`);
  await findButton(page, 'Delete model').click();
  const sheet = page.getByRole('dialog');
  await expect(findText(sheet, 'Reviews')).toBeVisible();
  await findButton(sheet, 'Delete model').click();
  await expect.poll(async () => (await editor.get(`/models/${modelId}`)).status).toBe(404);
});

test('a member who follows a link to the editor area is told that it is for editors', async ({
  secondPage,
}) => {
  await signIn(secondPage, await createMember());
  await secondPage.goto('/editor/models');
  await expect(findText(secondPage, 'For editors only')).toBeVisible();
});
