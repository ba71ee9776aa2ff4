import { containsAllTerms, normalizeText, splitSearchTerms } from '../common/text-search';
import type { Question, QuestionInput } from './question';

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
    return containsAllTerms(searchText, terms);
  });
}
