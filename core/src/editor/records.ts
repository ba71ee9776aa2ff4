import * as z from 'zod';
import { articleInputSchema } from '../catalog/article';
import { brandInputSchema } from '../catalog/brand';
import { modelInputSchema } from '../catalog/model-input';
import { SEARCH_MAX_LENGTH } from '../catalog/search';
import { pageQuerySchema } from '../common/paging';
import { contentIdSchema, createOptionalTextSchema } from '../common/schemas';
import { CHAPTERS } from '../exam/chapters';
import { guideSchema } from '../exam/guide';
import { paperRuleSchema } from '../exam/paper-rule';
import { predictedPaperInputSchema } from '../exam/predicted-paper';
import { QUESTION_STATUSES, questionInputSchema } from '../exam/question';
import { keyPointSchema } from '../exam/study-notes';
import { PLACE_KINDS } from '../places/place';
import { placeInputSchema } from '../places/place-input';
import { type Resource, RESOURCES } from './resources';

export const INPUT_SCHEMAS = {
  questions: questionInputSchema,
  'key-points': keyPointSchema.omit({ id: true }),
  guides: guideSchema.omit({ id: true }),
  'predicted-papers': predictedPaperInputSchema,
  'paper-rules': paperRuleSchema.pick({ questionCount: true, durationMin: true, passScore: true }),
  models: modelInputSchema,
  brands: brandInputSchema,
  articles: articleInputSchema,
  places: placeInputSchema,
} satisfies Record<Resource, z.ZodType>;

export type RecordInputs = { [Name in Resource]: z.output<(typeof INPUT_SCHEMAS)[Name]> };

export const recordIdentitySchema = z.object({
  id: contentIdSchema,
  /** Opaque. It changes whenever the record's fields do. */
  version: z.string().max(100),
});
export type RecordIdentity = z.infer<typeof recordIdentitySchema>;

export type EditableRecord<Name extends Resource = Resource> = RecordInputs[Name] & RecordIdentity;

/** With `version`, a write is refused unless the record still has that version. */
export const versionQuerySchema = recordIdentitySchema.pick({ version: true }).partial();
export type VersionQuery = z.infer<typeof versionQuerySchema>;

/** A resource ignores the filters that do not apply to it. */
export const recordQuerySchema = pageQuerySchema.extend({
  q: createOptionalTextSchema(SEARCH_MAX_LENGTH),
  status: z.enum(QUESTION_STATUSES).default('published'),
  chapter: z.enum(CHAPTERS).optional(),
  kind: z.enum(PLACE_KINDS).optional(),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;
export type RecordFilters = Partial<Pick<RecordQuery, 'status' | 'chapter' | 'kind'>>;

export const editorOverviewSchema = z.object({
  reportedPostCount: z.int(),
  reportedQuestionCount: z.int(),
  draftCount: z.int(),
  recordCounts: z.record(z.enum(RESOURCES), z.int()),
});
export type EditorOverview = z.infer<typeof editorOverviewSchema>;
