import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProgressTracker, createQuestions, START_MS } from '../../test/exam-factories';
import { DAY_MS, MINUTE_MS } from '../common/time';
import { listCandidates } from './paper-drawing';
import { getDefaultPaperRule } from './paper-rule';
import { estimateReadiness } from './readiness';

const rule = getDefaultPaperRule('multirotor-vlos', 'standard');
const bank = listCandidates(createQuestions(225), rule);

const getReadiness = (tracker, nowMs = START_MS) =>
  estimateReadiness(bank, rule, tracker.getProgress, nowMs);

test('with few answers it says how many more it needs', () => {
  const tracker = createProgressTracker();
  tracker.answerQuestions(bank.slice(0, 15), true);
  expect(getReadiness(tracker)).toEqual({ status: 'too-few-answers', missingCount: 25 });
});

test('answers from two chapters do not predict the paper', () => {
  const tracker = createProgressTracker();
  tracker.answerQuestions(
    bank.filter(({ chapter }) => chapter === 'law' || chapter === 'manuals'),
    true,
  );
  expect(getReadiness(tracker).status).toBe('too-few-chapters');
});

test('the chapter with the misses is the weakest', () => {
  const tracker = createProgressTracker();
  for (const question of bank.slice(0, 80))
    tracker.answerQuestions([question], question.chapter !== 'weather');
  expect(getReadiness(tracker).chapters[0].chapter).toBe('weather');
});

test('repeating questions that were just seen changes nothing', () => {
  const seen = bank.slice(0, 80);
  fc.assert(
    fc.property(fc.subarray(seen), fc.subarray(seen), (missed, repeated) => {
      const tracker = createProgressTracker();
      for (const question of seen) tracker.answerQuestions([question], !missed.includes(question));
      const expected = getReadiness(tracker);
      tracker.answerQuestions([...repeated, ...repeated], true, START_MS + MINUTE_MS);
      expect(getReadiness(tracker)).toEqual(expected);
    }),
  );
});

test('answers given just after reading them through are not evidence', () => {
  const tracker = createProgressTracker();
  for (const { id } of bank)
    tracker.addEvent({ kind: 'read', questionId: id, revision: 1, timeMs: START_MS });
  tracker.answerQuestions(bank, true, START_MS + MINUTE_MS);
  expect(getReadiness(tracker).status).toBe('too-few-answers');
});

test('correcting the misses on a later day raises the estimate', () => {
  const tracker = createProgressTracker();
  const laterMs = START_MS + 2 * DAY_MS;
  tracker.answerQuestions(bank, false);
  const scoreBefore = getReadiness(tracker, laterMs).score;
  tracker.answerQuestions(bank, true, laterMs);
  expect(getReadiness(tracker, laterMs).score).toBeGreaterThan(scoreBefore);
});

test('a month without study lowers the estimate', () => {
  const tracker = createProgressTracker();
  bank.forEach((question, index) => tracker.answerQuestions([question], index % 3 > 0));
  expect(getReadiness(tracker, START_MS + 30 * DAY_MS).score).toBeLessThan(
    getReadiness(tracker).score,
  );
});

test('a candidate who answers the whole bank correctly at first sight is predicted to pass', () => {
  const tracker = createProgressTracker();
  tracker.answerQuestions(bank, true);
  expect(getReadiness(tracker).lowScore).toBeGreaterThanOrEqual(90);
});

test('a candidate who answers the whole bank wrongly is predicted to fail', () => {
  const tracker = createProgressTracker();
  tracker.answerQuestions(bank, false);
  expect(getReadiness(tracker).score).toBeLessThan(60);
});
