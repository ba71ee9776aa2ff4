import * as z from 'zod';
import { contentIdSchema, createIssueOptions, dateTimeSchema } from '../common/schemas';
import { categorySchema } from './category-schemas';
import { MAX_PAPER_QUESTION_COUNT, paperRuleSchema } from './paper-rule';
import {
  MAX_OPTION_COUNT,
  optionIndexSchema,
  type QuestionReference,
  revisionSchema,
  selectionSchema,
} from './question';
import { type AnswerEvent, recordIdSchema, timeMsSchema } from './study-event';

function createPaperArraySchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).max(MAX_PAPER_QUESTION_COUNT);
}

/** `revisions`, `optionOrders` and `answers` are parallel to `questionIds`; `flagged` indexes it. */
const attemptFieldsSchema = z.object({
  id: recordIdSchema,
  category: categorySchema,
  rule: paperRuleSchema.pick({ format: true, durationMin: true, passScore: true }),
  predictedPaperId: contentIdSchema.nullable().default(null),
  questionIds: createPaperArraySchema(contentIdSchema).min(1),
  revisions: createPaperArraySchema(revisionSchema),
  optionOrders: createPaperArraySchema(z.array(optionIndexSchema).max(MAX_OPTION_COUNT)),
  answers: createPaperArraySchema(selectionSchema),
  flagged: createPaperArraySchema(z.int().min(0)),
  startedAt: dateTimeSchema,
  submittedAt: dateTimeSchema,
  logicalTime: timeMsSchema,
  status: z.enum(['submitted', 'expired']),
});

/** A finished attempt before scoring. One that is in progress exists only on its device. */
export const attemptInputSchema = attemptFieldsSchema
  .refine(
    ({ questionIds, revisions, optionOrders, answers, flagged }) =>
      [revisions, optionOrders, answers].every(list => list.length === questionIds.length) &&
      flagged.every(index => index < questionIds.length),
    createIssueOptions({
      zh: 'revisions、optionOrders、answers 和 flagged 必须与 questionIds 对应',
      en: 'revisions, optionOrders, answers and flagged must match questionIds',
    }),
  )
  .refine(
    ({ questionIds }) => new Set(questionIds).size === questionIds.length,
    createIssueOptions({ zh: '题目不能重复', en: 'A question is repeated' }, ['questionIds']),
  )
  .refine(
    ({ startedAt, submittedAt }) => Date.parse(startedAt) <= Date.parse(submittedAt),
    createIssueOptions({ zh: '不能早于 startedAt', en: 'Must not be before startedAt' }, [
      'submittedAt',
    ]),
  );
export type AttemptInput = z.infer<typeof attemptInputSchema>;

export const attemptSchema = attemptFieldsSchema.extend({
  kind: z.literal('attempt'),
  /** Whether each answer is correct. */
  verdicts: z.array(z.boolean()),
  score: z.int(),
  passed: z.boolean(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export function listAttemptReferences(attempt: AttemptInput): QuestionReference[] {
  return attempt.questionIds.map((id, index) => ({ id, revision: attempt.revisions[index]! }));
}

/** The answered questions as events. They share the attempt's id, which is unique per question. */
export function listAttemptAnswers(attempt: Attempt): AnswerEvent[] {
  return listAttemptReferences(attempt)
    .map(({ id, revision }, index): AnswerEvent => ({
      kind: 'answer',
      id: attempt.id,
      timeMs: Date.parse(attempt.submittedAt),
      logicalTime: attempt.logicalTime,
      questionId: id,
      revision,
      selection: attempt.answers[index] ?? [],
      isCorrect: attempt.verdicts[index] ?? false,
    }))
    .filter(event => event.selection.length > 0);
}
