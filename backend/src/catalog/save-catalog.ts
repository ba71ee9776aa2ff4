import type { ArticleInput } from '@hoverbook/core/catalog/article';
import type { BrandInput } from '@hoverbook/core/catalog/brand';
import type { ModelInput } from '@hoverbook/core/catalog/model-input';
import { convertOptionalToFen } from '@hoverbook/core/catalog/prices';
import { catalogRefusals } from '@hoverbook/core/catalog/refusals';
import { getReleaseStartDate } from '@hoverbook/core/catalog/release';
import {
  createSearchText,
  listArticlePhrases,
  listModelPhrases,
} from '@hoverbook/core/catalog/search';
import { getFlyingWeightG } from '@hoverbook/core/catalog/specs';
import { pinyin } from 'pinyin-pro';
import type { EntityManager } from 'typeorm';
import { ArticleEntity } from './article.entity';
import { BrandEntity } from './brand.entity';
import { ModelSearchEntity } from './model-search.entity';
import { ModelEntity } from './model.entity';

// Each save function inserts or replaces one record, and must run inside a transaction.

/** The `kind` arguments of `claimChangedContent` and `markContentEdited`. */
export const CATALOG_CONTENT_KINDS = {
  brand: 'brand',
  model: 'model',
  article: 'article',
} as const;

function createModelSearchText(model: ModelEntity, brand: BrandEntity): string {
  const romanizedNames = [model.name, brand.name].map(name =>
    pinyin(name, { toneType: 'none', nonZh: 'consecutive', v: true }),
  );
  return createSearchText([...listModelPhrases(model, brand), ...romanizedNames]);
}

export async function saveBrand(
  manager: EntityManager,
  id: string,
  input: BrandInput,
): Promise<void> {
  const brand = { ...input, id };
  await manager.upsert(BrandEntity, brand, ['id']);
  const models = await manager.findBy(ModelEntity, { brandId: id });
  await manager.query(
    `UPDATE model_search SET search_text = texts.search_text
     FROM unnest($1::text[], $2::text[]) AS texts (id, search_text) WHERE model_id = texts.id`,
    [models.map(model => model.id), models.map(model => createModelSearchText(model, brand))],
  );
}

export async function saveModel(
  manager: EntityManager,
  id: string,
  input: ModelInput,
): Promise<void> {
  // The lock keeps a concurrent rename of the brand from missing this model's search text.
  const brand = await manager.findOne(BrandEntity, {
    where: { id: input.brandId },
    lock: { mode: 'pessimistic_read' },
  });
  if (!brand) throw catalogRefusals.unknownBrand(input.brandId);

  const { retailPriceCny, priceMinCny, priceMaxCny, ...fields } = input;
  const model: ModelEntity = {
    ...fields,
    id,
    retailPriceFen: convertOptionalToFen(retailPriceCny),
    priceMinFen: convertOptionalToFen(priceMinCny),
    priceMaxFen: convertOptionalToFen(priceMaxCny),
    releaseStartDate: input.releaseDate && getReleaseStartDate(input.releaseDate),
  };
  const searchEntry: ModelSearchEntity = {
    modelId: id,
    retailPriceFen: model.retailPriceFen,
    weightG: getFlyingWeightG(model.specs),
    brandId: model.brandId,
    scenarios: model.scenarios,
    searchText: createModelSearchText(model, brand),
  };
  await manager.upsert(ModelEntity, model, ['id']);
  await manager.upsert(ModelSearchEntity, searchEntry, ['modelId']);
}

export async function saveArticle(
  manager: EntityManager,
  id: string,
  input: ArticleInput,
): Promise<void> {
  const article: ArticleEntity = {
    ...input,
    id,
    publishedAt: new Date(input.publishedAt),
    searchText: createSearchText(listArticlePhrases(input)),
  };
  await manager.upsert(ArticleEntity, article, ['id']);
}
