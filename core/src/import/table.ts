import type { LocalizedText } from '../common/language';
import { createEntry } from './entries';
import type { ImportEntry } from './import-job';
import { entryMessages } from './messages';
import { getRowText, type SourceRow, type SourceSheet } from './source';
import { normalizeName } from './text';

const MAX_TITLE_LENGTH = 200;
const REMARK_PATTERN = /[(（【[][^]*[)）】\]]/;
// Matches empty rows too, and the rule beneath a Markdown table's header.
const RULE_PATTERN = /^[\s:-]*$/;

export interface Column {
  title: LocalizedText;
  /** What to type, shown in a template. */
  hint?: LocalizedText;
  /** Other titles, the most specific first. */
  aliases?: string[];
}

/** The field of each column, or undefined for a column that is not imported. */
export type Header<Field> = (Field | undefined)[];

export interface TableRow<Field> extends SourceRow {
  header: Header<Field>;
  titles: string[];
}

/** Returns a function that maps titles to fields. A field takes its most specific title. */
export function createHeaderMatcher<Field extends string>(columns: Record<Field, Column>) {
  const matchesByName = new Map<string, { field: Field; rank: number }>();
  for (const field of Object.keys(columns) as Field[]) {
    const { title, aliases = [] } = columns[field];
    const names = new Set([title.zh, title.en, field, ...aliases].map(normalizeName));
    [...names].forEach((name, rank) => matchesByName.set(name, { field, rank }));
  }
  const findMatch = (title: string) =>
    matchesByName.get(normalizeName(title)) ??
    matchesByName.get(normalizeName(title.replace(REMARK_PATTERN, '')));

  return (titles: string[]): Header<Field> => {
    const matches = titles.map(title => findMatch(title.slice(0, MAX_TITLE_LENGTH)));
    return matches.map(match => {
      if (!match) return undefined;
      const isOutranked = matches.some(
        other => other?.field === match.field && other.rank < match.rank,
      );
      return isOutranked ? undefined : match.field;
    });
  };
}

export function listCells<Field>(row: TableRow<Field>, field: Field): string[] {
  return row.cells.filter((_, index) => row.header[index] === field).map(cell => cell.trim());
}

export function getCellText<Field>(row: TableRow<Field>, field: Field): string {
  return row.cells[row.header.indexOf(field)]?.trim() ?? '';
}

function listIgnoredTitles<Field>(rows: TableRow<Field>[], listFields: Field[]): string[] {
  const titles = rows.flatMap(({ cells, header, titles }) =>
    cells.flatMap((cell, index) => {
      const field = header[index];
      const isRead = field && (header.indexOf(field) === index || listFields.includes(field));
      return isRead || !cell.trim() ? [] : [titles[index]?.trim() || `#${index + 1}`];
    }),
  );
  return [...new Set(titles)];
}

/**
 * Pairs each row with the nearest header above it. `entries` reports what is not in `rows`.
 * `listFields` are the fields that the caller reads from more than one column.
 */
export function readTable<Field>(
  sheet: SourceSheet,
  parseHeader: (cells: string[]) => Header<Field> | undefined,
  listFields: NoInfer<Field>[] = [],
) {
  const rows: TableRow<Field>[] = [];
  const entries: ImportEntry[] = [];
  let columns: { header: Header<Field>; titles: string[] } | undefined;
  let firstHeaderRow: SourceRow | undefined;

  for (const row of sheet.rows) {
    const text = getRowText(row);
    if (RULE_PATTERN.test(text)) continue;
    const header = parseHeader(row.cells);
    if (header) {
      columns = { header, titles: row.cells };
      firstHeaderRow ??= row;
    } else if (!columns) {
      entries.push(createEntry(row, 'note', text, entryMessages.ignoredText));
    } else if (sheet.isDelimited && row.cells.slice(columns.titles.length).join('').trim()) {
      entries.push(createEntry(row, 'refused', text, entryMessages.extraCells));
    } else {
      rows.push({ ...row, ...columns });
    }
  }

  const ignoredTitles = listIgnoredTitles(rows, listFields).join(', ');
  if (firstHeaderRow && ignoredTitles) {
    entries.push(createEntry(firstHeaderRow, 'note', ignoredTitles, entryMessages.ignoredColumns));
  }
  return { rows, entries };
}
