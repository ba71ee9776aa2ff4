import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProgressTracker, createQuestions } from '../../test/exam-factories';
import { createRandom } from '../common/random';
import { groupByChapter } from './chapters';
import { drawPaper, listCandidates } from './paper-drawing';
import { getDefaultPaperRule, listDefaultPaperRules } from './paper-rule';
import { EMPTY_PROGRESS } from './progress';

const bank = createQuestions(900);
const standardRule = getDefaultPaperRule('multirotor-vlos', 'standard');

const drawUnseen = (questions, rule, seed = 1) =>
  drawPaper(questions, rule, () => EMPTY_PROGRESS, createRandom(seed));

const countByChapter = paper =>
  Object.fromEntries([...groupByChapter(paper)].map(([chapter, group]) => [chapter, group.length]));

test('a paper follows the chapter shares', () => {
  expect(countByChapter(drawUnseen(bank, standardRule))).toEqual({
    law: 16,
    systems: 10,
    principles: 22,
    weather: 12,
    planning: 6,
    handling: 15,
    manuals: 4,
    aircraft: 15,
  });
});

test.each([
  ['standard', 50],
  ['exam-day', 20],
])("half of an instructor's %s paper is teaching", (format, expectedCount) => {
  const paper = drawUnseen(bank, getDefaultPaperRule('vtol-instructor', format));
  expect(countByChapter(paper).teaching).toBe(expectedCount);
});

test('综合问答 draws on systems, handling and the aircraft', () => {
  const paper = drawUnseen(bank, getDefaultPaperRule('vtol-vlos', 'oral'));
  expect(Object.keys(countByChapter(paper))).toEqual(['systems', 'handling', 'aircraft']);
});

test('the exam-day format has only single choice', () => {
  const mixedBank = bank.map((question, index) =>
    index % 2 ? { ...question, type: 'multi' } : question,
  );
  const paper = drawUnseen(mixedBank, getDefaultPaperRule('vtol-vlos', 'exam-day'));
  expect(new Set(paper.map(question => question.type))).toEqual(new Set(['single']));
});

test("another category's questions are never drawn", () => {
  expect(
    drawUnseen(
      bank.map(question => ({ ...question, categories: ['vtol-vlos'] })),
      standardRule,
    ),
  ).toBeNull();
});

test('a second paper avoids the questions of the first', () => {
  const { getProgress, answerQuestions } = createProgressTracker();
  const firstPaper = drawUnseen(bank, standardRule);
  answerQuestions(firstPaper, true);
  const secondPaper = drawPaper(bank, standardRule, getProgress, createRandom(1));
  expect(secondPaper.filter(question => firstPaper.includes(question))).toEqual([]);
});

test('any bank gives a full paper without repeats, or none if it is too small', () => {
  const rules = fc.constantFrom(...listDefaultPaperRules());
  fc.assert(
    fc.property(fc.subarray(bank.slice(0, 250)), rules, fc.nat(), (questions, rule, seed) => {
      const expectedCount =
        listCandidates(questions, rule).length < rule.questionCount ? 0 : rule.questionCount;
      expect(new Set(drawUnseen(questions, rule, seed)).size).toBe(expectedCount);
    }),
  );
});
