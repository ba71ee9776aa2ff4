import * as z from 'zod';
import { pageQuerySchema } from '../common/paging';
import {
  contentIdSchema,
  createIssueOptions,
  createTextSchema,
  lookupTextSchema,
} from '../common/schemas';
import { normalizeText } from '../common/text-search';
import type { LicenceCategory } from '../exam/categories';
import { categorySchema } from '../exam/category-schemas';
import { type Coordinate, coordinateSchema, roundCoordinate } from '../geo/coordinate';
import { PLACE_KINDS, type PlaceKind } from './place';
import { regionNameSchema, resolveRegion } from './region-input';

const PLACE_SEARCH_MAX_LENGTH = 80;

/** The parameters of GET /places, apart from paging. With `lat` and `lng`, nearest come first. */
export interface PlaceFilters extends Partial<Coordinate> {
  kind?: PlaceKind;
  province?: string;
  city?: string;
  brandId?: string;
  licenceCategory?: LicenceCategory;
  /** Text in the name or address, in either language. */
  q?: string;
}

// Not z.coerce, which would read an empty parameter as 0 degrees.
const numericTextSchema = z.string().trim().min(1).transform(Number);

export const placeQuerySchema = pageQuerySchema
  .extend({
    kind: z.enum(PLACE_KINDS).optional(),
    province: regionNameSchema.optional(),
    city: regionNameSchema.optional(),
    brandId: contentIdSchema.optional(),
    licenceCategory: categorySchema.optional(),
    q: createTextSchema(0, PLACE_SEARCH_MAX_LENGTH).pipe(lookupTextSchema).optional(),
    lat: numericTextSchema.pipe(coordinateSchema.shape.lat).optional(),
    lng: numericTextSchema.pipe(coordinateSchema.shape.lng).optional(),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    createIssueOptions({ zh: 'lat 和 lng 需要同时提供', en: 'Give both lat and lng' }),
  )
  .transform(({ province, city, q, lat, lng, ...query }, context) => {
    const region = resolveRegion({ province, city }, context);
    return {
      ...query,
      provinceCode: region.province?.code,
      cityCode: region.city?.code,
      searchText: q && normalizeText(q),
      origin: lat === undefined || lng === undefined ? undefined : roundCoordinate({ lat, lng }),
    };
  });
export type PlaceQuery = z.output<typeof placeQuerySchema>;
