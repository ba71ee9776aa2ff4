import type { FeedPage } from '@hoverbook/core/exam/change-feed';

export interface FeedRow {
  sequence: number;
  token: string;
}

/** Selects the first `limit` rows, in order, whose sequence is at least `minSequence`. */
type SelectRows<Row> = (minSequence: number, limit: number) => Promise<Row[]>;

const formatCursor = ({ sequence, token }: FeedRow) => `${sequence}.${token}`;

/** The page of an append-only log that follows `cursor`. */
export async function readFeed<Row extends FeedRow>(
  cursor: string | undefined,
  pageSize: number,
  selectRows: SelectRows<Row>,
): Promise<FeedPage<Row>> {
  function createFeedPage(items: Row[], cursorRow?: Row): FeedPage<Row> {
    const lastRow = items.at(-1) ?? cursorRow;
    return {
      items,
      nextCursor: lastRow ? formatCursor(lastRow) : null,
      hasMore: items.length === pageSize,
      isReset: cursor !== undefined && !cursorRow,
    };
  }

  if (cursor) {
    // The cursor's own row is read too, to detect that a restore has removed or replaced it.
    const [cursorRow, ...items] = await selectRows(parseInt(cursor), pageSize + 1);
    if (cursorRow && formatCursor(cursorRow) === cursor) return createFeedPage(items, cursorRow);
  }
  return createFeedPage(await selectRows(0, pageSize));
}
