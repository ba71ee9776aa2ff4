import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { expect, test } from 'vitest';
import { CONTENT_DIRECTORY } from '../../backend/src/content/content-files';
import { readExamContent } from '../../backend/src/exam/content/exam-content-files';

const { questions, keyPoints, summaries, ruleChanges, figures, guides } =
  await readExamContent(CONTENT_DIRECTORY);

const collectValues = (items, field) => new Set(items.map(item => item[field]).filter(Boolean));

test('there are at least 80 key points', () => {
  expect(collectValues(keyPoints, 'id').size).toBeGreaterThanOrEqual(80);
});

test('every question and rule change links to an existing key point', () => {
  const keyPointIds = collectValues(keyPoints, 'id');
  const items = [...questions, ...ruleChanges];
  expect(items.filter(({ keyPointId }) => !keyPointIds.has(keyPointId))).toEqual([]);
});

test('the figures are exactly those that questions, key points and guides use', () => {
  const usedIds = collectValues([...questions, ...keyPoints, ...guides], 'figureId');
  expect(collectValues(figures, 'id')).toEqual(usedIds);
});

test('every key point and summary has a body in both languages', () => {
  expect([...keyPoints, ...summaries].filter(({ body }) => !body.zh || !body.en)).toEqual([]);
});

test('every figure with Chinese labels has English ones', () => {
  const untranslatedFigures = figures.filter(
    ({ svg }) => /\p{Script=Han}/u.test(svg) && !svg.includes('systemLanguage="en"'),
  );
  expect(untranslatedFigures.map(({ id }) => id)).toEqual([]);
});

test.each(LICENCE_CATEGORIES)('%s has a summary for each of its chapters', category => {
  const listChapters = items =>
    collectValues(
      items.filter(({ categories }) => categories.includes(category)),
      'chapter',
    );
  expect(listChapters(summaries)).toEqual(listChapters(questions));
});
