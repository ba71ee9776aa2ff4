import { SEARCH_MAX_LENGTH } from '@hoverbook/core/catalog/search';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** The query to send for a search field's `text`: debounced, and truncated to the API's limit. */
export function useSearchQuery(text: string): string {
  const characters = Array.from(text.trim()).slice(0, SEARCH_MAX_LENGTH);
  const [query] = useDebounce(characters.join(''), DEBOUNCE_MS);
  return query;
}
