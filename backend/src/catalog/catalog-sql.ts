import type { ArticleQuery } from '@hoverbook/core/catalog/article';
import type { ModelFilters, ModelQuery, ModelSort } from '@hoverbook/core/catalog/model-query';
import { convertToFen } from '@hoverbook/core/catalog/prices';
import { splitCatalogTerms } from '@hoverbook/core/catalog/search';
import type { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { createTermSearchSql } from '../database/search-sql';
import { joinConditions } from '../database/sql-fragments';

/** Selects a `ModelRecord`. Needs the parameter `priceWindowStart`. */
export const MODEL_COLUMNS = `models.id, brand_id AS "brandId", name, aliases, description,
  scenarios, release_date AS "releaseDate", CAST(figures_as_of AS text) AS "figuresAsOf",
  CAST(retail_price_fen AS float8) / 100 AS "retailPriceCny",
  CAST(price_min_fen AS float8) / 100 AS "priceMinCny",
  CAST(price_max_fen AS float8) / 100 AS "priceMaxCny",
  is_price_approximate AS "isPriceApproximate", images, specs, spec_note AS "specNote", en,
  views_total AS "viewsTotal", views_30d AS "views30d", star_counts AS "starCounts",
  to_json(ARRAY(
    SELECT price_fen FROM purchase_prices
    WHERE model_id = models.id AND purchased_on >= :priceWindowStart
  )) AS "recentPricesFen"`;

/** Each order has an index. */
export const MODEL_ORDER_SQL: Record<ModelSort, string> = {
  views: 'views_30d DESC, rating_avg DESC, name, id',
  viewsTotal: 'views_total DESC, rating_avg DESC, name, id',
  price: 'retail_price_fen, name, id',
  priceDesc: 'retail_price_fen DESC NULLS LAST, name, id',
  releaseDate: 'release_start_date DESC NULLS LAST, name, id',
};

/** Sorting more matches than this costs more than scanning an order's index for one page. */
const MAX_SORTED_MATCHES = 400;

/** SQL conditions for `filters`, each empty when it does not apply, and their parameters. */
function createFilterSql(filters: ModelFilters) {
  const { brandId, scenario, minPriceCny, maxPriceCny, minWeightG, maxWeightG } = filters;
  const terms = splitCatalogTerms(filters.q);
  const termSearch = createTermSearchSql(terms);
  return {
    textSql: termSearch.conditionSql,
    categorySql: joinConditions([
      brandId && 'brand_id = :brandId',
      scenario && 'scenarios @> ARRAY[:scenario]',
    ]),
    rangeSql: joinConditions([
      minPriceCny !== undefined && 'retail_price_fen >= :minPriceFen',
      maxPriceCny !== undefined && 'retail_price_fen <= :maxPriceFen',
      minWeightG !== undefined && 'weight_g >= :minWeightG',
      maxWeightG !== undefined && 'weight_g <= :maxWeightG',
    ]),
    parameters: {
      ...filters,
      ...termSearch.parameters,
      grams: terms.flatMap(term => term.match(/.{1,2}/gu) ?? []),
      brandId: brandId ?? '',
      scenario: scenario ?? '',
      minPriceFen: minPriceCny && convertToFen(minPriceCny),
      maxPriceFen: maxPriceCny && convertToFen(maxPriceCny),
    },
  };
}

/** A search is counted first, because the faster form of its condition depends on the count. */
export async function createModelListSql(dataSource: DataSource, query: ModelQuery) {
  const { textSql, categorySql, rangeSql, parameters } = createFilterSql(query);
  if (!textSql && !rangeSql && !query.ids) {
    return {
      totalSql: `SELECT coalesce(sum(model_count), 0) FROM model_counts
        WHERE brand_id = :brandId AND scenario = :scenario`,
      conditionSql: categorySql || 'true',
      parameters,
    };
  }

  const matchSql = joinConditions([
    query.ids && 'model_id = ANY(:ids)',
    rangeSql,
    categorySql,
    textSql,
  ]);
  // Implied by textSql, and added only so that the GIN index can narrow the candidates.
  const gramSql = textSql && 'list_search_grams(search_text) @> :grams';
  const matchesSql = `model_search WHERE ${joinConditions([matchSql, gramSql])}`;
  const countSql = `SELECT count(*) AS total FROM ${matchesSql}`;
  const [{ total }] = await runNamedQuery<[{ total: number }]>(dataSource, countSql, parameters);
  return {
    totalSql: `SELECT ${total}`,
    // The planner cannot estimate text matches. It never turns a scalar subquery into a join.
    conditionSql:
      total <= MAX_SORTED_MATCHES
        ? `id IN (SELECT model_id FROM ${matchesSql})`
        : `(SELECT ${matchSql} FROM model_search WHERE model_id = id)`,
    parameters,
  };
}

export function createArticleListSql(query: ArticleQuery) {
  const { textSql, categorySql, rangeSql, parameters } = createFilterSql(query);
  const modelSql = joinConditions([categorySql, rangeSql]);
  const conditionSql = joinConditions([
    query.type && 'type = :type',
    query.modelId && 'model_ids @> ARRAY[:modelId]',
    modelSql && `EXISTS (SELECT FROM model_search WHERE model_id = ANY(model_ids) AND ${modelSql})`,
    textSql &&
      `((${textSql}) OR EXISTS (
        SELECT FROM model_search WHERE model_id = ANY(model_ids) AND ${textSql}))`,
  ]);
  return { conditionSql: conditionSql || 'true', parameters };
}
