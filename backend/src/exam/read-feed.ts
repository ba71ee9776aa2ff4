import type { FeedPage } from '@hoverbook/core/exam/change-feed';
import type { SelectQueryBuilder } from 'typeorm';

interface FeedRow {
  sequence: number;
  token: string;
}

/** The sequence that `cursor` names, or undefined if a restore has removed or replaced its row. */
async function findCursorSequence<Row extends FeedRow>(
  rows: SelectQueryBuilder<Row>,
  cursor: string,
): Promise<string | undefined> {
  const [sequence, token] = cursor.split('.');
  const query = rows.clone().andWhere({ sequence, token });
  return (await query.getExists()) ? sequence : undefined;
}

/** The page of an append-only log that follows `cursor`. */
export async function readFeed<Row extends FeedRow>(
  rows: SelectQueryBuilder<Row>,
  cursor: string | undefined,
  pageSize: number,
): Promise<FeedPage<Row>> {
  const sequence = cursor && (await findCursorSequence(rows, cursor));
  const isReset = cursor !== undefined && sequence === undefined;
  const items = await rows
    .andWhere(`${rows.alias}.sequence > :sequence`, { sequence: sequence ?? 0 })
    .orderBy(`${rows.alias}.sequence`)
    .limit(pageSize)
    .getMany();
  const lastRow = items.at(-1);
  const unchangedCursor = isReset ? null : (cursor ?? null);
  return {
    items,
    nextCursor: lastRow ? `${lastRow.sequence}.${lastRow.token}` : unchangedCursor,
    hasMore: items.length === pageSize,
    isReset,
  };
}
