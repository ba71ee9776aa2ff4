import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { pageQuerySchema } from '../common/paging';
import {
  contentIdSchema,
  createIssueOptions,
  createOptionalTextSchema,
  createTextSchema,
} from '../common/schemas';
import { categoriesSchema, categorySchema } from './category-schemas';
import { CHAPTERS } from './chapters';

export const QUESTION_TYPES = ['single', 'multi', 'judge'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const QUESTION_TYPE_NAMES: Record<QuestionType, LocalizedText> = {
  single: { zh: '单选题', en: 'Single choice' },
  multi: { zh: '多选题', en: 'Multiple choice' },
  judge: { zh: '判断题', en: 'True or false' },
};

/** Only published questions reach candidates. Questions are retired, never deleted. */
export const QUESTION_STATUSES = ['published', 'draft', 'retired'] as const;
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

export const JUDGE_OPTIONS = { zh: ['正确', '错误'], en: ['True', 'False'] };
export const OPTION_LETTERS = 'ABCDEFGH';
export const MAX_OPTION_COUNT = OPTION_LETTERS.length;
export const MAX_STEM_LENGTH = 1000;
const MAX_OPTION_LENGTH = 300;
export const MAX_EXPLANATION_LENGTH = 2000;
const MAX_SOURCE_LENGTH = 300;

export const revisionSchema = z.int32().min(1);
const yearTagSchema = z.int().min(2000).max(2100);
export const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);

/** A set of indexes into a question's stored `options`, normalised to ascending order. */
export const selectionSchema = z
  .array(optionIndexSchema)
  .max(MAX_OPTION_COUNT)
  .overwrite(indexes => [...new Set(indexes)].sort((left, right) => left - right));

/** The fields of `questionInputSchema` without its cross-field checks. */
export const questionFieldsSchema = z.object({
  categories: categoriesSchema,
  chapter: z.enum(CHAPTERS),
  type: z.enum(QUESTION_TYPES),
  stem: createTextSchema(1, MAX_STEM_LENGTH),
  options: z.array(createTextSchema(1, MAX_OPTION_LENGTH)).min(2).max(MAX_OPTION_COUNT),
  answer: selectionSchema,
  explanation: createOptionalTextSchema(MAX_EXPLANATION_LENGTH),
  yearTag: yearTagSchema,
  status: z.enum(QUESTION_STATUSES).default('published'),
  topic: createOptionalTextSchema(60),
  source: createOptionalTextSchema(MAX_SOURCE_LENGTH),
  keyPointId: contentIdSchema.nullable().default(null),
  figureId: contentIdSchema.nullable().default(null),
  isScenario: z.boolean().default(false),
  en: z
    .object({
      stem: createTextSchema(1, MAX_STEM_LENGTH),
      options: z.array(createTextSchema(1, MAX_OPTION_LENGTH)).max(MAX_OPTION_COUNT),
      explanation: createOptionalTextSchema(MAX_EXPLANATION_LENGTH),
      source: createOptionalTextSchema(MAX_SOURCE_LENGTH),
    })
    .nullable()
    .default(null),
});

export const questionInputSchema = questionFieldsSchema
  .refine(
    ({ answer }) => answer.length > 0,
    createIssueOptions({ zh: '请标出正确答案', en: 'Mark the correct answer' }, ['answer']),
  )
  .refine(
    ({ answer, options }) => answer.every(index => index < options.length),
    createIssueOptions({ zh: '答案不在选项之中', en: 'The answer is not one of the options' }, [
      'answer',
    ]),
  )
  .refine(
    ({ type, answer }) => type === 'multi' || answer.length <= 1,
    createIssueOptions({ zh: '此题型只能有一个答案', en: 'This type takes exactly one answer' }, [
      'answer',
    ]),
  )
  .refine(
    ({ type, options }) => type !== 'judge' || options.join() === JUDGE_OPTIONS.zh.join(),
    createIssueOptions(
      {
        zh: '判断题的选项应为“正确”“错误”',
        en: 'A true/false question has the options 正确 and 错误',
      },
      ['options'],
    ),
  )
  .refine(
    ({ en, options }) => !en || en.options.length === options.length,
    createIssueOptions({ zh: '请翻译每一个选项', en: 'Translate every option' }, ['en', 'options']),
  );
export type QuestionInput = z.infer<typeof questionInputSchema>;

/** One immutable revision of a question. */
export const questionSchema = questionFieldsSchema.extend({
  id: contentIdSchema,
  revision: revisionSchema,
  /** The revision in which the correct answer last changed. */
  keyRevision: revisionSchema,
  /** Questions of a chapter are practised in ascending `order`, the order of their creation. */
  order: z.int(),
});
export type Question = z.infer<typeof questionSchema>;
export type QuestionReference = Pick<Question, 'id' | 'revision'>;

export const listedQuestionSchema = questionSchema.extend({
  /** The category that was asked for, or else the first of `categories`. */
  category: categorySchema,
  /** Whether any predicted paper contains the question. */
  isPredicted: z.boolean(),
});
export type ListedQuestion = z.infer<typeof listedQuestionSchema>;

export const questionQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  chapter: z.enum(CHAPTERS).optional(),
  type: z.enum(QUESTION_TYPES).optional(),
  keyPointId: contentIdSchema.optional(),
  yearTag: z.coerce.number().pipe(yearTagSchema).optional(),
  isPredicted: z.stringbool().optional(),
  q: createTextSchema(0, 100).optional(),
  /** Any status but `published` needs the editor role. */
  status: z.enum(QUESTION_STATUSES).default('published'),
});
export type QuestionQuery = z.infer<typeof questionQuerySchema>;

export const questionReferenceSchema = z.object({
  id: contentIdSchema,
  revision: z.coerce.number().pipe(revisionSchema),
});

export function formatReference({ id, revision }: QuestionReference): string {
  return `${id}@${revision}`;
}
