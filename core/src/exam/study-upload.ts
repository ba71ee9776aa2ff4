import * as z from 'zod';
import { createValidationRefusal } from '../common/issue-text';
import type { Refusal } from '../common/refusal';
import { attemptInputSchema, attemptSchema } from './attempt';
import { recordIdSchema, studyEventSchema } from './study-event';

export const MAX_UPLOAD_ATTEMPTS = 20;
export const MAX_UPLOAD_EVENTS = 1000;

/** One entry of a member's append-only log. */
export const studyRecordSchema = z.discriminatedUnion('kind', [studyEventSchema, attemptSchema]);
export type StudyRecord = z.infer<typeof studyRecordSchema>;

export interface RefusedItem {
  /** Null when the item has no valid id. */
  id: string | null;
  refusal: Refusal;
}

/** Parses an invalid item into a `RefusedItem`, so that it does not fail the whole request. */
function createItemSchema<Schema extends z.ZodType>(schema: Schema) {
  const refusedItemSchema = z.unknown().transform((item): RefusedItem => {
    const { issues } = schema.safeParse(item).error!;
    return {
      id: z.object({ id: recordIdSchema }).safeParse(item).data?.id ?? null,
      refusal: createValidationRefusal(issues.slice(0, 1)),
    };
  });
  return z.union([schema, refusedItemSchema]);
}

export const studyUploadSchema = z
  .object({
    // The sizes are checked first, so an oversized upload is refused without parsing its items.
    attempts: z
      .array(z.unknown())
      .max(MAX_UPLOAD_ATTEMPTS)
      .default([])
      .describe('Attempts as GET /attempts/changes returns them; the server computes the scores'),
    events: z
      .array(z.unknown())
      .max(MAX_UPLOAD_EVENTS)
      .default([])
      .describe('Events as GET /attempts/changes returns them'),
  })
  .pipe(
    z.object({
      attempts: z.array(createItemSchema(attemptInputSchema)),
      events: z.array(createItemSchema(studyEventSchema)),
    }),
  );
export type StudyUpload = z.infer<typeof studyUploadSchema>;

export const uploadResultSchema = z.object({
  /** Includes items that an earlier upload has already stored. */
  acceptedCount: z.int(),
  refused: z.array(z.object({ id: z.string().nullable(), code: z.string(), message: z.string() })),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;
