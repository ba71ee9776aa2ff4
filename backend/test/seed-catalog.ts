import { SAMPLE_CATALOG } from '../../core/test/catalog-factories';
import { saveArticle, saveBrand, saveModel } from '../src/catalog/save-catalog';
import type { TestServer } from './test-server';

export function seedCatalog(
  server: TestServer,
  catalog: Partial<typeof SAMPLE_CATALOG> = SAMPLE_CATALOG,
) {
  const { brands = [], models = [], articles = [] } = catalog;
  return server.dataSource.transaction(async manager => {
    for (const brand of brands) await saveBrand(manager, brand.id, brand);
    for (const model of models) await saveModel(manager, model.id, model);
    for (const article of articles) await saveArticle(manager, article.id, article);
  });
}
