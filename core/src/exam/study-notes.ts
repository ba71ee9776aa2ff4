import * as z from 'zod';
import { contentIdSchema, createLocalizedTextSchema } from '../common/schemas';
import { categoriesSchema } from './category-schemas';
import { CHAPTERS } from './chapters';

const MAX_FIGURE_LENGTH = 50_000;

const markdownSchema = createLocalizedTextSchema(10_000);
const sourceSchema = createLocalizedTextSchema(400).nullable().default(null);

export const keyPointSchema = z.object({
  id: contentIdSchema,
  chapter: z.enum(CHAPTERS),
  categories: categoriesSchema,
  /** Sorts the key points of one chapter. */
  order: z.int32().min(0),
  title: createLocalizedTextSchema(120),
  summary: createLocalizedTextSchema(400),
  body: markdownSchema,
  source: sourceSchema,
  figureId: contentIdSchema.nullable().default(null),
  /** This key point's rows on the sheet of numbers to know. */
  numbers: z
    .array(
      z.object({ label: createLocalizedTextSchema(160), value: createLocalizedTextSchema(160) }),
    )
    .max(20)
    .default([]),
});
export type KeyPoint = z.infer<typeof keyPointSchema>;

export const chapterSummarySchema = z.object({
  id: contentIdSchema,
  chapter: z.enum(CHAPTERS),
  categories: categoriesSchema,
  body: markdownSchema,
});
export type ChapterSummary = z.infer<typeof chapterSummarySchema>;

/** An answer that older banks teach, beside the rule now in force. */
export const ruleChangeSchema = z.object({
  id: contentIdSchema,
  order: z.int32().min(0),
  keyPointId: contentIdSchema.nullable().default(null),
  subject: createLocalizedTextSchema(120),
  before: createLocalizedTextSchema(600),
  now: createLocalizedTextSchema(600),
  source: sourceSchema,
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

export const figureSchema = z.object({
  id: contentIdSchema,
  svg: z.string().min(1).max(MAX_FIGURE_LENGTH),
});
export type Figure = z.infer<typeof figureSchema>;
