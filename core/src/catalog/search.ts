import type { ArticleInput } from './article';
import { type Scenario, SCENARIO_NAMES } from './scenarios';

export const SEARCH_MAX_LENGTH = 60;

interface Named {
  name: string;
  aliases: string[];
  en: { name: string };
}

const SEPARATOR_PATTERN = /[\s\-·,、]+/g;
// Chinese is typed without spaces, so a change of script also ends a term.
const TERM_PATTERN = /[\u4e00-\u9fff]+|[^\u4e00-\u9fff ]+/g;

function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** A record matches `query` when its search text contains every term. */
export function splitSearchTerms(query = ''): string[] {
  return foldText(query).replace(SEPARATOR_PATTERN, ' ').match(TERM_PATTERN) ?? [];
}

/** Removes separators within each phrase, so that "mini4pro" matches "Mini 4 Pro". */
export function createSearchText(phrases: string[]): string {
  const foldedPhrases = phrases.map(phrase => foldText(phrase).replace(SEPARATOR_PATTERN, ''));
  return [...new Set(foldedPhrases)].join(' ');
}

export function listModelPhrases(model: Named & { scenarios: Scenario[] }, brand: Named): string[] {
  return [
    ...[model, brand].flatMap(({ name, en, aliases }) => [name, en.name, ...aliases]),
    ...model.scenarios.flatMap(scenario => Object.values(SCENARIO_NAMES[scenario])),
  ];
}

export function listArticlePhrases({ title, summary, en }: ArticleInput): string[] {
  return [title, summary, en.title, en.summary];
}
