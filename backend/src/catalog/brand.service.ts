import type { Brand } from '@hoverbook/core/catalog/brand';
import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { BrandEntity } from './brand.entity';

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

  async listBrands(query: PageQuery): Promise<Page<Brand>> {
    const [items, total] = await Promise.all([
      this.dataSource.query<Brand[]>(
        `${SELECT_BRANDS_SQL} ORDER BY sort_order, name, id LIMIT $1 OFFSET $2`,
        [query.pageSize, getPageOffset(query)],
      ),
      this.dataSource.manager.count(BrandEntity),
    ]);
    return createPage(query, items, total);
  }
}
