import { buildModel, type ModelRecord } from '@hoverbook/core/catalog/build-model';
import type { Model } from '@hoverbook/core/catalog/model';
import type { ModelQuery } from '@hoverbook/core/catalog/model-query';
import { getPriceWindowStart } from '@hoverbook/core/catalog/purchase-prices';
import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { getChinaDate } from '@hoverbook/core/common/time';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { Clock } from '../platform/clock';
import { createModelListSql, MODEL_COLUMNS, MODEL_ORDER_SQL } from './catalog-sql';
import { FavouriteEntity } from './favourite.entity';
import { ViewService } from './view.service';

@Injectable()
export class ModelService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly views: ViewService,
  ) {}

  async getModel(id: string): Promise<Model> {
    const [model] = await this.selectModels('WHERE id = :id', { id });
    if (!model) throw commonRefusals.notFound();
    return model;
  }

  async listModels(query: ModelQuery): Promise<Page<Model>> {
    const { createConditionSql, totalSql, parameters } = createModelListSql(query);
    const [{ total }] = await runNamedQuery<[{ total: number }]>(
      this.dataSource,
      totalSql,
      parameters,
    );
    const items = await this.selectModels(
      `WHERE ${createConditionSql(total)} ORDER BY ${MODEL_ORDER_SQL[query.sort]}
       LIMIT :pageSize OFFSET :offset`,
      { ...parameters, pageSize: query.pageSize, offset: getPageOffset(query) },
    );
    return createPage(query, items, total);
  }

  async listFavouriteModels(userId: string, query: PageQuery): Promise<Page<Model>> {
    const [items, total] = await Promise.all([
      this.selectModels(
        `JOIN favourites ON model_id = id WHERE user_id = :userId
         ORDER BY favourites.created_at DESC, id LIMIT :pageSize OFFSET :offset`,
        { userId, pageSize: query.pageSize, offset: getPageOffset(query) },
      ),
      this.dataSource.manager.countBy(FavouriteEntity, { userId }),
    ]);
    return createPage(query, items, total);
  }

  private async selectModels(clausesSql: string, parameters: object): Promise<Model[]> {
    const today = getChinaDate(this.clock.getTimeMs());
    await this.views.expireViews(today);
    const records = await runNamedQuery<ModelRecord[]>(
      this.dataSource,
      `SELECT ${MODEL_COLUMNS} FROM models ${clausesSql}`,
      { ...parameters, priceWindowStart: getPriceWindowStart(today) },
    );
    return records.map(record => buildModel(record, today));
  }
}
