/** Folds letter case and full-width forms, so that １２０Ｍ matches 120m. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** The normalized words of `query`. */
export function splitSearchTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** Both `searchText` and `terms` must be normalized. */
export function containsAllTerms(searchText: string, terms: string[]): boolean {
  return terms.every(term => searchText.includes(term));
}
