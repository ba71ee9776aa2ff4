import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import type { DataSource } from 'typeorm';
import { runNamedQuery } from './named-query';
import { createJsonRowsSql } from './sql-fragments';

export interface PageSql {
  /** An ordered SELECT without LIMIT or OFFSET. */
  rowsSql: string;
  /** A SELECT of the number of rows on all pages. */
  totalSql: string;
  parameters?: object;
}

/** Reads a page and its total in one statement, because a round trip costs more than either. */
export async function runPageQuery<Row>(
  dataSource: DataSource,
  query: PageQuery,
  { rowsSql, totalSql, parameters }: PageSql,
): Promise<Page<Row>> {
  const itemsSql = createJsonRowsSql(`${rowsSql} LIMIT :pageSize OFFSET :offset`);
  const [{ items, total }] = await runNamedQuery<[{ items: Row[]; total: number }]>(
    dataSource,
    `SELECT ${itemsSql} AS items, (${totalSql}) AS total`,
    { ...parameters, pageSize: query.pageSize, offset: getPageOffset(query) },
  );
  return createPage(query, items, total);
}
