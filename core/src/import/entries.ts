import type * as z from 'zod';
import { describeIssue } from '../common/issue-text';
import type { Language, LocalizedText } from '../common/language';
import type { ImportEntry, ImportSummary, LineUnit, Outcome } from './import-job';
import type { SourceLocation } from './source';
import { truncateText } from './text';

const MAX_EXCERPT_LENGTH = 120;
const TITLE_SEPARATOR = { zh: '：', en: ': ' };
const ISSUE_SEPARATOR = { zh: '；', en: '; ' };

export function createEntry(
  { line, sheet }: SourceLocation,
  outcome: Outcome,
  text: string,
  message?: LocalizedText,
): ImportEntry {
  return { line, sheet, outcome, excerpt: truncateText(text, MAX_EXCERPT_LENGTH), message };
}

/** Orders entries by line within each sheet, and sheets as in `sheetNames`. */
export function sortEntries(entries: ImportEntry[], sheetNames: (string | undefined)[]) {
  const getSheetIndex = (entry: ImportEntry) => sheetNames.indexOf(entry.sheet);
  return [...entries].sort(
    (left, right) => getSheetIndex(left) - getSheetIndex(right) || left.line - right.line,
  );
}

export function summarizeEntries(entries: ImportEntry[], lineUnit: LineUnit): ImportSummary {
  const counts = { added: 0, outdated: 0, duplicate: 0, refused: 0, note: 0 };
  const missingCounts = { categories: 0, chapter: 0, datum: 0 };
  for (const { outcome, question, place } of entries) {
    counts[outcome] += 1;
    if (question && !question.categories) missingCounts.categories += 1;
    if (question && !question.chapter) missingCounts.chapter += 1;
    if (place && !place.datum) missingCounts.datum += 1;
  }
  return { lineUnit, counts, missingCounts };
}

/** Names each invalid field by the title of its column. */
export function describeIssues(
  issues: z.core.$ZodIssue[],
  columns: Record<string, { title: LocalizedText }>,
): LocalizedText {
  const formatIssues = (language: Language) =>
    issues
      .map(issue => {
        const field = String(issue.path[0]);
        const title = columns[field]?.title[language] ?? field;
        return title + TITLE_SEPARATOR[language] + describeIssue(issue)[language];
      })
      .join(ISSUE_SEPARATOR[language]);
  return { zh: formatIssues('zh'), en: formatIssues('en') };
}
