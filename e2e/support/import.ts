import type { Page } from '@playwright/test';
import { getSamplePath } from '../../backend/test/import-files';
import { chooseFiles, chooseOption, findButton, signIn } from './app';
import { createMember } from './stack';

export async function openAsEditor(page: Page, path: string) {
  await signIn(page, await createMember({ role: 'editor' }));
  await page.goto(path);
}

/** A preview starts a process, which on a busy machine outlasts the timeout of one action. */
const waitForPreviewResponse = (page: Page) =>
  page.waitForResponse(/\/imports(\?|\/text)/, { timeout: 0 });

export async function chooseSample(page: Page, fileName: string) {
  const response = waitForPreviewResponse(page);
  await chooseFiles(page, 'Choose a file', getSamplePath(fileName));
  await response;
}

export async function pasteText(page: Page, text: string) {
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await page.getByRole('textbox').fill(text);
  const response = waitForPreviewResponse(page);
  await findButton(page, 'Preview').click();
  await response;
}

/** No other test studies this category, so the imported questions do not disturb them. */
export async function chooseQuestionScope(page: Page) {
  await findButton(page, /^Licence categories:/).click();
  await page.getByRole('checkbox', { name: 'Helicopter · Instructor' }).click();
  await findButton(page, 'Done').click();
  await chooseOption(page, 'Chapter', 'Drone systems');
}
