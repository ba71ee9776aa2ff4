import { MINUTE_MS } from '@hoverbook/core/common/time';
import { findButton, findText, goOffline, openTab, signIn } from './support/app';
import {
  answerPracticeQuestion,
  findStem,
  getShownQuestion,
  selectOptions,
  startMockExam,
  submitMockExam,
} from './support/exam';
import { createMember, runSql } from './support/stack';
import { expect, test } from './support/test';

const START_MS = Date.parse('2027-03-01T09:00:00+08:00');

async function reopenAppAt(page, timeMs: number) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(timeMs);
  await page.goto('/exam');
}

async function answerFirstMockQuestion(page) {
  await page.clock.setSystemTime(START_MS);
  await startMockExam(page);
  await selectOptions(page, 'correct');
  await findButton(page, 'Next').click();
  await expect(findText(page, 'Question 2 of 100')).toBeVisible();
}

async function swipeLeftFromOption(page) {
  await findStem(page).waitFor();
  const { y } = await page.locator('[aria-checked]:visible').first().boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(findText(page, /^Question 2 of/)).toBeVisible();
}

test('acceptance 5: a mock reopened before its deadline resumes with the timer running', async ({
  page,
}) => {
  await answerFirstMockQuestion(page);
  await reopenAppAt(page, START_MS + 25 * MINUTE_MS);

  await expect(findText(page, '1 of 100 answered')).toBeVisible();
  await findButton(page, 'Resume').click();
  await findStem(page).waitFor();
  const timer = page.getByRole('timer');
  await expect(timer).toHaveText(/^3\d:\d\d$/);
  await expect(timer).not.toHaveText(await timer.textContent());
});

test('acceptance 5: a mock reopened after its deadline is expired and scored', async ({ page }) => {
  await answerFirstMockQuestion(page);
  await reopenAppAt(page, START_MS + 90 * MINUTE_MS);

  await findButton(page, 'See the result').click();
  await expect(findText(page, 'Expired')).toBeVisible();
  await expect(page.getByTestId('score')).toHaveText('1');
});

test('acceptance 6: a question answered wrongly, then correctly twice, leaves the wrong-answer book', async ({
  page,
}) => {
  await page.goto('/exam');
  await findButton(page, 'In order').click();
  await answerPracticeQuestion(page, 'wrong');
  await findButton(page, 'Back').click();
  await findButton(page, /^Wrong-answer book, 1,/).click();

  for (const progressText of ['0 of 2 in a row', '1 of 2 in a row']) {
    await expect(findText(page, progressText)).toBeVisible();
    await findButton(page, 'Drill it').click();
    await answerPracticeQuestion(page, 'correct');
    await findButton(page, 'Back').click();
  }
  await expect(findText(page, 'No wrong answers')).toBeVisible();
});

test('acceptance 7: practice works when the Exam tab is first opened offline', async ({ page }) => {
  const lastBankPage = page.waitForResponse(
    async response =>
      response.url().includes('/study-content/changes') &&
      response.request().method() === 'GET' &&
      !(await response.json()).hasMore,
  );
  await page.goto('/me');
  await lastBankPage;
  await goOffline(page);
  await openTab(page, 'Exam');
  await findButton(page, /^Weather/).click();
  await answerPracticeQuestion(page, 'correct');

  await expect(findText(page, 'You are offline')).toBeVisible();
  await expect(findText(page, (await getShownQuestion(page)).en.explanation)).toBeVisible();
});

test('a member finds the finished mock on the server and on another phone', async ({
  page,
  secondPage,
}) => {
  const member = await createMember();
  await signIn(page, member);
  await startMockExam(page, /^Comprehensive Q&A/);
  await selectOptions(page, 'correct');
  await submitMockExam(page);

  await expect
    .poll(async () => (await member.get('/attempts')).body.items)
    .toMatchObject([{ score: 10, status: 'submitted' }]);
  await signIn(secondPage, member);
  await secondPage.goto('/exam/history');
  await findButton(secondPage, /Synced$/).click();
  await expect(secondPage.getByTestId('score')).toHaveText('10');
});

test('changing the time zone leaves the time left unchanged (scenario 3)', async ({
  page,
  browser,
  baseURL,
}) => {
  await answerFirstMockQuestion(page);
  const storageState = await page.context().storageState({ indexedDB: true });
  const abroadPage = await browser.newPage({ baseURL, storageState, timezoneId: 'Europe/London' });
  await reopenAppAt(abroadPage, START_MS + 25 * MINUTE_MS);

  await expect(abroadPage.getByRole('timer')).toHaveText(/^3\d:\d\d$/);
  await abroadPage.close();
});

test('neither going back nor a link reopens a submitted mock (scenario 11)', async ({ page }) => {
  await startMockExam(page);
  await submitMockExam(page);
  await findButton(page, 'Back').click();
  await expect(findText(page, 'Last score 0')).toBeVisible();

  await page.goto('/exam/mock');
  await expect(findText(page, 'No mock exam is running')).toBeVisible();
});

test('a link with a category selects that licence', async ({ page }) => {
  await page.goto('/exam?category=vtol-bvlos');
  await expect(findButton(page, 'VTOL · BVLOS')).toBeVisible();
});

test('an exam date is counted down on Exam home', async ({ page }) => {
  await page.clock.setSystemTime(START_MS);
  await page.goto('/exam');
  await findButton(page, /Set exam date/).click();
  await findButton(page, /^Exam date/).click();
  await page.locator('input[type=date]').fill('2027-03-11');
  await findButton(page, 'Done').click();
  await findButton(page, 'Back').click();

  await expect(findText(page, 'Exam in 10 days')).toBeVisible();
});

test('automatic advance follows a right answer but never a wrong one', async ({ page }) => {
  await page.clock.install();
  await page.goto('/exam/practice/type?type=single');
  await findButton(page, 'Question settings').click();
  await page.getByRole('switch', { name: 'Move on after a right answer' }).click();
  await findButton(page, 'Close').click();
  await selectOptions(page, 'correct');
  await expect(findText(page, /^Question 2 of/)).toBeVisible();

  await answerPracticeQuestion(page, 'wrong');
  await page.clock.runFor(5000);
  await expect(findText(page, /^Question 2 of/)).toBeVisible();
});

test('the explanation stays hidden until the question is answered', async ({ page }) => {
  await page.goto('/exam/practice/in-order');
  await expect(findText(page, (await getShownQuestion(page)).en.explanation)).toBeHidden();
});

test('the hidden explanation adds nothing to the scrollable height', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/exam/practice/type?type=judge');
  const scrollView = page.locator('[tabindex="0"]').filter({ has: findStem(page) });

  expect(await scrollView.evaluate(view => view.scrollHeight - view.clientHeight)).toBe(0);
});

test('a wrong answer scrolls its explanation into view on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/exam/practice/new?kind=figure');
  await answerPracticeQuestion(page, 'wrong');

  await expect(findText(page, (await getShownQuestion(page)).en.explanation)).toBeInViewport();
});

test('the Tab key skips the hidden explanation and the next question', async ({ page }) => {
  await page.goto('/exam/practice/type?type=single');
  await expect(page.getByTestId('question-stem')).toHaveCount(2);
  await page.getByRole('radio').last().press('Tab');

  await expect(findButton(page, /bookmark/i)).toBeFocused();
});

test('a swipe that starts on an option moves on without answering', async ({ page }) => {
  await page.goto('/exam/practice/type?type=single');
  await swipeLeftFromOption(page);
  await findButton(page, 'Answer sheet').click();

  await expect(findButton(page, 'Question 1, Blank')).toBeVisible();
  await expect(findButton(page, 'Question 2, Blank')).toBeVisible();
});

test('a swipe that starts on an option answers nothing in a mock', async ({ page }) => {
  await startMockExam(page);
  await swipeLeftFromOption(page);
  await findButton(page, 'Answer sheet').click();

  await expect(findButton(page, 'Question 1, Blank')).toBeVisible();
  await expect(findButton(page, 'Question 2, Blank')).toBeVisible();
});

test('a question switches to Chinese while the app stays in English', async ({ page }) => {
  await page.goto('/exam/practice/in-order');
  const question = await getShownQuestion(page);
  await findButton(page, 'Show the question in Chinese').click();

  await expect(findStem(page)).toHaveText(question.stem);
  await expect(findButton(page, 'Next')).toBeVisible();
});

test('a problem reported offline reaches the editors when the network returns', async ({
  page,
}) => {
  await page.goto('/exam/practice/read');
  await findStem(page).waitFor();
  await goOffline(page);
  await findButton(page, 'Report a problem').click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Reported from the airfield');
  await findButton(page, 'Send to the editors').click();
  await expect(findText(page, 'It will be sent when you are online')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => runSql(`SELECT FROM question_reports WHERE text = 'Reported from the airfield'`))
    .toHaveLength(1);
});

test('a predicted paper shows its best score after it is sat', async ({ page }) => {
  await page.goto('/exam/predicted-papers');
  await findButton(page, 'Sit timed').first().click();
  await selectOptions(page, 'correct');
  await submitMockExam(page);
  await findButton(page, 'Back').click();

  await expect(findText(page, 'Best 1 · Not passed')).toBeVisible();
});

test('one tap opens the wrong answers, unclipped at 320 wide in the largest text (scenario 19)', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startMockExam(page);
  await findButton(page, 'Question settings').click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await findButton(page, 'Close').click();
  const question = await selectOptions(page, 'wrong');
  await submitMockExam(page);
  await findButton(page, 'Review wrong answers').click();

  await expect(findStem(page)).toHaveText(question.en.stem);
  const clippedTexts = await page
    .locator('[dir=auto]:visible')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map(element => element.textContent),
    );
  expect(clippedTexts).toEqual([]);
});
