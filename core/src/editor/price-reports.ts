import * as z from 'zod';
import { pageQuerySchema } from '../common/paging';
import { contentIdSchema, localizedTextSchema } from '../common/schemas';

export const priceReportQuerySchema = pageQuerySchema.extend({
  modelId: contentIdSchema.optional(),
});
export type PriceReportQuery = z.infer<typeof priceReportQuerySchema>;

/** A member's purchase price, with what an editor needs to judge it. */
export const priceReportSchema = z.object({
  id: z.uuid(),
  modelName: localizedTextSchema,
  retailPriceCny: z.number().nullable(),
  priceCny: z.number(),
  purchasedOn: z.string(),
  /** Null once the account has been deleted. */
  nickname: z.string().nullable(),
});
export type PriceReport = z.infer<typeof priceReportSchema>;
