import { applyPlaceDefaults, applyQuestionDefaults } from '@hoverbook/core/import/defaults';
import { summarizeEntries } from '@hoverbook/core/import/entries';
import {
  DEFAULT_FIELDS,
  type ImportDefaults,
  type ImportEntry,
  type ImportKind,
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
  const { counts, missingCounts } = summarizeEntries(entries, lineUnit);
  const entryLines = entries.flatMap(({ sheet, line, outcome, message, excerpt }) => {
    const location = [sheet, lineUnit, line].filter(Boolean).join(' ');
    return message ? `${location}: ${outcome}: ${message.en} | ${excerpt}` : [];
  });
  const defaultLines = DEFAULT_FIELDS.filter(field => missingCounts[field] > 0).map(
    field => `Without ${field}: ${missingCounts[field]}, set to ${defaults[field]}.`,
  );
  return [
    ...entryLines,
    ...defaultLines,
    `New: ${counts.added}. Held as drafts: ${counts.outdated}. Duplicates: ${counts.duplicate}. Refused: ${counts.refused}.`,
    savedCount === null ? 'Dry run: nothing was saved.' : `Saved: ${savedCount}.`,
  ].join('\n');
}
