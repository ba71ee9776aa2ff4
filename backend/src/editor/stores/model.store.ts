import type { ModelInput } from '@hoverbook/core/catalog/model-input';
import { convertOptionalToYuan } from '@hoverbook/core/catalog/prices';
import type { LocalizedText } from '@hoverbook/core/common/language';
import { createDependentGroup, type DependentKind } from '@hoverbook/core/editor/dependents';
import { summarizeModel } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ModelEntity } from '../../catalog/model.entity';
import { ModelService } from '../../catalog/model.service';
import { CATALOG_CONTENT_KINDS, saveModel } from '../../catalog/save-catalog';
import type { RecordStore } from '../record-store';

const MEMBER_DATA_COUNTS_SQL = `
  SELECT 'reviews' AS kind, count(*) FROM reviews WHERE model_id = $1
  UNION ALL SELECT 'price-reports', count(*) FROM purchase_prices WHERE model_id = $1
  UNION ALL SELECT 'favourites', count(*) FROM favourites WHERE model_id = $1
  UNION ALL SELECT 'post-tags', count(*) FROM posts WHERE model_ids @> ARRAY[$1]
  UNION ALL SELECT 'owned-models', count(*) FROM users WHERE owned_model_ids @> ARRAY[$1]`;

@Injectable()
export class ModelStore implements RecordStore<ModelInput> {
  readonly contentKind = CATALOG_CONTENT_KINDS.model;
  readonly saveInput = saveModel;

  constructor(private readonly models: ModelService) {}

  async listSummaries({ page, pageSize, q }: RecordQuery) {
    const modelPage = await this.models.listModels({ page, pageSize, q, sort: 'releaseDate' });
    return { ...modelPage, items: modelPage.items.map(summarizeModel) };
  }

  async findInput(manager: EntityManager, modelId: string) {
    const model = await manager.findOneBy(ModelEntity, { id: modelId });
    if (!model) return null;
    const { id, releaseStartDate, retailPriceFen, priceMinFen, priceMaxFen, ...fields } = model;
    return {
      ...fields,
      retailPriceCny: convertOptionalToYuan(retailPriceFen),
      priceMinCny: convertOptionalToYuan(priceMinFen),
      priceMaxCny: convertOptionalToYuan(priceMaxFen),
    };
  }

  /** Foreign keys cascade to reviews, price reports and favourites, but cannot cover arrays. */
  async deleteRecord(manager: EntityManager, id: string) {
    await manager.query(
      `UPDATE users SET owned_model_ids = array_remove(owned_model_ids, $1)
       WHERE owned_model_ids @> ARRAY[$1]`,
      [id],
    );
    await manager.query(
      'UPDATE posts SET model_ids = array_remove(model_ids, $1) WHERE model_ids @> ARRAY[$1]',
      [id],
    );
    await manager.delete(ModelEntity, { id });
  }

  async listDependents(manager: EntityManager, id: string) {
    const articleTitles = await manager.query<LocalizedText[]>(
      `SELECT title AS zh, en ->> 'title' AS en FROM articles
       WHERE model_ids @> ARRAY[$1] ORDER BY published_at DESC`,
      [id],
    );
    const memberDataCounts = await manager.query<{ kind: DependentKind; count: number }[]>(
      MEMBER_DATA_COUNTS_SQL,
      [id],
    );
    return [
      createDependentGroup('articles', articleTitles),
      ...memberDataCounts.map(group => ({ ...group, titles: [] })),
    ];
  }

  listImageUrls({ images }: ModelInput) {
    return images;
  }
}
