import { expect, type Page } from '@playwright/test';
import { findButton } from './app';
import { runSql } from './stack';

export const findStem = (page: Page) => page.getByTestId('question-stem').filter({ visible: true });

/** The bank's record of the question that is on screen in English. */
export async function getShownQuestion(page: Page) {
  const stem = await findStem(page).textContent();
  const [row] = await runSql(`SELECT content FROM questions WHERE content #>> '{en,stem}' = $1`, [
    stem,
  ]);
  return row.content;
}

export async function selectOptions(page: Page, outcome: 'correct' | 'wrong') {
  const question = await getShownQuestion(page);
  const { answer, type, en } = question;
  const wrongIndex = [...en.options.keys()].find(index => !answer.includes(index)) ?? 0;
  for (const index of outcome === 'correct' ? answer : [wrongIndex]) {
    const options = page.getByRole(type === 'multi' ? 'checkbox' : 'radio');
    await options.filter({ has: page.getByText(en.options[index], { exact: true }) }).click();
  }
  return question;
}

export async function answerPracticeQuestion(page: Page, outcome: 'correct' | 'wrong') {
  const { type } = await selectOptions(page, outcome);
  if (type === 'multi') await findButton(page, 'Confirm').click();
  await expect(
    page.getByText(outcome === 'correct' ? 'Correct' : 'Incorrect', { exact: true }),
  ).toBeVisible();
}

export async function startMockExam(page: Page, formatName = /^Mock exam/) {
  await page.goto('/exam');
  await findButton(page, /^Mock exam/).click();
  await page.getByRole('radio', { name: formatName }).click();
  await findButton(page, 'Start exam').click();
  await findStem(page).waitFor();
}

export async function submitMockExam(page: Page) {
  await findButton(page, 'Submit').click();
  await findButton(page, 'Submit now').click();
  await page.getByTestId('score').waitFor();
}
