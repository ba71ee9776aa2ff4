import type { ArticleInput } from '@hoverbook/core/catalog/article';
import type { BrandInput } from '@hoverbook/core/catalog/brand';
import type { ModelInput } from '@hoverbook/core/catalog/model-input';
import { convertToFen } from '@hoverbook/core/catalog/prices';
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
import { ModelEntity } from './model.entity';

// Each save function inserts or replaces one record, and must run inside a transaction.

/** The `kind` arguments of `claimChangedContent` and `markContentEdited`. */
export const CATALOG_CONTENT_KINDS = {
  brand: 'brand',
  model: 'model',
  article: 'article',
} as const;

const convertOptionalPrice = (yuan: number | null) => (yuan === null ? null : convertToFen(yuan));

function createModelSearchText(model: ModelEntity, brand: BrandEntity): string {
  const romanizedNames = [model.name, brand.name].map(name =>
    pinyin(name, { toneType: 'none', nonZh: 'consecutive', v: true }),
  );
  return createSearchText([...listModelPhrases(model, brand), ...romanizedNames]);
}

async function saveSearchTexts(manager: EntityManager, models: ModelEntity[], brand: BrandEntity) {
  await manager.query(
    `INSERT INTO model_search_texts SELECT * FROM unnest($1::text[], $2::text[])
     ON CONFLICT (model_id) DO UPDATE SET search_text = excluded.search_text`,
    [models.map(model => model.id), models.map(model => createModelSearchText(model, brand))],
  );
}

export async function saveBrand(
  manager: EntityManager,
  id: string,
  input: BrandInput,
): Promise<void> {
  const brand = { ...input, id };
  await manager.upsert(BrandEntity, brand, ['id']);
  await saveSearchTexts(manager, await manager.findBy(ModelEntity, { brandId: id }), brand);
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
    retailPriceFen: convertOptionalPrice(retailPriceCny),
    priceMinFen: convertOptionalPrice(priceMinCny),
    priceMaxFen: convertOptionalPrice(priceMaxCny),
    releaseStartDate: input.releaseDate && getReleaseStartDate(input.releaseDate),
    weightG: getFlyingWeightG(input.specs),
  };
  await manager.upsert(ModelEntity, model, ['id']);
  await saveSearchTexts(manager, [model], brand);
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
