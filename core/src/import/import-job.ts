import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { pageQuerySchema } from '../common/paging';
import { contentIdSchema, createIssueOptions, localizedTextSchema } from '../common/schemas';
import { categoriesSchema } from '../exam/category-schemas';
import { CHAPTERS } from '../exam/chapters';
import { questionFieldsSchema } from '../exam/question';
import { DATUMS } from '../geo/datums';
import { PLACE_KINDS, placeSchema } from '../places/place';
import { MAX_PASTED_LENGTH } from './limits';

export const IMPORT_KINDS = ['questions', 'places'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FORMATS: Record<ImportKind, string[]> = {
  questions: ['xlsx', 'csv', 'docx', 'txt', 'md', 'json'],
  places: ['xlsx', 'csv'],
};

/** `outdated` is saved as a draft. A `note` reports anything else that was left out or assumed. */
export const OUTCOMES = ['added', 'outdated', 'duplicate', 'refused', 'note'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const importOptionsSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  /** For places that name no kind. The preview needs it, as it is part of a place's identity. */
  placeKind: z.enum(PLACE_KINDS).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const pastedImportSchema = importOptionsSchema.extend({
  text: z.string().min(1).max(MAX_PASTED_LENGTH),
});
export type PastedImport = z.infer<typeof pastedImportSchema>;

/** Values for the records whose file gives none. */
export const importDefaultsSchema = z
  .object({ categories: categoriesSchema, chapter: z.enum(CHAPTERS), datum: z.enum(DATUMS) })
  .partial();
export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

const DEFAULT_FIELDS = importDefaultsSchema.keyof().options;
export const DEFAULT_FIELD_NAMES: Record<keyof ImportDefaults, LocalizedText> = {
  categories: { zh: '执照类别', en: 'Licence categories' },
  chapter: { zh: '章节', en: 'Chapter' },
  datum: { zh: '坐标系', en: 'Coordinate system' },
};

const importedQuestionSchema = questionFieldsSchema
  .partial({ categories: true, chapter: true })
  .extend({ id: contentIdSchema.optional() });
export type ImportedQuestion = z.infer<typeof importedQuestionSchema>;

/** `lat` and `lng` are as in the file, not yet converted from `datum`. */
const importedPlaceSchema = placeSchema
  .omit({ id: true })
  .extend({ datum: z.enum(DATUMS).optional() });
export type ImportedPlace = z.infer<typeof importedPlaceSchema>;

const importEntrySchema = z.object({
  line: z.int(),
  /** Given when the workbook has several sheets. */
  sheet: z.string().optional(),
  outcome: z.enum(OUTCOMES),
  excerpt: z.string(),
  message: localizedTextSchema.optional(),
  /** Only an entry that will be saved has a `question` or a `place`. */
  question: importedQuestionSchema.optional(),
  place: importedPlaceSchema.optional(),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;

export const listedEntrySchema = importEntrySchema.extend({ position: z.int() });
export type ListedEntry = z.infer<typeof listedEntrySchema>;

export const entryQuerySchema = pageQuerySchema.extend({ outcome: z.enum(OUTCOMES).optional() });
export type EntryQuery = z.infer<typeof entryQuerySchema>;

const importSummarySchema = z.object({
  /** What an entry's `line` counts. */
  lineUnit: z.enum(['line', 'paragraph', 'item']),
  counts: z.record(z.enum(OUTCOMES), z.int()),
  /** How many of the records to be saved need each default. */
  missingCounts: z.record(importDefaultsSchema.keyof(), z.int()),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
export type LineUnit = ImportSummary['lineUnit'];

export const importJobSchema = importSummarySchema.extend({
  id: z.uuid(),
  kind: z.enum(IMPORT_KINDS),
  /** The progress of a running commit. */
  processedCount: z.int(),
  /** Null until the commit has succeeded. */
  savedCount: z.int().nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export function countRecordsToSave({ counts }: ImportSummary): number {
  return counts.added + counts.outdated;
}

export function listRequiredDefaults({ missingCounts }: ImportSummary) {
  return DEFAULT_FIELDS.filter(field => missingCounts[field] > 0);
}

/** Requires each default that a record of the file needs. */
export function createDefaultsSchema(summary: ImportSummary) {
  const text = {
    zh: '文件中有内容未注明此项，请选择',
    en: 'Choose one for the rows that have none',
  };
  return importDefaultsSchema.superRefine((defaults, context) => {
    for (const field of listRequiredDefaults(summary)) {
      if (!defaults[field])
        context.addIssue({ code: 'custom', ...createIssueOptions(text, [field]) });
    }
  });
}
