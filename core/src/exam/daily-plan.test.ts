import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProgressTracker, createQuestions, START_MS } from '../../test/exam-factories';
import { DAY_MS, getChinaDate } from '../common/time';
import { countDaysToExam, createDailyPlan, listPlanQuestions } from './daily-plan';

const bank = createQuestions(270);

test("a beginner's plan is 40 unseen questions from every chapter", () => {
  const { unseen } = createDailyPlan(bank, createProgressTracker().getProgress, null, START_MS);
  expect([unseen.length, new Set(unseen.map(question => question.chapter)).size]).toEqual([40, 9]);
});

test('answering the plan completes the day, whatever the verdicts', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions(createDailyPlan(bank, getProgress, null, START_MS).unseen, false);
  expect(createDailyPlan(bank, getProgress, null, START_MS)).toEqual({
    due: [],
    weak: [],
    unseen: [],
    answeredTodayCount: 40,
  });
});

test('a missed question is due the next day, and a known one is not', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions([bank[0]], false);
  answerQuestions([bank[1]], true);
  expect(createDailyPlan(bank, getProgress, null, START_MS + DAY_MS).due).toEqual([bank[0]]);
});

test('a question in the wrong-answer book that is not yet due is weak', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions([bank[0]], false);
  answerQuestions([bank[0]], true, START_MS + 3 * DAY_MS);
  expect(createDailyPlan(bank, getProgress, null, START_MS + 4 * DAY_MS).weak).toEqual([bank[0]]);
});

test('a question whose key was corrected comes first, even on the same day (scenario 15)', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions([bank[1]], true);
  const corrected = { ...bank[1], revision: 2, keyRevision: 2 };
  expect(
    listPlanQuestions(createDailyPlan([bank[0], corrected], getProgress, null, START_MS)),
  ).toEqual([corrected, bank[0]]);
});

test('following the plan covers the bank before any exam date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), dayCount => {
      const { getProgress, answerQuestions } = createProgressTracker();
      const examMs = START_MS + dayCount * DAY_MS;
      for (let nowMs = START_MS; nowMs < examMs; nowMs += DAY_MS) {
        answerQuestions(
          createDailyPlan(bank, getProgress, getChinaDate(examMs), nowMs).unseen,
          true,
          nowMs,
        );
      }
      expect(bank.filter(({ id }) => getProgress(id).answerCount === 0)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['2027-03-11', 10],
  ['2027-03-01', 0],
  ['2027-02-28', null],
])('on 1 March an exam on %s is %s days away', (examDate, expected) => {
  expect(countDaysToExam(examDate, START_MS)).toBe(expected);
});
