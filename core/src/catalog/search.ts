import { normalizeText } from '../common/text-search';
import type { ArticleInput } from './article';
import { type Scenario, SCENARIO_NAMES } from './scenarios';

export const SEARCH_MAX_LENGTH = 60;

interface NamedRecord {
  name: string;
  aliases: string[];
  en: { name: string };
}

const SEPARATOR_PATTERN = /[\s\-·,、]+/g;
// Chinese is typed without spaces, so a change of script also ends a term.
const TERM_PATTERN = /[\u4e00-\u9fff]+|[^\u4e00-\u9fff ]+/g;

/** Unlike `splitSearchTerms`, also splits at the separators of model names and between scripts. */
export function splitCatalogTerms(query = ''): string[] {
  return normalizeText(query).replace(SEPARATOR_PATTERN, ' ').match(TERM_PATTERN) ?? [];
}

/** Removes separators within each phrase, so that "mini4pro" matches "Mini 4 Pro". */
export function createSearchText(phrases: string[]): string {
  const normalizedPhrases = phrases.map(phrase =>
    normalizeText(phrase).replace(SEPARATOR_PATTERN, ''),
  );
  return [...new Set(normalizedPhrases)].join(' ');
}

export function listModelPhrases(
  model: NamedRecord & { scenarios: Scenario[] },
  brand: NamedRecord,
): string[] {
  return [
    ...[model, brand].flatMap(({ name, en, aliases }) => [name, en.name, ...aliases]),
    ...model.scenarios.flatMap(scenario => Object.values(SCENARIO_NAMES[scenario])),
  ];
}

export function listArticlePhrases({ title, summary, en }: ArticleInput): string[] {
  return [title, summary, en.title, en.summary];
}
