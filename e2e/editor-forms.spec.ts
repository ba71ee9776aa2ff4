import { chooseOption, findButton, findInput, findText } from './support/app';
import { addPicture, createName, saveForm, test } from './support/editor';
import { expect } from './support/test';

test('the key of a new question follows its option when options are moved and removed', async ({
  page,
  editor,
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
  expect(await editor.saveNewRecord(page, 'questions')).toMatchObject({
    options: ['120米', '150米'],
    answer: [0],
    en: null,
  });
});

test('a draft that teaches an outdated rule shows today’s rule until its key is corrected', async ({
  page,
  editor,
}) => {
  const fields = {
    status: 'draft',
    stem: '微型无人机的空机重量上限是（　）。',
    options: ['7千克', '0.25千克'],
  };
  const question = await editor.addRecord('questions', fields);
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

test('a new model is saved with its picture and specs from the dictionary', async ({
  page,
  editor,
}) => {
  const brand = await editor.addRecord('brands', { name: createName() });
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
  expect(await editor.saveNewRecord(page, 'models')).toMatchObject({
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

test('a place typed in Amap’s coordinates is stored in WGS-84', async ({ page, editor }) => {
  const place = await editor.addRecord('places', { city: '拉萨', lat: 29.6, lng: 91.1 });
  await page.goto(`/editor/places/form/${place.id}`);
  await findInput(page, 'Latitude').fill('２９．６５');
  await findInput(page, 'Longitude').fill('91.12');
  await chooseOption(page, 'Coordinates come from', 'GCJ-02');
  expect(await saveForm(page, 'places')).toMatchObject({
    lat: expect.closeTo(29.6527, 3),
    lng: expect.closeTo(91.1185, 3),
  });
});

test('a new place takes its coordinates and city from the pin', async ({ page, editor }) => {
  await page.goto('/editor/places/form');
  await findInput(page, 'Name').fill(createName());
  await findInput(page, 'Phone').fill('000-0000-0001');
  await findInput(page, 'Address').fill('示例路1号');
  await findButton(page, 'Pin on the map: Choose').click();
  await findButton(page, 'Use this spot').click();
  expect(await editor.saveNewRecord(page, 'places')).toMatchObject({
    city: '北京市',
    lat: expect.closeTo(39.907, 2),
    lng: expect.closeTo(116.397, 2),
  });
});

test('a guide’s checklist can be extended and reordered', async ({ page, editor }) => {
  const guide = await editor.addRecord('guides', { aircraft: ['helicopter'], levels: ['bvlos'] });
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
  test(`saving shipped ${resource} from an untouched form changes nothing`, async ({
    page,
    editor,
  }) => {
    const { items } = (await editor.get(`/editor/${resource}`)).body;
    const { id } = items.find(item => item.title.en !== '');
    const { body: stored } = await editor.get(`/editor/${resource}/${id}`);
    await page.goto(`/editor/${resource}/form/${id}`);
    expect(await saveForm(page, resource)).toEqual(stored);
  });
}
