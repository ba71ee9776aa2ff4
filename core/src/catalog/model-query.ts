import * as z from 'zod';
import { MAX_PAGE_SIZE, pageQuerySchema } from '../common/paging';
import { contentIdSchema, createIssueOptions, createTextSchema } from '../common/schemas';
import { MAX_PRICE_CNY, typedNumberSchema } from './input-fields';
import { SCENARIOS } from './scenarios';
import { SEARCH_MAX_LENGTH } from './search';

/** `views` covers the last 30 days. Models without a price or a release date sort last. */
const MODEL_SORTS = ['views', 'viewsTotal', 'price', 'priceDesc', 'releaseDate'] as const;
export type ModelSort = (typeof MODEL_SORTS)[number];

/** An inclusive bound. A blank one is no bound. */
const boundSchema = typedNumberSchema
  .pipe(z.number().max(MAX_PRICE_CNY).nullable())
  .transform(bound => bound ?? undefined)
  .optional();

export const modelFiltersSchema = z.object({
  q: createTextSchema(0, SEARCH_MAX_LENGTH).optional(),
  brandId: contentIdSchema.optional(),
  scenario: z.enum(SCENARIOS).optional(),
  minPriceCny: boundSchema,
  maxPriceCny: boundSchema,
  minWeightG: boundSchema,
  maxWeightG: boundSchema,
});
export type ModelFilters = z.output<typeof modelFiltersSchema>;

export const modelQuerySchema = pageQuerySchema.extend({
  ...modelFiltersSchema.shape,
  /** Comma-separated. Unknown ids are omitted from the result. */
  ids: z
    .string()
    .transform(list => list.split(',').filter(Boolean))
    .pipe(z.array(contentIdSchema).max(MAX_PAGE_SIZE))
    .optional(),
  sort: z.enum(MODEL_SORTS).default('views'),
});
export type ModelQuery = z.output<typeof modelQuerySchema>;

export const priceRangeSchema = modelFiltersSchema
  .pick({ minPriceCny: true, maxPriceCny: true })
  .refine(
    ({ minPriceCny = 0, maxPriceCny = Infinity }) => minPriceCny <= maxPriceCny,
    createIssueOptions({ zh: '不能低于最低价', en: 'Must not be below the minimum' }, [
      'maxPriceCny',
    ]),
  );
export type PriceRange = z.output<typeof priceRangeSchema>;
