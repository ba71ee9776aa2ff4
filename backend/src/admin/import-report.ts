import { applyPlaceDefaults, applyQuestionDefaults } from '@hoverbook/core/import/defaults';
import { summarizeEntries } from '@hoverbook/core/import/entries';
import {
  type ImportDefaults,
  type ImportEntry,
  type ImportKind,
  listRequiredDefaults,
} from '@hoverbook/core/import/import-job';
import type { ParsedSource } from '../import/parse-source';

export interface ImportReport extends ParsedSource {
  kind: ImportKind;
  defaults: ImportDefaults;
  /** Null after a dry run. */
  savedCount: number | null;
}

function describeEntry({ line, sheet, outcome, message, excerpt }: ImportEntry) {
  return { line, sheet, kind: outcome, message: message?.en, excerpt };
}

export function formatJsonReport({ kind, entries, defaults, savedCount }: ImportReport): string {
  const records = entries.flatMap<object>(({ question, place }) => {
    if (question) return applyQuestionDefaults(question, defaults);
    return place ? applyPlaceDefaults(place, defaults) : [];
  });
  const reported = entries.filter(entry => entry.message).map(describeEntry);
  const problems = reported.filter(entry => entry.kind !== 'note');
  const notes = reported.filter(entry => entry.kind === 'note');
  return JSON.stringify({ [kind]: records, problems, notes, savedCount }, null, 2);
}

export function formatTextReport({
  entries,
  lineUnit,
  defaults,
  savedCount,
}: ImportReport): string {
  const summary = summarizeEntries(entries, lineUnit);
  const { counts, missingCounts } = summary;
  const entryLines = entries.flatMap(({ sheet, line, outcome, message, excerpt }) => {
    const location = [sheet, lineUnit, line].filter(Boolean).join(' ');
    return message ? `${location}: ${outcome}: ${message.en} | ${excerpt}` : [];
  });
  const defaultLines = listRequiredDefaults(summary).map(
    field => `Without ${field}: ${missingCounts[field]}, set to ${defaults[field]}.`,
  );
  return [
    ...entryLines,
    ...defaultLines,
    `New: ${counts.added}. Held as drafts: ${counts.outdated}. Duplicates: ${counts.duplicate}. Refused: ${counts.refused}.`,
    savedCount === null ? 'Dry run: nothing was saved.' : `Saved: ${savedCount}.`,
  ].join('\n');
}
