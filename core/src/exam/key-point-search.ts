import { LANGUAGES } from '../common/language';
import { containsAllTerms, normalizeText, splitSearchTerms } from '../common/text-search';
import type { KeyPoint } from './study-notes';

/** The key points that contain every word of `query`, in either language. */
export function searchKeyPoints(keyPoints: readonly KeyPoint[], query: string): KeyPoint[] {
  const terms = splitSearchTerms(query);
  return keyPoints.filter(({ title, summary, body }) => {
    const fields = LANGUAGES.flatMap(language => [
      title[language],
      summary[language],
      body[language],
    ]);
    // Markdown emphasis can fall inside a Chinese phrase.
    const text = normalizeText(fields.join('\n').replaceAll('*', ''));
    return containsAllTerms(text, terms);
  });
}
