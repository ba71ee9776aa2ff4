import { findButton, findText, goOffline } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { chooseQuestionScope, chooseSample, openAsEditor, pasteText } from '../support/import';
import { test } from '../support/test';

test('importing questions', async ({ page }) => {
  await openAsEditor(page, '/import/questions');
  await findButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import-source');

  await chooseSample(page, 'faulty.csv');
  await findText(page, 'Line 3').waitFor();
  await captureScreen(page, 'import-refused');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await findText(page, 'Line 8').waitFor();
  await captureScreen(page, 'import-outdated');

  await findButton(page, 'Next').click();
  await findButton(page, 'Import 2 questions').click();
  await captureScreen(page, 'import-defaults');

  await chooseQuestionScope(page);
  const heldCommit = new Promise(resolve => page.route('**/commit', resolve));
  await findButton(page, 'Import 2 questions').click();
  await captureScreen(page, 'import-progress');
  await (await heldCommit).continue();
  await findText(page, '2 questions imported').waitFor();
  await captureScreen(page, 'import-result');
});

test('importing places', async ({ page }) => {
  await openAsEditor(page, '/import/places');
  await chooseSample(page, 'places.csv');
  await findText(page, 'Line 2').waitFor();
  await captureScreen(page, 'import-places');
  await findButton(page, 'Change').click();
  await pasteText(page, '示例航模店 0755-00000001');
  await findText(page, 'No places were found').waitFor();
  await captureScreen(page, 'import-paste-refused');
});

test('exporting questions', async ({ page }) => {
  await openAsEditor(page, '/export/questions');
  await findButton(page, 'Export and share').waitFor();
  await goOffline(page);
  await captureScreen(page, 'import-export-offline');
});
