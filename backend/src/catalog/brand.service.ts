import type { Brand } from '@hoverbook/core/catalog/brand';
import type { Page, PageQuery } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runPageQuery } from '../database/page-query';

const SELECT_BRANDS_SQL = `
  SELECT id, name, aliases, en, logo_url AS "logoUrl", sort_order AS "sortOrder",
    coalesce(model_count, 0) AS "modelCount"
  FROM brands LEFT JOIN model_counts ON brand_id = id AND scenario = ''`;

@Injectable()
export class BrandService {
  constructor(private readonly dataSource: DataSource) {}

  async getBrand(id: string): Promise<Brand> {
    const [brand] = await this.dataSource.query<Brand[]>(`${SELECT_BRANDS_SQL} WHERE id = $1`, [
      id,
    ]);
    if (!brand) throw commonRefusals.notFound();
    return brand;
  }

  listBrands(query: PageQuery): Promise<Page<Brand>> {
    return runPageQuery(this.dataSource, query, {
      rowsSql: `${SELECT_BRANDS_SQL} ORDER BY sort_order, name, id`,
      totalSql: 'SELECT count(*) FROM brands',
    });
  }
}
