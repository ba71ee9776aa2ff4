import { randomUUID } from 'node:crypto';
import { isCreatable, RESOURCES } from '@hoverbook/core/editor/resources';
import { createRecord, updateRecord } from '../backend/test/editor-records';
import { createImage } from '../backend/test/upload-image';
import { findButton, findText, goOffline, openTab, signIn, submitSignInForm } from './support/app';
import { createMember, runSql } from './support/stack';
import { expect, test } from './support/test';

let editor;
let recordPaths;

const createName = () => `Sample ${randomUUID().slice(0, 8)}`;
const findInput = (page, name) => page.getByRole('textbox', { name, exact: true });

async function addRecord(resource, changes = {}) {
  const record = await createRecord(editor, resource, changes);
  if (record.brandId) recordPaths.push(`/brands/${record.brandId}`);
  recordPaths.push(`/${resource}/${record.id}`);
  return record;
}

/** Saves the open form and returns the record that the server stored. */
async function saveForm(page, resource) {
  const responsePromise = page.waitForResponse(
    response =>
      response.url().includes(`/${resource}`) &&
      ['POST', 'PUT'].includes(response.request().method()),
  );
  await findButton(page, 'Save').click();
  const record = await (await responsePromise).json();
  await expect(findButton(page, 'Save')).toBeHidden();
  return record;
}

async function saveNewRecord(page, resource) {
  const record = await saveForm(page, resource);
  recordPaths.push(`/${resource}/${record.id}`);
  return record;
}

async function chooseOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

async function openSearchResult(page, text) {
  await page.getByRole('searchbox').fill(text);
  await findText(page, text).click();
}

async function addPicture(page) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add (a )?picture/ }).click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test.describe.configure({ mode: 'parallel' });

test.beforeEach(async ({ page }) => {
  recordPaths = [];
  editor = await createMember({ role: 'editor' });
  await signIn(page, editor);
});

// All browser tests share one database.
test.afterEach(async () => {
  for (const path of recordPaths.toReversed()) await editor.delete(path);
});

test('a member’s app shows the key that an editor corrected and the price that they changed', async ({
  page,
  secondPage,
}) => {
  const { stem } = await addRecord('questions', { stem: createName(), answer: [0] });
  const model = await addRecord('models', { name: createName(), retailPriceCny: 5000 });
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

test('the key of a new question follows its option when options are moved and removed', async ({
  page,
}) => {
  await page.goto('/editor/questions/form');
  await page.getByRole('radio', { name: 'Draft' }).click();
  await findInput(page, 'Stem').fill(createName());
  await findInput(page, 'Option B').fill('150米');
  await findInput(page, 'Option C').fill('120米');
  await page.getByRole('radio', { name: 'C is correct' }).click();
  await findButton(page, 'Actions for Option C').click();
  await findButton(page, 'Move up').click();
  await findButton(page, 'Actions for Option A').click();
  await findButton(page, 'Remove').click();
  expect(await saveNewRecord(page, 'questions')).toMatchObject({
    options: ['120米', '150米'],
    answer: [0],
    en: null,
  });
});

test('a save over another editor’s newer one is refused, and the form keeps both changes', async ({
  page,
}) => {
  const question = await addRecord('questions', { status: 'draft' });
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

test('a draft that teaches an outdated rule shows today’s rule until its key is corrected', async ({
  page,
}) => {
  const fields = {
    status: 'draft',
    stem: '微型无人机的空机重量上限是（　）。',
    options: ['7千克', '0.25千克'],
  };
  const question = await addRecord('questions', fields);
  await page.goto(`/editor/questions/form/${question.id}`);
  await expect(findText(page, 'The rule today: micro is under 0.25 kg')).toBeVisible();
  await page.getByRole('radio', { name: 'B is correct' }).click();
  await expect(findText(page, 'The rule today')).toBeHidden();
});

test('an ambiguous number is refused beside its field', async ({ page }) => {
  await page.goto('/editor/paper-rules/form/helicopter-instructor-oral');
  await findInput(page, 'Time (minutes)').fill('1,5');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Enter a number')).toBeVisible();
  await expect(findInput(page, 'Time (minutes)')).toBeFocused();
});

test('leaving a changed form asks first', async ({ page }) => {
  await page.goto('/editor/brands/form');
  await findInput(page, 'Name').fill('Skylark');
  await findButton(page, 'Back').click();
  await findButton(page, 'Keep editing').click();
  await expect(findInput(page, 'Name')).toHaveValue('Skylark');
});

test('leaving an untouched form does not ask', async ({ page }) => {
  for (const resource of RESOURCES.filter(isCreatable)) {
    await page.goto(`/editor/${resource}/form`);
    await expect(findButton(page, 'Save')).toBeVisible();
    await findButton(page, 'Back').click();
    await expect(findText(page, /^Save$/), resource).toBeHidden();
  }
});

test('a form keeps its text through an expired session', async ({ page }) => {
  const question = await addRecord('questions', { status: 'draft' });
  await page.goto(`/editor/questions/form/${question.id}`);
  await findInput(page, 'Stem').fill('My stem');
  await runSql('DELETE FROM sessions WHERE user_id = $1', [editor.id]);
  await findButton(page, 'Save').click();
  await findButton(page.getByRole('dialog'), 'Sign in').click();
  await submitSignInForm(page, editor.email);
  expect(await saveForm(page, 'questions')).toMatchObject({ stem: 'My stem' });
});

test('a form keeps its text when the connection is lost', async ({ page }) => {
  const name = createName();
  await page.goto('/editor/brands/form');
  await findInput(page, 'Name').fill(name);
  await findInput(page, 'Other names for search').fill('云雀，yun que、');
  await goOffline(page);
  await expect(findButton(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  expect(await saveNewRecord(page, 'brands')).toMatchObject({ name, aliases: ['云雀', 'yun que'] });
});

test('a new model is saved with its picture and specs from the dictionary', async ({ page }) => {
  const brand = await addRecord('brands', { name: createName() });
  await page.goto('/editor/models/form');
  await chooseOption(page, 'Brand', brand.name);
  await findInput(page, 'Name').fill(createName());
  await findButton(page, 'Uses: Choose').click();
  await page.getByRole('checkbox', { name: /FPV/ }).click();
  await findButton(page, 'Done').click();
  await addPicture(page);
  await findButton(page, 'Add a spec').click();
  await page.getByRole('radio', { name: /^Max altitude/ }).click();
  await findInput(page, 'Max altitude (m)').fill('４,０００');
  await expect(page.getByRole('progressbar')).toBeHidden();
  expect(await saveNewRecord(page, 'models')).toMatchObject({
    brandId: brand.id,
    specs: { ceilingM: 4000 },
    images: [expect.stringContaining('/media/uploads/')],
  });
});

test('an article’s preview renders its Markdown', async ({ page }) => {
  await page.goto('/editor/articles/form');
  await findInput(page, 'Text').fill('Stay below **120 metres**.');
  await findButton(page, 'Preview').click();
  await expect(findText(page, 'Stay below 120 metres.')).toBeVisible();
});

test('a place typed in Amap’s coordinates is stored in WGS-84', async ({ page }) => {
  const place = await addRecord('places', { city: '拉萨', lat: 29.6, lng: 91.1 });
  await page.goto(`/editor/places/form/${place.id}`);
  await findInput(page, 'Latitude').fill('２９．６５');
  await findInput(page, 'Longitude').fill('91.12');
  await chooseOption(page, 'Coordinates come from', 'GCJ-02');
  expect(await saveForm(page, 'places')).toMatchObject({
    lat: expect.closeTo(29.6527, 3),
    lng: expect.closeTo(91.1185, 3),
  });
});

test('a guide’s checklist can be extended and reordered', async ({ page }) => {
  const guide = await addRecord('guides', { aircraft: ['helicopter'], levels: ['bvlos'] });
  await page.goto(`/editor/guides/form/${guide.id}`);
  await findButton(page, 'Add a check').click();
  await findInput(page, 'Check').fill('桨叶完好');
  await findButton(page, 'Actions for 桨叶完好').click();
  await findButton(page, 'Move up').click();
  const { checklist } = await saveForm(page, 'guides');
  expect(checklist).toEqual([
    { id: expect.any(String), text: { zh: '桨叶完好', en: '' } },
    ...guide.checklist,
  ]);
});

for (const resource of [
  'questions',
  'key-points',
  'guides',
  'predicted-papers',
  'models',
  'articles',
]) {
  test(`saving shipped ${resource} from an untouched form changes nothing`, async ({ page }) => {
    const { items } = (await editor.get(`/editor/${resource}`)).body;
    const { id } = items.find(item => item.title.en !== '');
    const { body: stored } = await editor.get(`/editor/${resource}/${id}`);
    await page.goto(`/editor/${resource}/form/${id}`);
    expect(await saveForm(page, resource)).toEqual(stored);
  });
}

test('a resolved question leaves the queue', async ({ page }) => {
  const { id: questionId, stem } = await addRecord('questions', { stem: createName() });
  await editor.post('/question-reports', {
    id: randomUUID(),
    questionId,
    revision: 1,
    reason: 'typo',
    text: '',
  });
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto('/editor/reported-questions');
  const card = page.getByTestId('reported-question').filter({ hasText: stem });
  await findButton(card, 'Resolve').click();
  await expect(card).toBeHidden();
});

test('deleting a model first says that its reviews go with it', async ({ page }) => {
  const { id: modelId } = await addRecord('models');
  await editor.post('/reviews', { modelId, stars: 4 });
  await page.goto(`/editor/models/form/${modelId}`);
  await findButton(page, 'Delete model').click();
  const sheet = page.getByRole('dialog');
  await expect(findText(sheet, 'Reviews')).toBeVisible();
  await findButton(sheet, 'Delete model').click();
  await expect.poll(async () => (await editor.get(`/models/${modelId}`)).status).toBe(404);
});

test('an editor removes a false price report', async ({ page }) => {
  const model = await addRecord('models', { name: createName() });
  const member = await createMember();
  await member.post('/purchase-prices', {
    modelId: model.id,
    priceCny: 1511,
    purchasedOn: '2026-01-01',
  });
  await page.goto('/editor/price-reports');
  await findButton(page, 'Choose a model').click();
  await openSearchResult(page.getByRole('dialog'), model.name);
  await expect(findButton(page, 'Delete')).toHaveCount(1);
  await findButton(page, 'Delete').click();
  await findButton(page.getByRole('dialog'), 'Delete').click();
  await expect(findText(page, 'No price reports')).toBeVisible();
});

test('an editor removes a member’s comment', async ({ page }) => {
  const member = await createMember();
  const { body: post } = await member.post('/posts', { text: createName() });
  await member.post('/comments', { postId: post.id, text: 'Buy followers' });
  await page.goto(`/posts/${post.id}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await findButton(page.getByRole('dialog'), 'Delete').click();
  await expect(findText(page, 'Buy followers')).toBeHidden();
});

test('a member who follows a link to the editor area is told that it is for editors', async ({
  secondPage,
}) => {
  await signIn(secondPage, await createMember());
  await secondPage.goto('/editor/models');
  await expect(findText(secondPage, 'For editors only')).toBeVisible();
});
