import type { CursorQuery } from '@hoverbook/core/common/paging';
import { parseTimeCursor, type TimeCursor } from '@hoverbook/core/community/feed-cursor';
import { MAX as MAX_UUID } from 'uuid';

const FIRST_PAGE_BOUND: TimeCursor = { createdAt: 'infinity', id: MAX_UUID };

/** Ends a WHERE clause with one page, newest first. `getTimePageParameters` gives its values. */
export const TIME_PAGE_SQL = `(created_at, id) < (:cursorTime, :cursorId)
  ORDER BY created_at DESC, id DESC LIMIT :limit`;

export function getTimePageParameters({ cursor, pageSize }: CursorQuery) {
  const { createdAt, id } = cursor ? parseTimeCursor(cursor) : FIRST_PAGE_BOUND;
  return { cursorTime: createdAt, cursorId: id, limit: pageSize + 1 };
}
