import { buildModel, type ModelRecord } from '@hoverbook/core/catalog/build-model';
import type { Model } from '@hoverbook/core/catalog/model';
import type { ModelQuery } from '@hoverbook/core/catalog/model-query';
import { getPriceWindowStart } from '@hoverbook/core/catalog/purchase-prices';
import type { Page, PageQuery } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runNamedQuery } from '../database/named-query';
import { type PageSql, runPageQuery } from '../database/page-query';
import { Clock } from '../platform/clock';
import { createModelListSql, MODEL_COLUMNS, MODEL_ORDER_SQL } from './catalog-sql';
import { ViewService } from './view.service';

@Injectable()
export class ModelService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly views: ViewService,
  ) {}

  async getModel(id: string): Promise<Model> {
    const today = await this.prepareCurrentDate();
    const [record] = await runNamedQuery<ModelRecord[]>(
      this.dataSource,
      `SELECT ${MODEL_COLUMNS} FROM models WHERE id = :id`,
      { id, priceWindowStart: getPriceWindowStart(today) },
    );
    if (!record) throw commonRefusals.notFound();
    return buildModel(record, today);
  }

  async listModels(query: ModelQuery): Promise<Page<Model>> {
    const { conditionSql, totalSql, parameters } = await createModelListSql(this.dataSource, query);
    return this.selectPage(query, {
      rowsSql: `SELECT ${MODEL_COLUMNS} FROM models
        WHERE ${conditionSql} ORDER BY ${MODEL_ORDER_SQL[query.sort]}`,
      totalSql,
      parameters,
    });
  }

  listFavouriteModels(userId: string, query: PageQuery): Promise<Page<Model>> {
    return this.selectPage(query, {
      rowsSql: `SELECT ${MODEL_COLUMNS} FROM models JOIN favourites ON model_id = id
        WHERE user_id = :userId ORDER BY favourites.created_at DESC, id`,
      totalSql: 'SELECT count(*) FROM favourites WHERE user_id = :userId',
      parameters: { userId },
    });
  }

  private async selectPage(query: PageQuery, pageSql: PageSql): Promise<Page<Model>> {
    const today = await this.prepareCurrentDate();
    const page = await runPageQuery<ModelRecord>(this.dataSource, query, {
      ...pageSql,
      parameters: { ...pageSql.parameters, priceWindowStart: getPriceWindowStart(today) },
    });
    return { ...page, items: page.items.map(record => buildModel(record, today)) };
  }

  /** Returns today's date, once `views_30d` is correct for it. */
  private async prepareCurrentDate(): Promise<string> {
    const today = this.clock.getToday();
    await this.views.expireViews(today);
    return today;
  }
}
