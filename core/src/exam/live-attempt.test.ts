import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuestion, createQuestions, START_MS } from '../../test/exam-factories';
import { createRandom } from '../common/random';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';
import { listAttemptAnswers } from './attempt';
import { advanceClock, getRemainingMs, startClock } from './attempt-clock';
import { finishAttempt, selectOption, startAttempt } from './live-attempt';
import { getDefaultPaperRule } from './paper-rule';
import { isCorrectSelection, scorePaper } from './scoring';

const rule = getDefaultPaperRule('multirotor-vlos', 'standard');
const multi = createQuestion({
  type: 'multi',
  options: ['雷暴', '急流', '雾', '逆温'],
  answer: [0, 2],
});

const createAttempt = (questions, seed = 1) =>
  startAttempt(
    'attempt',
    { rule, predictedPaperId: null, questions },
    START_MS,
    createRandom(seed),
  );

const finishAt = (attempt, timeMs) =>
  finishAttempt(attempt, advanceClock(attempt.sheet.clock, timeMs, 0), timeMs);

test.each([
  [[0, 2], true],
  [[2, 0], true],
  [[0], false],
  [[0, 1, 2], false],
  [[], false],
])('the selection %j of a multiple choice is correct: %s', (selection, expected) => {
  expect(isCorrectSelection(multi, selection)).toBe(expected);
});

test('89.5% neither passes at 90 nor shows as 90', () => {
  const answers = Array.from({ length: 200 }, (_, index) => (index < 179 ? [0] : [1]));
  expect(scorePaper(createQuestions(200), answers, 90)).toMatchObject({ score: 89, passed: false });
});

test('exactly the pass score passes', () => {
  expect(scorePaper(createQuestions(10), Array(7).fill([0]), 70).passed).toBe(true);
});

test('the same choices get the same verdict under every option order (scenario 14)', () => {
  fc.assert(
    fc.property(fc.nat(), fc.subarray(multi.options), (seed, chosenTexts) => {
      const attempt = createAttempt([multi], seed);
      for (const optionIndex of attempt.paper.optionOrders[0]) {
        if (chosenTexts.includes(multi.options[optionIndex]))
          attempt.sheet = selectOption(attempt, optionIndex);
      }
      expect(finishAt(attempt, START_MS).verdicts).toEqual([chosenTexts.join() === '雷暴,雾']);
    }),
    { numRuns: 1000 },
  );
});

test('an attempt that is open at zero is submitted', () => {
  const attempt = createAttempt([multi]);
  attempt.sheet.clock = advanceClock(attempt.sheet.clock, START_MS + HOUR_MS - SECOND_MS, 0);
  expect(finishAt(attempt, START_MS + HOUR_MS).status).toBe('submitted');
});

test('an attempt found after the deadline is expired as of the deadline', () => {
  expect(finishAt(createAttempt([multi]), START_MS + 5 * HOUR_MS)).toMatchObject({
    status: 'expired',
    submittedAt: new Date(START_MS + HOUR_MS).toISOString(),
  });
});

test('blank questions add no answers to the log', () => {
  const attempt = createAttempt(createQuestions(3));
  attempt.sheet = selectOption(attempt, 1);
  expect(listAttemptAnswers(finishAt(attempt, START_MS))).toMatchObject([
    { questionId: 'q-0', isCorrect: false },
  ]);
});

test('no sequence of clock readings increases the time left (scenario 3)', () => {
  const readings = fc.array(
    fc.tuple(fc.integer({ min: -2 * HOUR_MS, max: 2 * HOUR_MS }), fc.nat(MINUTE_MS)),
  );
  fc.assert(
    fc.property(readings, steps => {
      let clock = startClock(60, START_MS);
      for (const [offsetMs, elapsedMs] of steps) {
        const nextClock = advanceClock(clock, START_MS + offsetMs, elapsedMs);
        expect(getRemainingMs(nextClock)).toBeLessThanOrEqual(getRemainingMs(clock));
        clock = nextClock;
      }
    }),
  );
});

test('the countdown keeps running after the clock is set back (scenario 3)', () => {
  const setBack = advanceClock(startClock(60, START_MS), START_MS - HOUR_MS, 0);
  expect(getRemainingMs(advanceClock(setBack, START_MS - 50 * MINUTE_MS, 0))).toBe(50 * MINUTE_MS);
});

test('a clock that is steadily five minutes slow gives the usual time (scenario 3)', () => {
  const slowStartMs = START_MS - 5 * MINUTE_MS;
  const clock = advanceClock(startClock(60, slowStartMs), slowStartMs + MINUTE_MS, MINUTE_MS);
  expect(getRemainingMs(clock)).toBe(59 * MINUTE_MS);
});
