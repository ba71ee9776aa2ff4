import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { contentIdSchema, createIssueOptions, createTextSchema } from '../common/schemas';
import { revisionSchema } from './question';

export const QUESTION_REPORT_REASONS = [
  'wrong-key',
  'unclear',
  'outdated',
  'typo',
  'other',
] as const;
export type QuestionReportReason = (typeof QUESTION_REPORT_REASONS)[number];

export const QUESTION_REPORT_REASON_NAMES: Record<QuestionReportReason, LocalizedText> = {
  'wrong-key': { zh: '答案有误', en: 'The answer is wrong' },
  unclear: { zh: '题意不清', en: 'It is unclear' },
  outdated: { zh: '规定已过时', en: 'The rule has changed' },
  typo: { zh: '错别字或翻译问题', en: 'Typo or translation' },
  other: { zh: '其他', en: 'Something else' },
};

export const MAX_QUESTION_REPORT_LENGTH = 500;

export const questionReportInputSchema = z
  .object({
    /** Generated on the device, so a report queued offline is stored once however often it is sent. */
    id: z.uuid(),
    questionId: contentIdSchema,
    revision: revisionSchema,
    reason: z.enum(QUESTION_REPORT_REASONS),
    text: createTextSchema(0, MAX_QUESTION_REPORT_LENGTH),
  })
  .refine(
    ({ reason, text }) => reason !== 'other' || text !== '',
    createIssueOptions({ zh: '请说明遇到的问题', en: 'Describe the problem' }, ['text']),
  );
export type QuestionReportInput = z.infer<typeof questionReportInputSchema>;
