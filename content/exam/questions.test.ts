import { runInNewContext } from 'node:vm';
import { AIRCRAFT_TYPES, LICENCE_CATEGORIES, splitCategory } from '@hoverbook/core/exam/categories';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { CONTENT_DIRECTORY, readYamlFile } from '../../backend/src/content/content-files';
import { readExamContent } from '../../backend/src/exam/content/exam-content-files';

const MAX_SIMILARITY = 0.6;

const { questions } = await readExamContent(CONTENT_DIRECTORY);
const readExamFile = name => readYamlFile(`${CONTENT_DIRECTORY}/exam/${name}`, z.any());

const singleChoiceQuestions = questions.filter(({ type }) => type === 'single');
const findIds = predicate => questions.filter(predicate).map(({ id }) => id);
const getShare = (items, predicate) => items.filter(predicate).length / items.length;
const getTexts = (question, language) => (language === 'zh' ? question : question.en);
const listScope = ({ categories }, part) =>
  [...new Set(categories.map(category => splitCategory(category)[part]))].join();

describe('size', () => {
  test.each([
    [1200, 'in all', () => true],
    [
      800,
      'for every category',
      ({ categories }) => categories.length === LICENCE_CATEGORIES.length,
    ],
    [150, 'on the law', ({ chapter }) => chapter === 'law'],
    [60, 'particular to BVLOS', question => listScope(question, 'level') === 'bvlos,instructor'],
    [60, 'on teaching', ({ chapter }) => chapter === 'teaching'],
    [100, 'of 2027', ({ yearTag }) => yearTag === 2027],
    [40, 'of 2027 with a figure', ({ yearTag, figureId }) => yearTag === 2027 && figureId],
  ])('there are at least %i questions %s', (minimum, _description, predicate) => {
    expect(findIds(predicate).length).toBeGreaterThanOrEqual(minimum);
  });

  test.each(AIRCRAFT_TYPES)('at least 60 questions are particular to %s', aircraft => {
    const ids = findIds(question => listScope(question, 'aircraft') === aircraft);
    expect(ids.length).toBeGreaterThanOrEqual(60);
  });

  test('every listed topic has a question', async () => {
    const coveredTopics = new Set(questions.map(({ topic }) => topic));
    const topics = Object.keys(await readExamFile('topics.yaml'));
    expect(topics.filter(topic => !coveredTopics.has(topic))).toEqual([]);
  });
});

describe('keys', () => {
  test('about 80% of the questions are single choice with three options', () => {
    const isExamStyle = ({ type, options }) => type === 'single' && options.length === 3;
    expect(getShare(questions, isExamStyle)).toBeCloseTo(0.8, 1);
  });

  test.each([0, 1, 2])('index %i holds 28-39% of the single-choice keys', index => {
    const share = getShare(singleChoiceQuestions, ({ answer }) => answer[0] === index);
    expect(share).toBeGreaterThanOrEqual(0.28);
    expect(share).toBeLessThanOrEqual(0.39);
  });

  test.each(['zh', 'en'])('in %s the key is the one longest option in at most 40%', language => {
    const isKeyLongest = question => {
      const { options } = getTexts(question, language);
      const key = options[question.answer[0]];
      return options.every(option => option === key || option.length < key.length);
    };
    expect(getShare(singleChoiceQuestions, isKeyLongest)).toBeLessThanOrEqual(0.4);
  });

  test('40-60% of the true/false statements are true', () => {
    const statements = questions.filter(({ type }) => type === 'judge');
    const share = getShare(statements, ({ answer }) => answer[0] === 0);
    expect(share).toBeGreaterThanOrEqual(0.4);
    expect(share).toBeLessThanOrEqual(0.6);
  });
});

describe('calculations', async () => {
  const calculations = await readExamFile('calculations.yaml');
  const { sqrt, sin, cos, tan, PI: pi } = Math;

  test('each expression gives its stated value, within rounding', () => {
    const mismatches = calculations.filter(({ expression, value }) => {
      const result = runInNewContext(expression.replaceAll('^', '**'), { sqrt, sin, cos, tan, pi });
      return !(Math.abs(result - value) <= Math.abs(value) * 0.015);
    });
    expect(mismatches).toEqual([]);
  });

  test('each stated value is printed in the key of its question', () => {
    const mismatches = calculations.filter(({ questionId, value }) => {
      const { options, answer } = questions.find(({ id }) => id === questionId);
      const printedNumbers = (options[answer[0]].match(/\d+(\.\d+)?/g) ?? []).map(Number);
      return !printedNumbers.includes(Math.abs(value));
    });
    expect(mismatches).toEqual([]);
  });
});

describe('text', () => {
  test('every question has its stem, options and explanation in both languages', () => {
    const isComplete = ({ en, options, explanation }) =>
      explanation && en?.stem && en.explanation && en.options.length === options.length;
    expect(findIds(question => !isComplete(question))).toEqual([]);
  });

  test('no explanation names an option by its letter', () => {
    const letterPattern =
      /(选项?|答案[是为]?)\s*[A-D](?![A-Za-z类])|[A-D]\s*选?项|\b(option|answer) [A-D]\b/;
    expect(
      findIds(({ explanation, en }) => letterPattern.test(explanation + en.explanation)),
    ).toEqual([]);
  });

  test('every law question cites its source', () => {
    expect(findIds(({ chapter, source }) => chapter === 'law' && !source)).toEqual([]);
  });
});

describe('duplicates', () => {
  function collectBigrams({ stem, options, answer }) {
    const text = [stem, ...answer.map(index => options[index])].join('').replace(/[\p{P}\s]/gu, '');
    return new Set(Array.from(text.slice(1), (character, index) => text[index] + character));
  }

  function getJaccardSimilarity(left, right) {
    let sharedCount = 0;
    for (const bigram of left) if (right.has(bigram)) sharedCount++;
    return sharedCount / (left.size + right.size - sharedCount);
  }

  test('ids are unique', () => {
    expect(new Set(questions.map(({ id }) => id)).size).toBe(questions.length);
  });

  test('no two questions have the same or nearly the same stem and key', () => {
    const entries = questions.map(question => ({
      id: question.id,
      bigrams: collectBigrams(question),
    }));
    const similarPairs = entries.flatMap((left, index) =>
      entries
        .slice(index + 1)
        .filter(right => getJaccardSimilarity(left.bigrams, right.bigrams) > MAX_SIMILARITY)
        .map(right => [left.id, right.id]),
    );
    expect(similarPairs).toEqual([]);
  });
});
