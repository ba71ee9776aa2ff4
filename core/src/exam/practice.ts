import * as z from 'zod';
import { type Random, shuffleItems } from '../common/random';
import { CHAPTERS } from './chapters';
import { createDailyPlan, listPlanQuestions } from './daily-plan';
import { type GetProgress, hasChangedKey } from './progress';
import { type Question, QUESTION_TYPES } from './question';
import { searchQuestions } from './question-search';
import { listWrongAnswers } from './wrong-answer-book';

export const RANDOM_PRACTICE_COUNT = 50;
export const MOST_MISSED_COUNT = 20;

export const NEW_QUESTION_KINDS = ['rule', 'figure', 'scenario'] as const;
export type NewQuestionKind = (typeof NEW_QUESTION_KINDS)[number];

const chapterSchema = z.enum(CHAPTERS);

/** What to practise. All values are strings because they are also the parameters of a link. */
export const practiceScopeSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.enum(['plan', 'in-order', 'random', 'unseen', 'bookmarked', 'most-missed', 'changed']),
  }),
  z.object({ mode: z.literal('chapter'), chapter: chapterSchema }),
  z.object({ mode: z.enum(['wrong', 'read']), chapter: chapterSchema.optional() }),
  z.object({ mode: z.literal('type'), type: z.enum(QUESTION_TYPES) }),
  z.object({ mode: z.literal('key-point'), keyPointId: z.string() }),
  z.object({ mode: z.literal('new'), kind: z.enum(NEW_QUESTION_KINDS).optional() }),
  z.object({ mode: z.literal('paper'), paperId: z.string() }),
  z.object({ mode: z.literal('search'), query: z.string() }),
]);
export type PracticeScope = z.infer<typeof practiceScopeSchema>;

export interface PracticeContext {
  /** The questions of the chosen category, in syllabus order. */
  questions: Question[];
  listPaperQuestions(paperId: string): Question[];
  getProgress: GetProgress;
  examDate: string | null;
  nowMs: number;
  random: Random;
}

/** The latest year in the bank rather than on the calendar, so it never empties on 1 January. */
export function getLatestYear(questions: readonly Question[]): number {
  return questions.reduce((year, question) => Math.max(year, question.yearTag), 0);
}

function getNewQuestionKind({ figureId, isScenario }: Question): NewQuestionKind {
  if (figureId) return 'figure';
  return isScenario ? 'scenario' : 'rule';
}

export function listNewQuestions(
  questions: readonly Question[],
  kind?: NewQuestionKind,
): Question[] {
  const year = getLatestYear(questions);
  return questions.filter(
    question => question.yearTag === year && (!kind || getNewQuestionKind(question) === kind),
  );
}

export function listPracticeQuestions(scope: PracticeScope, context: PracticeContext): Question[] {
  const { getProgress } = context;
  const chapter = 'chapter' in scope ? scope.chapter : undefined;
  const questions = context.questions.filter(question => !chapter || question.chapter === chapter);
  switch (scope.mode) {
    case 'in-order':
    case 'chapter':
    case 'read':
      return questions;
    case 'plan':
      return listPlanQuestions(
        createDailyPlan(questions, getProgress, context.examDate, context.nowMs),
      );
    case 'random':
      return shuffleItems(context.random, questions).slice(0, RANDOM_PRACTICE_COUNT);
    case 'unseen':
      return questions.filter(({ id }) => getProgress(id).answerCount === 0);
    case 'bookmarked':
      return questions.filter(({ id }) => getProgress(id).isBookmarked);
    case 'changed':
      return questions.filter(question => hasChangedKey(question, getProgress(question.id)));
    case 'wrong':
      return listWrongAnswers(questions, getProgress, 'most-missed');
    case 'most-missed':
      return listWrongAnswers(questions, getProgress, 'most-missed').slice(0, MOST_MISSED_COUNT);
    case 'type':
      return questions.filter(({ type }) => type === scope.type);
    case 'key-point':
      return questions.filter(({ keyPointId }) => keyPointId === scope.keyPointId);
    case 'new':
      return listNewQuestions(questions, scope.kind);
    case 'paper':
      return context.listPaperQuestions(scope.paperId);
    case 'search':
      return searchQuestions(questions, scope.query);
  }
}
