import { readFile } from 'node:fs/promises';
import { chooseOption, findButton, findText, signIn } from './support/app';
import { chooseQuestionScope, chooseSample, openAsEditor, pasteText } from './support/import';
import { createMember } from './support/stack';
import { expect, test } from './support/test';

async function downloadText(page, buttonName) {
  const download = page.waitForEvent('download');
  await findButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an editor imports a bank and a member’s app shows it', async ({ page, secondPage }) => {
  await signIn(secondPage, await createMember());
  await openAsEditor(page, '/import/questions');
  await chooseSample(page, 'handout.docx');
  await findButton(page, 'Next').click();
  await chooseQuestionScope(page);
  await findButton(page, 'Import 5 questions').click();
  await expect(findText(page, '5 questions imported')).toBeVisible();

  await secondPage.goto('/exam?category=helicopter-instructor');
  await findButton(secondPage, 'Search questions').click();
  await secondPage.getByRole('searchbox').fill('小周的飞机');
  await expect(findText(secondPage, '小周的飞机平飞速度<100km/h')).toBeVisible();
});

test('the preview opens on what is refused, with line and cause', async ({ page }) => {
  await openAsEditor(page, '/import/questions');
  await chooseSample(page, 'faulty.csv');
  const entry = page.getByTestId('import-entry').filter({ hasText: 'Line 3' });
  await expect(entry).toContainText('The answer "D" is not among the options');
});

test('pasted text is still there after its preview', async ({ page }) => {
  const text = '1.气压的单位是什么？\nA.百帕\nB.毫安';
  await openAsEditor(page, '/import/questions');
  await pasteText(page, text);
  await findButton(page, 'Change').click();
  await expect(page.getByRole('textbox')).toHaveValue(text);
});

test('an import whose response is lost can be tried again', async ({ page }) => {
  await openAsEditor(page, '/import/places');
  await chooseOption(page, 'Kind of place', 'Repair shop');
  await pasteText(
    page,
    '名称,电话,城市,地址,纬度,经度\n示例塞上维修站,0952-0000001,石嘴山,示例路1号,39.01,106.38',
  );
  await findButton(page, 'Next').click();
  await chooseOption(page, 'Coordinate system', 'GPS');
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/commit', dropResponse, { times: 1 });

  await findButton(page, 'Import 1 place').click();
  await findText(page, 'Check your network').waitFor();
  await findButton(page, 'Import 1 place').click();
  await expect(findText(page, '1 place imported')).toBeVisible();
});

test('an editor exports one chapter', async ({ page }) => {
  await openAsEditor(page, '/export/questions');
  await chooseOption(page, 'Chapter', 'Weather');
  await chooseOption(page, 'Format', 'CSV file');
  const chapterCells = (await downloadText(page, 'Export and share')).match(/"(航空气象|教学法)"/g);
  expect(new Set(chapterCells)).toEqual(new Set(['"航空气象"']));
});

test('a template comes in the app’s language', async ({ page }) => {
  await openAsEditor(page, '/import/places');
  expect(await downloadText(page, 'CSV file')).toContain(',Name,Phone,');
});
