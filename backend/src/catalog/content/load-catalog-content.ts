import path from 'node:path';
import {
  articleFileSchema,
  brandsFileSchema,
  modelsFileSchema,
} from '@hoverbook/core/catalog/content';
import type { EntityManager } from 'typeorm';
import { readYamlDirectory, readYamlFile } from '../../content/content-files';
import type { ContentContext, LoadedCounts } from '../../content/load-content';
import { claimChangedContent } from '../../content/shipped-content';
import { BrandEntity } from '../brand.entity';
import { CATALOG_CONTENT_KINDS, saveArticle, saveBrand, saveModel } from '../save-catalog';
import { publishImages, replaceImageUrls } from './publish-images';

async function readCatalogFiles(directory: string) {
  const brands = await readYamlFile(path.join(directory, 'brands.yaml'), brandsFileSchema);
  const modelFiles = await readYamlDirectory(path.join(directory, 'models'), modelsFileSchema);
  return {
    brands: brands.map((brand, index) => ({ ...brand, logoUrl: null, sortOrder: index + 1 })),
    models: modelFiles.flat(),
    articles: await readYamlDirectory(path.join(directory, 'articles'), articleFileSchema),
  };
}

async function saveChangedItems<Item extends { id: string }>(
  manager: EntityManager,
  kind: string,
  items: Item[],
  saveItem: (manager: EntityManager, id: string, item: NoInfer<Item>) => Promise<void>,
): Promise<number> {
  const changedItems = await claimChangedContent(manager, kind, items);
  for (const item of changedItems) await saveItem(manager, item.id, item);
  return changedItems.length;
}

export async function loadCatalogContent(context: ContentContext): Promise<LoadedCounts> {
  const { manager, contentDirectory, mediaDirectory } = context;
  const directory = path.join(contentDirectory, 'catalog');
  const publishedUrls = await publishImages(directory, mediaDirectory);
  const content = replaceImageUrls(await readCatalogFiles(directory), publishedUrls);
  const kinds = CATALOG_CONTENT_KINDS;

  const brandCount = await saveChangedItems(manager, kinds.brand, content.brands, saveBrand);
  // A brand that an editor has deleted receives no new models.
  const brandIds = new Set((await manager.find(BrandEntity)).map(brand => brand.id));
  const models = content.models.filter(model => brandIds.has(model.brandId));
  return {
    brands: brandCount,
    models: await saveChangedItems(manager, kinds.model, models, saveModel),
    articles: await saveChangedItems(manager, kinds.article, content.articles, saveArticle),
  };
}
