import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { categorySchema } from '../exam/category-schemas';
import { coordinateSchema } from '../geo/coordinate';

export const PLACE_KINDS = ['dealer', 'repair', 'school'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PLACE_KIND_NAMES: Record<PlaceKind, LocalizedText> = {
  dealer: { zh: '经销商', en: 'Dealer' },
  repair: { zh: '维修点', en: 'Repair shop' },
  school: { zh: '培训机构', en: 'School' },
};

export const placeSchema = z.object({
  id: z.uuid(),
  kind: z.enum(PLACE_KINDS),
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  /** `province` and `city` are the official Chinese names for `cityCode`. */
  province: z.string(),
  city: z.string(),
  cityCode: z.string(),
  ...coordinateSchema.shape,
  brandIds: z.array(z.string()),
  licenceCategories: z.array(categorySchema),
  en: z.object({ name: z.string(), address: z.string() }).nullable(),
});
export type Place = z.infer<typeof placeSchema>;

/** `distanceKm` is null unless the query gave `lat` and `lng`. */
export const listedPlaceSchema = placeSchema.extend({ distanceKm: z.number().nullable() });
export type ListedPlace = z.infer<typeof listedPlaceSchema>;
