import * as z from 'zod';
import { SCENARIOS } from './scenarios';
import { BETTER_IS_VALUES, SPEC_GROUPS, SPEC_KEYS } from './spec-dictionary';

/** `label` and `unit` are Chinese. The spec dictionary has them in both languages. */
const specItemSchema = z.object({
  group: z.enum(SPEC_GROUPS),
  key: z.enum(SPEC_KEYS),
  label: z.string(),
  value: z.union([z.number(), z.string()]),
  unit: z.string().optional(),
  betterIs: z.enum(BETTER_IS_VALUES),
});
export type SpecItem = z.infer<typeof specItemSchema>;

export const modelSchema = z.object({
  id: z.string(),
  brandId: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  description: z.string(),
  scenarios: z.array(z.enum(SCENARIOS)),
  /** `2025`, `2025-09` or `2025-09-17`. */
  releaseDate: z.string().nullable(),
  isNew: z.boolean(),
  figuresAsOf: z.string(),
  images: z.array(z.string()),
  retailPriceCny: z.number().nullable(),
  priceMinCny: z.number().nullable(),
  priceMaxCny: z.number().nullable(),
  isPriceApproximate: z.boolean(),
  purchasePriceMedianCny: z.number().nullable(),
  /** The number of price reports within the median's window. */
  purchasePriceCount: z.int(),
  specs: z.array(specItemSchema),
  specNote: z.string(),
  viewsTotal: z.int(),
  views30d: z.int(),
  /** 0 when `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** The number of reviews with 1 to 5 stars. */
  starCounts: z.array(z.int()),
  en: z.object({ name: z.string(), description: z.string(), specNote: z.string() }),
});
export type Model = z.infer<typeof modelSchema>;

export const viewCountsSchema = modelSchema.pick({ viewsTotal: true, views30d: true });
export type ViewCounts = z.infer<typeof viewCountsSchema>;
