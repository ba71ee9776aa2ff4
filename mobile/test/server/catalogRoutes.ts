import { articleQuerySchema, listedArticleSchema } from '@hoverbook/core/catalog/article';
import { modelQuerySchema } from '@hoverbook/core/catalog/model-query';
import { catalogRefusals } from '@hoverbook/core/catalog/refusals';
import { getReleaseStartDate } from '@hoverbook/core/catalog/release';
import {
  createSearchText,
  listArticlePhrases,
  listModelPhrases,
  splitCatalogTerms,
} from '@hoverbook/core/catalog/search';
import { getFlyingWeightG } from '@hoverbook/core/catalog/specs';
import { pageQuerySchema, slicePage } from '@hoverbook/core/common/paging';
import { addCatalogMemberRoutes } from './catalogMemberRoutes';
import { createCatalogState, getModel, getToday, requireRecord } from './catalogState';
import { findUser, parseInput, type ServerContext } from './serverContext';

const getReleaseTimeMs = ({ releaseDate }) =>
  releaseDate ? Date.parse(getReleaseStartDate(releaseDate)) : 0;

const MODEL_COMPARATORS = {
  views: (first, second) => second.views30d - first.views30d || second.ratingAvg - first.ratingAvg,
  viewsTotal: (first, second) =>
    second.viewsTotal - first.viewsTotal || second.ratingAvg - first.ratingAvg,
  price: (first, second) =>
    (first.retailPriceCny ?? Infinity) - (second.retailPriceCny ?? Infinity),
  priceDesc: (first, second) => (second.retailPriceCny ?? 0) - (first.retailPriceCny ?? 0),
  releaseDate: (first, second) => getReleaseTimeMs(second) - getReleaseTimeMs(first),
};

function isInRange(value: number | null, min?: number, max?: number) {
  if (min === undefined && max === undefined) return true;
  return value !== null && value >= (min ?? 0) && value <= (max ?? Infinity);
}

function matchesFilters(model, filters) {
  return (
    (!filters.brandId || model.brandId === filters.brandId) &&
    (!filters.scenario || model.scenarios.includes(filters.scenario)) &&
    isInRange(model.retailPriceCny, filters.minPriceCny, filters.maxPriceCny) &&
    isInRange(getFlyingWeightG(model.specs), filters.minWeightG, filters.maxWeightG)
  );
}

function matchesText(phrases: string[], query?: string) {
  return splitCatalogTerms(query).every(term => createSearchText(phrases).includes(term));
}

export function addCatalogRoutes(server: ServerContext) {
  const { app } = server;
  const catalog = createCatalogState();
  const matchesModelText = (model, query) =>
    matchesText(listModelPhrases(model, requireRecord(catalog.brands, model.brandId)), query);
  const addModelCount = brand => ({
    ...brand,
    modelCount: catalog.models.filter(model => model.brandId === brand.id).length,
  });

  app.get('/brands', request => {
    const query = parseInput(pageQuerySchema, request.req.query());
    return request.json(slicePage(query, catalog.brands.map(addModelCount)));
  });

  app.get('/brands/:id', request =>
    request.json(addModelCount(requireRecord(catalog.brands, request.req.param('id')))),
  );

  app.get('/models', request => {
    const query = parseInput(modelQuerySchema, request.req.query());
    const compareModels = MODEL_COMPARATORS[query.sort];
    const models = catalog.models
      .filter(model => !query.ids || query.ids.includes(model.id))
      .filter(model => matchesFilters(model, query) && matchesModelText(model, query.q))
      .map(model => getModel(catalog, model.id))
      .sort((first, second) => compareModels(first, second) || (first.name < second.name ? -1 : 1));
    return request.json(slicePage(query, models));
  });

  app.get('/models/:id', request => request.json(getModel(catalog, request.req.param('id'))));

  app.post('/models/:id/views', request => {
    const modelId = requireRecord(catalog.models, request.req.param('id')).id;
    const viewerIds = [findUser(server, request)?.id, request.req.header('x-device-id')].filter(
      Boolean,
    );
    if (viewerIds.length === 0) throw catalogRefusals.unknownViewer();
    const viewedOn = getToday();
    const isCounted = !catalog.views
      .filter(view => view.modelId === modelId && view.viewedOn === viewedOn)
      .some(view => view.viewerIds.some(viewerId => viewerIds.includes(viewerId)));
    catalog.views.push({ modelId, viewedOn, viewerIds, isCounted });
    const { viewsTotal, views30d } = getModel(catalog, modelId);
    return request.json({ viewsTotal, views30d });
  });

  app.get('/articles', request => {
    const { page, pageSize, q, type, modelId, ...filters } = parseInput(
      articleQuerySchema,
      request.req.query(),
    );
    const hasFilters = Object.values(filters).some(value => value !== undefined);
    const articles = catalog.articles
      .filter(article => {
        const linkedModels = catalog.models.filter(model => article.modelIds.includes(model.id));
        return (
          (!type || article.type === type) &&
          (!modelId || article.modelIds.includes(modelId)) &&
          (!hasFilters || linkedModels.some(model => matchesFilters(model, filters))) &&
          (matchesText(listArticlePhrases(article), q) ||
            linkedModels.some(model => matchesModelText(model, q)))
        );
      })
      .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt))
      .map(article => listedArticleSchema.parse(article));
    return request.json(slicePage({ page, pageSize }, articles));
  });

  app.get('/articles/:id', request =>
    request.json(requireRecord(catalog.articles, request.req.param('id'))),
  );

  addCatalogMemberRoutes(server, catalog);
  return { catalog };
}
