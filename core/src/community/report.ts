import * as z from 'zod';
import { createTextSchema, dateTimeSchema } from '../common/schemas';
import { postSchema, type PostStatus } from './post';

export const REPORT_THRESHOLD = 3;
export const MAX_REASON_LENGTH = 200;

/** The app sends one of these ids as the reason, or the member's own words. */
export const PRESET_REASONS = ['spam', 'abuse', 'unsafeFlight', 'privacy', 'falseClaim'] as const;

export const reportInputSchema = z.object({
  postId: z.uuid(),
  reason: createTextSchema(1, MAX_REASON_LENGTH),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = reportInputSchema.extend({
  id: z.uuid(),
  reporterId: z.uuid().nullable(),
  createdAt: dateTimeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** Adds the post's text at the time of the report, which the reporter may not be allowed to read. */
export const queuedReportSchema = reportSchema.extend({ reportedText: z.string() });
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const reportedPostSchema = postSchema.extend({ reports: z.array(queuedReportSchema) });
export type ReportedPost = z.infer<typeof reportedPostSchema>;

export type ReviewDecision = 'restore' | 'uphold';

export const STATUS_AFTER_REVIEW: Record<ReviewDecision, PostStatus> = {
  restore: 'visible',
  uphold: 'hidden',
};

/** Reports from deleted accounts do not count, or one address could report a post three times. */
export function hasReachedReportThreshold(openReports: Pick<Report, 'reporterId'>[]): boolean {
  const reporterIds = new Set(openReports.map(report => report.reporterId));
  reporterIds.delete(null);
  return reporterIds.size >= REPORT_THRESHOLD;
}
