import { TEST_LOGINS } from '../../dev/test-logins';
import { findButton, findText, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { answerPracticeQuestion, findStem, selectOptions, startMockExam } from '../support/exam';
import { test } from '../support/test';

test('a first practice', async ({ page }) => {
  await page.goto('/exam');
  await findButton(page, 'Multirotor · VLOS').click();
  await captureScreen(page, 'exam-licence');
  await findButton(page, 'Done').click();
  await findButton(page, /^More ways/).click();
  await captureScreen(page, 'exam-practice-modes');
  await findButton(page, /^Multiple choice/).click();
  await answerPracticeQuestion(page, 'correct');
  await findButton(page, 'Next').click();
  await answerPracticeQuestion(page, 'wrong');
  await captureScreen(page, 'exam-practice-multi');
  await findButton(page, 'Report a problem').click();
  await captureScreen(page, 'exam-report');
  await findButton(page, 'Close').click();
  await findButton(page, 'Answer sheet').click();
  await captureScreen(page, 'exam-answer-sheet');
  await findButton(page, 'See summary').click();
  await captureScreen(page, 'exam-practice-summary');
});

test('new question types and search', async ({ page }) => {
  await page.goto('/exam/new');
  await findText(page, 'Calculation drills').waitFor();
  await captureScreen(page, 'exam-new-types');
  await findButton(page, /^Read a figure/).click();
  await answerPracticeQuestion(page, 'wrong');
  await captureScreen(page, 'exam-practice-figure');
  await findButton(page, 'Back').click();
  await findButton(page, /^Endurance/).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'exam-drill');
  await page.goto('/exam/search');
  await page.getByRole('searchbox').fill('120');
  await captureScreen(page, 'exam-search');
});

test('a mock exam', async ({ page }) => {
  await page.goto('/exam/mock/start');
  await findButton(page, 'Start exam').waitFor();
  await captureScreen(page, 'exam-mock-start');
  await startMockExam(page);
  for (let count = 0; count < 6; count++) {
    await findButton(page, 'Next').click();
    await selectOptions(page, 'correct');
  }
  await findButton(page, 'Flag').click();
  await captureScreen(page, 'exam-mock');
  await findButton(page, 'Submit').click();
  await captureScreen(page, 'exam-mock-submit');
  await findButton(page, 'Keep going').click();
  await findButton(page, 'Back').click();
  await captureScreen(page, 'exam-home-running');
});

test('a member with a history', async ({ page }) => {
  await signIn(page, TEST_LOGINS[0]);
  await page.goto('/exam');
  await findText(page, /^Last score/).waitFor();
  await captureScreen(page, 'exam-home', { height: 1500 });
  await findButton(page, /Set exam date/).click();
  await captureScreen(page, 'exam-plan');
  await findButton(page, 'Back').click();
  await findButton(page, /^Wrong-answer book/).click();
  await captureScreen(page, 'exam-wrong-answers');
  await findButton(page, 'Back').click();
  await findButton(page, /^Predicted papers/).click();
  await captureScreen(page, 'exam-predicted-papers');
  await findButton(page, 'Back').click();
  await findButton(page, /^Exam history/).click();
  await captureScreen(page, 'exam-history');
  await findButton(page, /Synced$/)
    .first()
    .click();
  await captureScreen(page, 'exam-result');
  await findButton(page, 'Review wrong answers').click();
  await findStem(page).waitFor();
  await captureScreen(page, 'exam-review');
});
