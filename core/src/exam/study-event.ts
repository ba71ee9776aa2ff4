import * as z from 'zod';
import { contentIdSchema } from '../common/schemas';
import { DRILL_KINDS } from './drills/drill';
import { revisionSchema, selectionSchema } from './question';

const MAX_TIME_MS = Date.UTC(9999, 0);

export const recordIdSchema = z.uuid().toLowerCase();
export const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);

const eventBaseSchema = z.object({
  id: recordIdSchema,
  /** The device's wall clock, which dates the event and spaces reviews. */
  timeMs: timeMsSchema,
  /** The hybrid logical clock, which orders events. */
  logicalTime: timeMsSchema,
});

export const answerEventSchema = eventBaseSchema.extend({
  kind: z.literal('answer'),
  questionId: contentIdSchema,
  revision: revisionSchema,
  selection: selectionSchema.min(1),
  isCorrect: z.boolean(),
});
export type AnswerEvent = z.infer<typeof answerEventSchema>;

/** The candidate saw the answer without answering, as in read-through mode. */
const readEventSchema = eventBaseSchema.extend({
  kind: z.literal('read'),
  questionId: contentIdSchema,
  revision: revisionSchema,
});

const bookmarkEventSchema = eventBaseSchema.extend({
  kind: z.literal('bookmark'),
  questionId: contentIdSchema,
  isBookmarked: z.boolean(),
});

const drillEventSchema = eventBaseSchema.extend({
  kind: z.literal('drill'),
  drillKind: z.enum(DRILL_KINDS),
  seed: z.uint32(),
  selection: selectionSchema.min(1),
  isCorrect: z.boolean(),
});
export type DrillEvent = z.infer<typeof drillEventSchema>;

export const studyEventSchema = z.discriminatedUnion('kind', [
  answerEventSchema,
  readEventSchema,
  bookmarkEventSchema,
  drillEventSchema,
]);
export type StudyEvent = z.infer<typeof studyEventSchema>;
export type EventStamp = z.infer<typeof eventBaseSchema>;

/** Follows the wall clock, but always exceeds `latestLogicalTime`, the greatest value seen. */
export function advanceLogicalTime(latestLogicalTime: number, nowMs: number): number {
  return Math.max(latestLogicalTime + 1, nowMs);
}

/** The total order of the log, identical on every device. */
export function compareEvents(left: EventStamp, right: EventStamp): number {
  if (left.logicalTime !== right.logicalTime) return left.logicalTime - right.logicalTime;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}
