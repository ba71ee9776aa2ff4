import { expect, test } from 'vitest';
import { createProgressTracker, createQuestions, START_MS } from '../../test/exam-factories';
import { applyEvent } from './apply-event';
import { isInWrongAnswerBook, listWrongAnswers } from './wrong-answer-book';

const [first, second] = createQuestions(2);

test.each([
  [[true], false],
  [[false], true],
  [[false, true], true],
  [[false, true, true], false],
  [[false, true, false, true], true],
  [[false, true, true, false], true],
])('after the verdicts %j a question is in the book: %s', (verdicts, expected) => {
  const { getProgress, answerQuestions } = createProgressTracker();
  for (const isCorrect of verdicts) answerQuestions([first], isCorrect);
  expect(isInWrongAnswerBook(getProgress(first.id))).toBe(expected);
});

test('reading the answer twice does not remove a question', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions([first], false);
  const readEvent = { kind: 'read', timeMs: START_MS, revision: 1 };
  expect(
    isInWrongAnswerBook([readEvent, readEvent].reduce(applyEvent, getProgress(first.id))),
  ).toBe(true);
});

test.each([
  ['most-missed', [first, second]],
  ['most-recent', [second, first]],
])('the book sorts by %s', (sort, expected) => {
  const { getProgress, answerQuestions } = createProgressTracker();
  answerQuestions([first, first], false);
  answerQuestions([second], false, START_MS + 1);
  expect(listWrongAnswers([first, second], getProgress, sort)).toEqual(expected);
});
