import { expect, test } from 'vitest';
import {
  createProgressTracker,
  createQuestion,
  createQuestions,
  START_MS,
} from '../../test/exam-factories';
import { createRandom } from '../common/random';
import { listPracticeQuestions } from './practice';
import { createEntries, resumeSession } from './practice-session';

test.each([
  [{ mode: 'in-order' }, ['missed', 'figure', 'scenario']],
  [{ mode: 'chapter', chapter: 'weather' }, ['figure']],
  [{ mode: 'unseen' }, ['figure', 'scenario']],
  [{ mode: 'wrong' }, ['missed']],
  [{ mode: 'wrong', chapter: 'weather' }, []],
  [{ mode: 'bookmarked' }, ['scenario']],
  [{ mode: 'type', type: 'multi' }, ['scenario']],
  [{ mode: 'key-point', keyPointId: 'airspace' }, ['missed']],
  [{ mode: 'new' }, ['figure', 'scenario']],
  [{ mode: 'new', kind: 'figure' }, ['figure']],
  [{ mode: 'search', query: '风向袋' }, ['figure']],
])('the scope %j selects %j', (scope, expectedIds) => {
  const questions = [
    createQuestion({ id: 'missed', yearTag: 2020, keyPointId: 'airspace' }),
    createQuestion({
      id: 'figure',
      yearTag: 2021,
      chapter: 'weather',
      figureId: 'sock',
      stem: '风向袋指向？',
    }),
    createQuestion({ id: 'scenario', yearTag: 2021, type: 'multi', isScenario: true }),
  ];
  const { getProgress, answerQuestions, addEvent } = createProgressTracker();
  answerQuestions([questions[0]], false);
  addEvent({ kind: 'bookmark', questionId: 'scenario', isBookmarked: true });
  const context = { questions, getProgress, nowMs: START_MS, random: createRandom(1) };
  expect(listPracticeQuestions(scope, context).map(({ id }) => id)).toEqual(expectedIds);
});

const bank = createQuestions(5);

/** Resumes a session of the first four questions that was left at the third. */
function resumeWithBank(
  questions,
  { scopeQuestions = questions, isSample = false, answeredCount = 2 } = {},
) {
  const savedEntries = bank.slice(0, 4).map(({ id }, index) => ({
    id,
    revision: 1,
    seed: index,
    selection: index < answeredCount ? [0] : null,
  }));
  const { entries, index } = resumeSession(
    { entries: savedEntries, index: 2 },
    {
      freshEntries: createEntries(scopeQuestions, 9),
      findQuestion: id => questions.find(question => question.id === id),
      isSample,
    },
  );
  return {
    entries,
    ids: entries.map(entry => entry.question.id),
    currentId: entries[index].question.id,
  };
}

test('a session resumes at the same question after an earlier one is retired (scenario 18)', () => {
  expect(resumeWithBank(bank.slice(1)).currentId).toBe('q-2');
});

test('a session resumes at the next question if the current one was retired (scenario 18)', () => {
  expect(resumeWithBank(bank.filter(({ id }) => id !== 'q-2')).currentId).toBe('q-3');
});

test('answered questions stay, and new ones are appended, when the scope has changed', () => {
  expect(resumeWithBank(bank, { scopeQuestions: bank.slice(2) }).ids).toEqual([
    'q-0',
    'q-1',
    'q-2',
    'q-3',
    'q-4',
  ]);
});

test('a random sample keeps its own questions', () => {
  expect(resumeWithBank(bank, { scopeQuestions: [bank[4]], isSample: true }).ids).toEqual([
    'q-0',
    'q-1',
    'q-2',
    'q-3',
  ]);
});

test('a revised question is asked again', () => {
  expect(
    resumeWithBank([{ ...bank[0], revision: 2 }, ...bank.slice(1)]).entries[0].selection,
  ).toBeNull();
});

test('a completed session starts again', () => {
  expect(resumeWithBank(bank.slice(0, 4), { answeredCount: 4 }).currentId).toBe('q-0');
});
