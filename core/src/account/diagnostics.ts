import * as z from 'zod';

export const diagnosticReportSchema = z.object({
  version: z.string().max(40),
  platform: z.string().max(40),
  stack: z.string().max(8000),
});
export type DiagnosticReport = z.infer<typeof diagnosticReportSchema>;
