import { createSearchText } from './search';

export const MAX_SEARCH_HISTORY_LENGTH = 20;

/** Queries with the same key are one history entry. */
export function getQueryKey(query: string): string {
  return createSearchText([query]);
}

/** Keeps the first spelling of each query in `queries`, which are newest first. */
export function trimSearchHistory(queries: string[]): string[] {
  const keys = queries.map(getQueryKey);
  return queries
    .filter((query, index) => keys.indexOf(getQueryKey(query)) === index)
    .slice(0, MAX_SEARCH_HISTORY_LENGTH);
}
