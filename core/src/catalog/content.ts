import * as z from 'zod';
import { contentIdSchema, dateSchema, dateTimeSchema } from '../common/schemas';
import { ARTICLE_TYPES } from './article';
import { SCENARIOS } from './scenarios';
import { SPEC_DICTIONARY, SPEC_KEYS } from './spec-dictionary';

const textSchema = z.string().trim().min(1);
const priceSchema = z.number().positive().nullable().default(null);
const illustrationUrlSchema = z.string().regex(/^\/media\/catalog\/[a-z0-9-]+\.webp$/);

/** Other spellings that a search should find, such as pinyin. */
const aliasesSchema = z.array(textSchema).default([]);

/** `2025`, `2025-09` or `2025-09-17`. */
const partialDateSchema = z.union([z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/), dateSchema]);

const specValuesSchema = z
  .partialRecord(z.enum(SPEC_KEYS), z.union([z.number().positive(), textSchema]))
  .superRefine((specs, context) => {
    for (const key of SPEC_KEYS) {
      const expected = SPEC_DICTIONARY[key].valueType === 'number' ? 'number' : 'string';
      if (key in specs && typeof specs[key] !== expected) {
        context.addIssue({ code: 'invalid_type', expected, input: specs[key], path: [key] });
      }
    }
  });

const brandContentSchema = z.strictObject({
  id: contentIdSchema,
  name: textSchema,
  aliases: aliasesSchema,
  en: z.strictObject({ name: textSchema }),
});

/** `content/catalog/brands.yaml`, in display order. */
export const brandsFileSchema = z.array(brandContentSchema);

const modelContentSchema = z.strictObject({
  id: contentIdSchema,
  brandId: contentIdSchema,
  /** Starts with the brand's name, since "Mini 3" alone is ambiguous. */
  name: textSchema,
  aliases: aliasesSchema,
  description: textSchema,
  scenarios: z.array(z.enum(SCENARIOS)).min(1),
  releaseDate: partialDateSchema.nullable().default(null),
  /** When the prices and specs were collected. */
  figuresAsOf: dateSchema,
  retailPriceCny: priceSchema,
  /** The range runs from the basic kit to the fullest. */
  priceMinCny: priceSchema,
  priceMaxCny: priceSchema,
  /** True when the price is converted from a foreign list price. */
  isPriceApproximate: z.boolean().default(false),
  images: z.array(illustrationUrlSchema).min(1),
  specs: specValuesSchema,
  /** The conditions or limits of the figures, shown under them. */
  specNote: z.string().default(''),
  en: z.strictObject({
    name: textSchema,
    description: textSchema,
    specNote: z.string().default(''),
  }),
});

/** `content/catalog/models/BRAND.yaml`. */
export const modelsFileSchema = z.array(modelContentSchema);

/** `content/catalog/articles/ID.yaml`. */
export const articleFileSchema = z.strictObject({
  id: contentIdSchema,
  type: z.enum(ARTICLE_TYPES),
  publishedAt: dateTimeSchema,
  coverUrl: illustrationUrlSchema,
  modelIds: z.array(contentIdSchema),
  title: textSchema,
  summary: textSchema,
  bodyMarkdown: textSchema,
  en: z.strictObject({ title: textSchema, summary: textSchema, bodyMarkdown: textSchema }),
});
