import type { ArticleQuery } from '@hoverbook/core/catalog/article';
import type { ModelFilters, ModelQuery, ModelSort } from '@hoverbook/core/catalog/model-query';
import { convertToFen } from '@hoverbook/core/catalog/prices';
import { splitSearchTerms } from '@hoverbook/core/catalog/search';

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

function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/** SQL conditions for `filters`, each empty when it does not apply, and their parameters. */
function createFilterSql(filters: ModelFilters) {
  const { brandId, scenario, minPriceCny, maxPriceCny, minWeightG, maxWeightG } = filters;
  const terms = splitSearchTerms(filters.q);
  return {
    textSql: joinConditions(terms.map((_, index) => `strpos(search_text, :term${index}) > 0`)),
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
      ...Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
      allTerms: terms.join(' '),
      brandId: brandId ?? '',
      scenario: scenario ?? '',
      minPriceFen: minPriceCny && convertToFen(minPriceCny),
      maxPriceFen: maxPriceCny && convertToFen(maxPriceCny),
    },
  };
}

export function createModelListSql(query: ModelQuery) {
  const { textSql, categorySql, rangeSql, parameters } = createFilterSql(query);
  // The index finds the texts that have every gram; strpos then checks the grams' order.
  const matchingTextsSql = `model_search_texts
    WHERE list_search_grams(search_text) @> list_search_grams(:allTerms) AND ${textSql}`;
  const idsSql = query.ids && 'id = ANY(:ids)';
  const searchSql = textSql && `id IN (SELECT model_id FROM ${matchingTextsSql})`;
  const conditionSql = joinConditions([categorySql, rangeSql, idsSql, searchSql]) || 'true';

  function createTotalSql(): string {
    if (rangeSql || idsSql || (textSql && categorySql)) {
      return `SELECT count(*) FROM models WHERE ${conditionSql}`;
    }
    if (textSql) return `SELECT count(*) FROM ${matchingTextsSql}`;
    return `SELECT coalesce(sum(model_count), 0) FROM model_counts
      WHERE brand_id = :brandId AND scenario = :scenario`;
  }

  return { conditionSql, totalSql: createTotalSql(), parameters };
}

export function createArticleListSql(query: ArticleQuery) {
  const { textSql, categorySql, rangeSql, parameters } = createFilterSql(query);
  const modelSql = joinConditions([categorySql, rangeSql]);
  const conditionSql = joinConditions([
    query.type && 'type = :type',
    query.modelId && 'model_ids @> ARRAY[:modelId]',
    modelSql && `EXISTS (SELECT FROM models WHERE id = ANY(model_ids) AND ${modelSql})`,
    textSql &&
      `((${textSql}) OR EXISTS (
        SELECT FROM model_search_texts WHERE model_id = ANY(model_ids) AND ${textSql}))`,
  ]);
  return { conditionSql: conditionSql || 'true', parameters };
}
