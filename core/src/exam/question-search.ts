import type { QuestionInput } from './question';

/** Folds letter case and full-width forms, so that １２０Ｍ matches 120m. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** A question matches a query when its search text contains every term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function getSearchText({ stem, options, topic, en }: QuestionInput): string {
  return normalizeText(
    [stem, ...options, topic, ...(en ? [en.stem, ...en.options] : [])].join('\n'),
  );
}
