import { convertToYuan } from '@hoverbook/core/catalog/prices';
import { createPage, getPageOffset, type Page } from '@hoverbook/core/common/paging';
import type { PriceReport, PriceReportQuery } from '@hoverbook/core/editor/price-reports';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { PurchasePriceEntity } from '../catalog/purchase-price.entity';

interface PriceReportRow extends Omit<PriceReport, 'priceCny' | 'retailPriceCny'> {
  priceFen: number;
  retailPriceFen: number | null;
}

const PRICE_REPORTS_SQL = `
  SELECT report.id, price_fen AS "priceFen", retail_price_fen AS "retailPriceFen", nickname,
    purchased_on::text AS "purchasedOn",
    json_build_object('zh', models.name, 'en', models.en -> 'name') AS "modelName"
  FROM purchase_prices AS report
    JOIN models ON models.id = model_id
    LEFT JOIN users ON users.id = user_id
  WHERE $1::text IS NULL OR model_id = $1
  ORDER BY report.created_at DESC, report.id LIMIT $2 OFFSET $3`;

function serializeRow({ priceFen, retailPriceFen, ...fields }: PriceReportRow): PriceReport {
  const retailPriceCny = retailPriceFen === null ? null : convertToYuan(retailPriceFen);
  return { ...fields, priceCny: convertToYuan(priceFen), retailPriceCny };
}

@Injectable()
export class PriceReportService {
  constructor(private readonly dataSource: DataSource) {}

  async listPriceReports(query: PriceReportQuery): Promise<Page<PriceReport>> {
    const { modelId } = query;
    const parameters = [modelId, query.pageSize, getPageOffset(query)];
    const [rows, total] = await Promise.all([
      this.dataSource.query<PriceReportRow[]>(PRICE_REPORTS_SQL, parameters),
      this.dataSource.manager.countBy(PurchasePriceEntity, modelId ? { modelId } : {}),
    ]);
    return createPage(query, rows.map(serializeRow), total);
  }
}
