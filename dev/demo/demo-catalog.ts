import { VIEW_WINDOW_DAYS } from '@hoverbook/core/catalog/views';
import {
  createRandom,
  pickInteger,
  type Random,
  shuffleItems,
} from '@hoverbook/core/common/random';
import { DAY_MS, getChinaDate, HOUR_MS, subtractDays } from '@hoverbook/core/common/time';
import { FavouriteEntity } from '../../backend/src/catalog/favourite.entity';
import { ModelEntity } from '../../backend/src/catalog/model.entity';
import { PurchasePriceEntity } from '../../backend/src/catalog/purchase-price.entity';
import { ReviewEntity } from '../../backend/src/catalog/review.entity';
import { saveArticle } from '../../backend/src/catalog/save-catalog';
import { TEST_LOGINS } from '../test-logins';
import { DEMO_ARTICLES } from './demo-articles';
import { MODEL_WITH_TWO_REPORTS, POPULAR_MODEL_IDS } from './demo-catalog-ids';
import { listDemoReviews } from './demo-reviews';
import type { DemoContext } from './seed-demo-data';

const RANDOM_SEED = 5;
const MAX_ACTIVITY_AGE_DAYS = 60;
const PRICE_STEP_FEN = 1000;

async function insertViews({ manager, nowMs }: DemoContext, models: ModelEntity[], random: Random) {
  const modelIds = models.map(model => model.id);
  const recentCounts = modelIds.map(id => {
    const rank = POPULAR_MODEL_IDS.indexOf(id);
    return pickInteger(random, 8, 100) + (rank < 0 ? 0 : 120 * (POPULAR_MODEL_IDS.length - rank));
  });
  const totalCounts = recentCounts.map(count => count * pickInteger(random, 2, 14));
  await manager.query(
    `INSERT INTO model_views (model_id, viewed_on, device_id)
     SELECT model_id, $3::date - view_number % $4, gen_random_uuid()
     FROM unnest($1::text[], $2::integer[]) AS counts (model_id, view_count),
       generate_series(1, view_count) AS view_number`,
    [modelIds, recentCounts, getChinaDate(nowMs), VIEW_WINDOW_DAYS],
  );
  await manager.query(
    `UPDATE models SET views_30d = views_30d + recent_count, views_total = views_total + total_count
     FROM unnest($1::text[], $2::integer[], $3::integer[]) AS counts (model_id, recent_count, total_count)
     WHERE id = model_id`,
    [modelIds, recentCounts, totalCounts],
  );
}

function createReviews({ users, nowMs }: DemoContext, model: ModelEntity, random: Random) {
  const count = POPULAR_MODEL_IDS.includes(model.id)
    ? pickInteger(random, 7, 12)
    : pickInteger(random, 0, 4);
  const authors = shuffleItems(random, users);
  return shuffleItems(random, listDemoReviews(model.scenarios))
    .slice(0, count)
    .map(([stars, text], index) => ({
      modelId: model.id,
      userId: authors[index]?.id,
      stars,
      text,
      createdAt: new Date(nowMs - pickInteger(random, 1, MAX_ACTIVITY_AGE_DAYS) * DAY_MS),
    }));
}

function pickReportCount(modelId: string, random: Random): number {
  if (modelId === MODEL_WITH_TWO_REPORTS) return 2;
  return POPULAR_MODEL_IDS.includes(modelId)
    ? pickInteger(random, 6, 16)
    : pickInteger(random, 0, 5);
}

function createPriceReports({ users, nowMs }: DemoContext, model: ModelEntity, random: Random) {
  const { id: modelId, retailPriceFen } = model;
  if (retailPriceFen === null) return [];
  const fictionalMembers = shuffleItems(random, users.slice(TEST_LOGINS.length));
  return fictionalMembers.slice(0, pickReportCount(modelId, random)).map(member => {
    const ageDays = pickInteger(random, 1, MAX_ACTIVITY_AGE_DAYS);
    const paidFen = (retailPriceFen * pickInteger(random, 85, 100)) / 100;
    return {
      modelId,
      userId: member.id,
      priceFen: Math.floor(paidFen / PRICE_STEP_FEN) * PRICE_STEP_FEN,
      purchasedOn: subtractDays(getChinaDate(nowMs), ageDays),
      createdAt: new Date(nowMs - ageDays * DAY_MS),
    };
  });
}

function createFavourites({ users, nowMs }: DemoContext, random: Random) {
  return users.slice(0, TEST_LOGINS.length).flatMap(user =>
    shuffleItems(random, POPULAR_MODEL_IDS)
      .slice(0, pickInteger(random, 3, 5))
      .map((modelId, index) => ({
        userId: user.id,
        modelId,
        createdAt: new Date(nowMs - index * HOUR_MS),
      })),
  );
}

async function insertArticles({ manager, nowMs }: DemoContext) {
  for (const { id, modelId, ageDays, ...texts } of DEMO_ARTICLES) {
    const model = await manager.findOneByOrFail(ModelEntity, { id: modelId });
    const [coverUrl = ''] = model.images;
    const publishedAt = new Date(nowMs - ageDays * DAY_MS).toISOString();
    await saveArticle(manager, id, {
      ...texts,
      type: 'hands-on',
      modelIds: [modelId],
      coverUrl,
      publishedAt,
    });
  }
}

/** Fictional views, reviews, price reports, favourites and hands-on articles. */
export async function seedDemoCatalog(context: DemoContext): Promise<void> {
  const { manager } = context;
  const random = createRandom(RANDOM_SEED);
  const models = await manager.find(ModelEntity, { order: { id: 'ASC' } });
  const reviews = models.flatMap(model => createReviews(context, model, random));
  const priceReports = models.flatMap(model => createPriceReports(context, model, random));
  await manager.insert(ReviewEntity, reviews);
  await manager.insert(PurchasePriceEntity, priceReports);
  await manager.insert(FavouriteEntity, createFavourites(context, random));
  await insertViews(context, models, random);
  await insertArticles(context);
}
