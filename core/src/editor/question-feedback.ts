import * as z from 'zod';
import { questionSchema } from '../exam/question';
import { QUESTION_REPORT_REASONS } from '../exam/question-report';

export const MAX_LISTED_REPORTS = 100;

const openReportSchema = z.object({
  id: z.uuid(),
  revision: z.int(),
  reason: z.enum(QUESTION_REPORT_REASONS),
  text: z.string(),
  createdAt: z.string(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

export const questionFeedbackSchema = z.object({
  question: questionSchema,
  /** The newest unresolved reports, at most MAX_LISTED_REPORTS. */
  reports: z.array(openReportSchema),
  /** The number of members who have answered a revision with the current options. */
  candidateCount: z.int(),
  /** By option index, how many of them selected it in their first answer. */
  optionCounts: z.array(z.int()),
});
export type QuestionFeedback = z.infer<typeof questionFeedbackSchema>;

/** Reports are resolved by id, so one that arrives after the editor's last read stays open. */
export const reportResolutionSchema = z.object({
  reportIds: z.array(z.uuid()).min(1).max(MAX_LISTED_REPORTS),
});
export type ReportResolution = z.infer<typeof reportResolutionSchema>;
