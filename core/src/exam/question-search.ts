import type { Question, QuestionInput } from './question';

/** Folds letter case and full-width forms, so that １２０Ｍ matches 120m. */
export function normalizeText(text: string): string {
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

// Revisions are immutable, so each is normalised once rather than on every keystroke.
const searchTextCache = new WeakMap<Question, string>();

export function searchQuestions(questions: readonly Question[], query: string): Question[] {
  const terms = splitSearchTerms(query);
  return questions.filter(question => {
    const searchText = searchTextCache.get(question) ?? getSearchText(question);
    searchTextCache.set(question, searchText);
    return terms.every(term => searchText.includes(term));
  });
}
