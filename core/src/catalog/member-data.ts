import * as z from 'zod';
import { contentIdSchema, createTextSchema, dateSchema } from '../common/schemas';
import { priceSchema } from './input-fields';
import { reviewSchema } from './review';
import { SEARCH_MAX_LENGTH } from './search';

export const favouriteInputSchema = z.object({ modelId: contentIdSchema });
export type FavouriteInput = z.output<typeof favouriteInputSchema>;

export const purchasePriceInputSchema = z.object({
  modelId: contentIdSchema,
  priceCny: priceSchema,
  purchasedOn: dateSchema,
});
export type PurchasePriceInput = z.output<typeof purchasePriceInputSchema>;

export const purchasePriceSchema = z.object({
  id: z.uuid(),
  modelId: z.string(),
  /** Null once the account has been deleted. */
  userId: z.uuid().nullable(),
  priceCny: z.number(),
  purchasedOn: z.string(),
  createdAt: z.string(),
});
export type PurchasePrice = z.infer<typeof purchasePriceSchema>;

/** The calling member's own records for one model. */
export const ownModelDataSchema = z.object({
  isFavourite: z.boolean(),
  review: reviewSchema.nullable(),
  purchasePrice: purchasePriceSchema.nullable(),
});
export type OwnModelData = z.infer<typeof ownModelDataSchema>;

export const searchInputSchema = z.object({ query: createTextSchema(1, SEARCH_MAX_LENGTH) });
export type SearchInput = z.output<typeof searchInputSchema>;

/** Newest first. */
export const searchHistorySchema = z.object({ queries: z.array(z.string()) });
export type SearchHistory = z.infer<typeof searchHistorySchema>;
