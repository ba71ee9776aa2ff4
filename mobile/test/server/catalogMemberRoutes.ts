import { randomUUID } from 'node:crypto';
import { authorSchema } from '@hoverbook/core/account/user';
import {
  favouriteInputSchema,
  purchasePriceInputSchema,
  searchInputSchema,
} from '@hoverbook/core/catalog/member-data';
import { findPurchasePriceRefusal } from '@hoverbook/core/catalog/purchase-prices';
import {
  reviewInputSchema,
  reviewQuerySchema,
  reviewWithModelSchema,
} from '@hoverbook/core/catalog/review';
import { trimSearchHistory } from '@hoverbook/core/catalog/search-history';
import { pageQuerySchema, slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { type CatalogState, getModel, getToday, requireRecord } from './catalogState';
import { parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

const findOwnRecord = (records, userId, modelId) =>
  records.find(record => record.userId === userId && record.modelId === modelId) ?? null;

function upsertOwnRecord(records, userId, input) {
  const existingRecord = findOwnRecord(records, userId, input.modelId);
  if (existingRecord) return Object.assign(existingRecord, input);
  records.unshift({ id: randomUUID(), userId, createdAt: new Date().toISOString(), ...input });
  return records[0];
}

export function addCatalogMemberRoutes(server: ServerContext, catalog: CatalogState) {
  const { app, users } = server;
  const getUserId = request => requireUser(server, request).id;
  const addAuthor = review => ({
    ...review,
    author: users.has(review.userId) ? authorSchema.parse(users.get(review.userId)) : null,
  });

  function listOwnRecords(records, request, serializeRecord) {
    const userId = getUserId(request);
    const items = records.filter(record => record.userId === userId).map(serializeRecord);
    return request.json(slicePage(parseInput(pageQuerySchema, request.req.query()), items));
  }

  function deleteOwnedRecord(records, request) {
    const user = requireUser(server, request);
    const record = requireRecord(records, request.req.param('id'));
    if (record.userId !== user.id && user.role !== 'editor') throw commonRefusals.forbidden();
    records.splice(records.indexOf(record), 1);
    return request.body(null, 204);
  }

  app.get('/models/:id/mine', request => {
    const userId = getUserId(request);
    const modelId = request.req.param('id');
    const review = findOwnRecord(catalog.reviews, userId, modelId);
    return request.json({
      isFavourite: findOwnRecord(catalog.favourites, userId, modelId) !== null,
      review: review && addAuthor(review),
      purchasePrice: findOwnRecord(catalog.purchasePrices, userId, modelId),
    });
  });

  app.get('/reviews', request => {
    const query = parseInput(reviewQuerySchema, request.req.query());
    const reviews = catalog.reviews.filter(review => review.modelId === query.modelId);
    return request.json(slicePage(query, reviews.map(addAuthor)));
  });

  app.get('/me/reviews', request =>
    listOwnRecords(catalog.reviews, request, review =>
      reviewWithModelSchema.parse({
        ...addAuthor(review),
        model: getModel(catalog, review.modelId),
      }),
    ),
  );

  app.post('/reviews', async request => {
    const userId = getUserId(request);
    const input = await parseBody(reviewInputSchema, request);
    requireRecord(catalog.models, input.modelId);
    return request.json(addAuthor(upsertOwnRecord(catalog.reviews, userId, input)));
  });

  app.delete('/reviews/:id', request => deleteOwnedRecord(catalog.reviews, request));

  app.post('/purchase-prices', async request => {
    const userId = getUserId(request);
    const input = await parseBody(purchasePriceInputSchema, request);
    const { retailPriceCny } = requireRecord(catalog.models, input.modelId);
    const refusal = findPurchasePriceRefusal(input, retailPriceCny, getToday());
    if (refusal) throw refusal;
    return request.json(upsertOwnRecord(catalog.purchasePrices, userId, input));
  });

  app.delete('/purchase-prices/:id', request => deleteOwnedRecord(catalog.purchasePrices, request));

  app.get('/favourites', request =>
    listOwnRecords(catalog.favourites, request, ({ modelId }) => getModel(catalog, modelId)),
  );

  app.post('/favourites', async request => {
    const userId = getUserId(request);
    const input = await parseBody(favouriteInputSchema, request);
    requireRecord(catalog.models, input.modelId);
    upsertOwnRecord(catalog.favourites, userId, input);
    return request.body(null, 204);
  });

  app.delete('/favourites/:modelId', request => {
    const favourite = findOwnRecord(
      catalog.favourites,
      getUserId(request),
      request.req.param('modelId'),
    );
    catalog.favourites = catalog.favourites.filter(candidate => candidate !== favourite);
    return request.body(null, 204);
  });

  app.get('/search-history', request =>
    request.json({ queries: catalog.searchHistories.get(getUserId(request)) ?? [] }),
  );

  app.post('/search-history', async request => {
    const userId = getUserId(request);
    const { query } = await parseBody(searchInputSchema, request);
    const queries = catalog.searchHistories.get(userId) ?? [];
    catalog.searchHistories.set(userId, trimSearchHistory([query, ...queries]));
    return request.body(null, 204);
  });

  app.delete('/search-history', request => {
    catalog.searchHistories.delete(getUserId(request));
    return request.body(null, 204);
  });
}
