import * as z from 'zod';
import { createOptionalTextSchema, createTextSchema } from '../common/schemas';
import { aliasesSchema, mediaUrlSchema, typedNumberSchema } from './input-fields';

const BRAND_NAME_MAX_LENGTH = 30;
export const MAX_BRAND_SORT_ORDER = 9999;

export const brandInputSchema = z.object({
  name: createTextSchema(1, BRAND_NAME_MAX_LENGTH),
  aliases: aliasesSchema,
  /** Without a logo, the app draws the name as a tile. */
  logoUrl: mediaUrlSchema.nullable().default(null),
  /** Lower values are listed first. */
  sortOrder: typedNumberSchema
    .pipe(z.int().min(0).max(MAX_BRAND_SORT_ORDER))
    .default(MAX_BRAND_SORT_ORDER),
  en: z.object({ name: createOptionalTextSchema(BRAND_NAME_MAX_LENGTH) }).prefault({}),
});
export type BrandInput = z.output<typeof brandInputSchema>;

export const brandSchema = z.object({
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  logoUrl: z.string().nullable(),
  sortOrder: z.int(),
  modelCount: z.int(),
  en: z.object({ name: z.string() }),
});
export type Brand = z.infer<typeof brandSchema>;
