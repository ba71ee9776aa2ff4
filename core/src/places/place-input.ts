import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import {
  contentIdSchema,
  createIssueOptions,
  createTextSchema,
  createUniqueListSchema,
} from '../common/schemas';
import { LICENCE_CATEGORIES } from '../exam/categories';
import { categorySchema } from '../exam/category-schemas';
import { CHINA_BOUNDS, type Coordinate, isInsideBox, roundCoordinate } from '../geo/coordinate';
import { convertDatum, DATUMS } from '../geo/datums';
import { getDistanceKm } from '../geo/distance';
import { type City, getProvince } from '../geo/regions';
import { phoneSchema } from './phone';
import { type Place, PLACE_KINDS } from './place';
import { regionNameSchema, resolveRegion } from './region-input';

const PLACE_NAME_MAX_LENGTH = 80;
const PLACE_ADDRESS_MAX_LENGTH = 200;
const MAX_PLACE_BRANDS = 50;

// The largest prefectures reach about 800 km from their seat.
const MAX_CITY_DISTANCE_KM = 850;

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

export const typedDegreesSchema = z
  .union([z.number(), z.string().max(40)])
  .transform((value, context) => {
    if (typeof value === 'number') return value;
    const decimal = value.normalize('NFKC').replace('。', '.').trim().replace(/°$/, '');
    if (DECIMAL_PATTERN.test(decimal)) return Number(decimal);
    const text = { zh: '请填写十进制度数，如 22.5431', en: 'Use decimal degrees, such as 22.5431' };
    context.addIssue({ code: 'custom', ...createIssueOptions(text) });
    return z.NEVER;
  });

function describeCoordinateError({ lat, lng }: Coordinate, city: City): LocalizedText | undefined {
  if (isInsideBox({ lat: lng, lng: lat }, CHINA_BOUNDS)) {
    return { zh: '纬度和经度填反了', en: 'Latitude and longitude are swapped' };
  }
  if (!isInsideBox({ lat, lng }, CHINA_BOUNDS)) {
    return { zh: '坐标不在中国范围内', en: 'These coordinates are outside China' };
  }
  const distanceKm = Math.round(getDistanceKm({ lat, lng }, city.center));
  if (distanceKm <= MAX_CITY_DISTANCE_KM) return undefined;
  return {
    zh: `坐标距${city.name.zh} ${distanceKm} 公里，请核对城市和坐标`,
    en: `These coordinates are ${distanceKm} km from ${city.name.en}. Check both`,
  };
}

/** The field that shows a coordinate error: `lng` if it alone is out of range, otherwise `lat`. */
function getInvalidAxis({ lat, lng }: Coordinate): keyof Coordinate {
  const isLatitudeInRange = lat >= CHINA_BOUNDS.south && lat <= CHINA_BOUNDS.north;
  return isLatitudeInRange && !isInsideBox({ lat, lng }, CHINA_BOUNDS) ? 'lng' : 'lat';
}

/**
 * A place as a form, an imported row or a request body gives it. The output is in WGS-84 and has no
 * `datum`, so parsing it again, as the server does after a form, changes nothing.
 */
export const placeInputSchema = z
  .object({
    kind: z.enum(PLACE_KINDS),
    name: createTextSchema(1, PLACE_NAME_MAX_LENGTH),
    phone: phoneSchema,
    address: createTextSchema(1, PLACE_ADDRESS_MAX_LENGTH),
    province: regionNameSchema.optional(),
    city: regionNameSchema.min(1),
    lat: typedDegreesSchema,
    lng: typedDegreesSchema,
    datum: z.enum(DATUMS).default('wgs84'),
    brandIds: createUniqueListSchema(contentIdSchema, MAX_PLACE_BRANDS).default([]),
    licenceCategories: createUniqueListSchema(categorySchema, LICENCE_CATEGORIES.length).default(
      [],
    ),
    en: z
      .object({
        name: createTextSchema(0, PLACE_NAME_MAX_LENGTH),
        address: createTextSchema(0, PLACE_ADDRESS_MAX_LENGTH),
      })
      .nullish(),
  })
  .transform(({ datum, ...fields }, context): Omit<Place, 'id'> => {
    const { city } = resolveRegion(fields, context);
    if (!city) return z.NEVER;

    const coordinateError = describeCoordinateError(fields, city);
    if (coordinateError) {
      context.addIssue({
        code: 'custom',
        ...createIssueOptions(coordinateError, [getInvalidAxis(fields)]),
      });
      return z.NEVER;
    }

    return {
      ...fields,
      province: getProvince(city).officialName,
      city: city.officialName,
      cityCode: city.code,
      ...roundCoordinate(convertDatum(fields, datum, 'wgs84')),
      en: fields.en?.name || fields.en?.address ? fields.en : null,
    };
  });
export type PlaceFormValues = z.input<typeof placeInputSchema>;
export type PlaceInput = z.output<typeof placeInputSchema>;
