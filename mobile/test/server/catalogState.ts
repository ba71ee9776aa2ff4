import { buildModel } from '@hoverbook/core/catalog/build-model';
import { convertToFen } from '@hoverbook/core/catalog/prices';
import { getPriceWindowStart } from '@hoverbook/core/catalog/purchase-prices';
import { STAR_VALUES } from '@hoverbook/core/catalog/rating';
import { getViewWindowStart } from '@hoverbook/core/catalog/views';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { getChinaDate } from '@hoverbook/core/common/time';
import { SAMPLE_CATALOG } from '../../../core/test/catalog-factories';

export const getToday = () => getChinaDate(Date.now());

/** Starts with the sample catalog. Members' records are kept newest first. */
export function createCatalogState() {
  return {
    brands: [...SAMPLE_CATALOG.brands],
    models: [...SAMPLE_CATALOG.models],
    articles: [...SAMPLE_CATALOG.articles],
    views: [],
    reviews: [],
    purchasePrices: [],
    favourites: [],
    /** Queries by user id. */
    searchHistories: new Map<string, string[]>(),
  };
}
export type CatalogState = ReturnType<typeof createCatalogState>;

export function requireRecord(records, id: string) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw commonRefusals.notFound();
  return record;
}

export function getModel(catalog: CatalogState, id: string) {
  const filterByModel = records => records.filter(record => record.modelId === id);
  const views = filterByModel(catalog.views).filter(view => view.isCounted);
  const reviews = filterByModel(catalog.reviews);
  const today = getToday();
  const record = {
    ...requireRecord(catalog.models, id),
    viewsTotal: views.length,
    views30d: views.filter(view => view.viewedOn >= getViewWindowStart(today)).length,
    starCounts: STAR_VALUES.map(stars => reviews.filter(review => review.stars === stars).length),
    recentPricesFen: filterByModel(catalog.purchasePrices)
      .filter(price => price.purchasedOn >= getPriceWindowStart(today))
      .map(price => convertToFen(price.priceCny)),
  };
  return buildModel(record, today);
}
