import * as z from 'zod';
import { LICENCE_CATEGORIES } from '../exam/categories';
import type { Chapter } from '../exam/chapters';
import {
  JUDGE_OPTIONS,
  type QuestionInput,
  questionInputSchema,
  type QuestionType,
} from '../exam/question';

const BLANK_OPTIONS = ['', '', ''];

/**
 * A question while it is being typed. The translation always exists, and a true/false question keeps
 * the options typed for another type, so that changing the type loses no text.
 */
export type QuestionFormValues = QuestionInput & { en: NonNullable<QuestionInput['en']> };

export function createBlankQuestion(yearTag: number, chapter: Chapter = 'law'): QuestionInput {
  return {
    categories: LICENCE_CATEGORIES,
    chapter,
    type: 'single',
    stem: '',
    options: BLANK_OPTIONS,
    answer: [],
    explanation: '',
    yearTag,
    status: 'published',
    topic: '',
    source: '',
    keyPointId: null,
    figureId: null,
    isScenario: false,
    en: null,
  };
}

export function createQuestionFormValues(input: QuestionInput): QuestionFormValues {
  const blankOptions = input.options.map(() => '');
  const en = input.en ?? { stem: '', options: blankOptions, explanation: '', source: '' };
  if (input.type !== 'judge') return { ...input, en };
  return { ...input, options: BLANK_OPTIONS, en: { ...en, options: BLANK_OPTIONS } };
}

/** The result is not validated, so that a preview can show an unfinished question. */
export function convertToQuestionInput(values: QuestionFormValues): QuestionInput {
  const { type, en } = values;
  const isJudge = type === 'judge';
  const translatedTexts = [en.stem, en.explanation, en.source, ...(isJudge ? [] : en.options)];
  const isTranslated = translatedTexts.some(text => text.trim() !== '');
  return {
    ...values,
    options: isJudge ? JUDGE_OPTIONS.zh : values.options,
    en: isTranslated ? { ...en, options: isJudge ? JUDGE_OPTIONS.en : en.options } : null,
  };
}

export const questionFormSchema = z.preprocess(convertToQuestionInput, questionInputSchema);

/** The answer that remains meaningful after a change of type. */
export function convertAnswer(answer: number[], from: QuestionType, to: QuestionType): number[] {
  if (from === to) return answer;
  const hasSameOptions = from !== 'judge' && to !== 'judge';
  return hasSameOptions && answer.length <= 1 ? answer : [];
}

export interface OptionValues {
  options: string[];
  translations: string[];
  answer: number[];
}

/**
 * Reorders, removes or adds options, and keeps the answer on the same texts. `sourceIndexes` gives
 * each resulting option's current index. An index past the end gives a blank option.
 */
export function rearrangeOptions(values: OptionValues, sourceIndexes: number[]): OptionValues {
  return {
    options: sourceIndexes.map(index => values.options[index] ?? ''),
    translations: sourceIndexes.map(index => values.translations[index] ?? ''),
    answer: values.answer.map(index => sourceIndexes.indexOf(index)).filter(index => index >= 0),
  };
}
