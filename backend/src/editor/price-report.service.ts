import { convertOptionalToYuan, convertToYuan } from '@hoverbook/core/catalog/prices';
import type { Page } from '@hoverbook/core/common/paging';
import type { PriceReport, PriceReportQuery } from '@hoverbook/core/editor/price-reports';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runPageQuery } from '../database/page-query';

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
    LEFT JOIN users ON users.id = user_id`;

function convertToPriceReport({
  priceFen,
  retailPriceFen,
  ...fields
}: PriceReportRow): PriceReport {
  const retailPriceCny = convertOptionalToYuan(retailPriceFen);
  return { ...fields, priceCny: convertToYuan(priceFen), retailPriceCny };
}

@Injectable()
export class PriceReportService {
  constructor(private readonly dataSource: DataSource) {}

  async listPriceReports(query: PriceReportQuery): Promise<Page<PriceReport>> {
    const conditionSql = query.modelId ? 'model_id = :modelId' : 'true';
    const page = await runPageQuery<PriceReportRow>(this.dataSource, query, {
      rowsSql: `${PRICE_REPORTS_SQL} WHERE ${conditionSql}
        ORDER BY report.created_at DESC, report.id`,
      totalSql: `SELECT count(*) FROM purchase_prices WHERE ${conditionSql}`,
      parameters: query,
    });
    return { ...page, items: page.items.map(convertToPriceReport) };
  }
}
