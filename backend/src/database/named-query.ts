import type { DataSource } from 'typeorm';

/** Runs SQL with `:name` parameters. A query builder takes longer than an indexed query does. */
export function runNamedQuery<Rows>(
  dataSource: DataSource,
  sql: string,
  parameters: object,
): Promise<Rows> {
  const [text, values] = dataSource.driver.escapeQueryWithParameters(sql, parameters);
  return dataSource.query(text, values);
}
