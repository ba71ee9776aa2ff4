import { createRandom } from '@hoverbook/core/common/random';
import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { drawPaper } from '@hoverbook/core/exam/paper-drawing';
import { listDefaultPaperRules } from '@hoverbook/core/exam/paper-rule';
import { listPaperQuestionIds } from '@hoverbook/core/exam/predicted-paper';
import { describe, expect, test } from 'vitest';
import { CONTENT_DIRECTORY } from '../../backend/src/content/content-files';
import { readExamContent } from '../../backend/src/exam/content/exam-content-files';

const { questions, predictedPapers } = await readExamContent(CONTENT_DIRECTORY);
const questionsById = new Map(questions.map(question => [question.id, question]));

test.each(listDefaultPaperRules())('the rule $id can be drawn', rule => {
  const getProgress = () => ({ answerCount: 0 });
  expect(drawPaper(questions, rule, getProgress, createRandom(1))).toHaveLength(rule.questionCount);
});

describe.each(LICENCE_CATEGORIES)('the predicted papers of %s', category => {
  const papers = predictedPapers.map(paper =>
    listPaperQuestionIds(paper, category).map(id => questionsById.get(id)),
  );

  test('are three, of 100 questions each', () => {
    expect(papers.map(paper => paper.length)).toEqual([100, 100, 100]);
  });

  test('hold only questions of the category', () => {
    expect(papers.flat().filter(question => !question?.categories.includes(category))).toEqual([]);
  });

  test('overlap only in teaching, which is too small to fill three half papers', () => {
    const otherQuestions = papers.flat().filter(({ chapter }) => chapter !== 'teaching');
    expect(new Set(otherQuestions).size).toBe(otherQuestions.length);
  });
});
