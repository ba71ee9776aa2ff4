import type { PlaceQuery } from '@hoverbook/core/places/place-query';
import { createDistanceSql } from '../database/distance-sql';
import { joinConditions } from '../database/sql-fragments';

export const PLACE_COLUMNS = `id, kind, name, phone, address, province, city, lat, lng, en,
  city_code AS "cityCode", brand_ids AS "brandIds", licence_categories AS "licenceCategories"`;

export const DISTANCE_SQL = createDistanceSql(
  { lat: ':lat', lng: ':lng' },
  { lat: 'lat', lng: 'lng' },
);

const SEARCHED_TEXT_SQL = `lower(normalize(
  concat_ws(' ', name, address, en ->> 'name', en ->> 'address'), NFKC))`;

/** SQL for the filters of `query`. Its `:name` parameters are the fields of `query`. */
export function createPlaceSql(query: PlaceQuery) {
  const { kind, provinceCode, cityCode, brandId, licenceCategory, searchText } = query;
  const conditionSql =
    joinConditions([
      kind && 'kind = :kind',
      provinceCode && 'starts_with(city_code, left(:provinceCode, 2))',
      cityCode && 'city_code = :cityCode',
      brandId && 'brand_ids @> ARRAY[:brandId]',
      licenceCategory && 'licence_categories @> ARRAY[:licenceCategory]',
      searchText && `strpos(${SEARCHED_TEXT_SQL}, :searchText) > 0`,
    ]) || 'true';
  const storedCountConditionSql = joinConditions([
    kind && 'kind = :kind',
    brandId ? 'brand_id = :brandId' : "brand_id = ''",
    licenceCategory ? 'licence_category = :licenceCategory' : "licence_category = ''",
  ]);
  const hasStoredCount = !provinceCode && !cityCode && !searchText;
  const totalSql = hasStoredCount
    ? `SELECT coalesce(sum(place_count), 0) FROM place_counts WHERE ${storedCountConditionSql}`
    : `SELECT count(*) FROM places WHERE ${conditionSql}`;
  return { conditionSql, totalSql };
}
