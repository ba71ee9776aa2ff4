import { unescapeFormula } from '@hoverbook/core/import/export';
import type { ImportKind } from '@hoverbook/core/import/import-job';
import { MAX_RAW_ROW_COUNT } from '@hoverbook/core/import/limits';
import { parsePlaceHeader } from '@hoverbook/core/import/places/columns';
import { parseQuestionHeader } from '@hoverbook/core/import/questions/columns';
import { parseJsonCollection } from '@hoverbook/core/import/questions/option-values';
import { importRefusals } from '@hoverbook/core/import/refusals';
import type { SourceDocument, SourceRow } from '@hoverbook/core/import/source';
import { parse as parseCsv } from 'csv-parse/sync';
import { getErrorCode } from '../../error-code';

const DELIMITERS = [',', '\t', ';', '|', '，', '；'];
const MAX_LINES_ABOVE_HEADER = 100;
const QUOTED_CELL_PATTERN = /(?<=^|[\s,;])"[^"]*(?:""[^"]*)*"/g;
// Text copied from a chat or a Markdown page comes inside a fence.
const CODE_FENCE_PATTERN = /^```\w*(?=\n)|\n```\n?$/g;

/** The separator is the one that splits a line into known titles, so a title row cannot mislead. */
function findDelimiter(text: string, kind: ImportKind): string | undefined {
  const parseHeader = kind === 'places' ? parsePlaceHeader : parseQuestionHeader;
  const lines = text.split('\n', MAX_LINES_ABOVE_HEADER);
  return DELIMITERS.find(delimiter => lines.some(line => parseHeader(line.split(delimiter))));
}

function readDelimitedRows(text: string, delimiter: string): SourceRow[] {
  const rows: SourceRow[] = [];
  let line = 1;
  try {
    parseCsv(text, {
      delimiter,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record(cells: string[], { lines: lastLine }) {
        if (cells.some(Boolean)) rows.push({ line, cells: cells.map(unescapeFormula) });
        if (rows.length > MAX_RAW_ROW_COUNT) throw importRefusals.tooManyRows();
        line = lastLine + 1;
        return null;
      },
    });
  } catch (error) {
    throw getErrorCode(error) === 'CSV_QUOTE_NOT_CLOSED'
      ? importRefusals.unclosedQuote(line)
      : error;
  }
  return rows;
}

/** Refuses an overlong CSV file before the slow work of decoding and parsing it. */
export function assertCsvRowCount(bytes: Buffer): void {
  // With NUL bytes, a byte 0x0A need not be a line end. The parser counts those files' rows.
  if (bytes.includes(0)) return;
  const filledRows = bytes
    .toString('latin1')
    .replace(QUOTED_CELL_PATTERN, cell => (cell === '""' ? '' : '_'))
    .match(/[^\s,;].*/g);
  if (filledRows && filledRows.length > MAX_RAW_ROW_COUNT) throw importRefusals.tooManyRows();
}

function parseJsonFile(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof SyntaxError ? importRefusals.invalidJson(error.message) : error;
  }
}

/** Reads a decoded file, or pasted text, for which `extension` is empty. */
export function readText(rawText: string, extension: string, kind: ImportKind): SourceDocument {
  const text = rawText.replace(/\r*\n|\r/g, '\n').replace(CODE_FENCE_PATTERN, '');
  const json = extension === 'json' ? parseJsonFile(text) : parseJsonCollection(text.trim());
  if (json !== undefined) return { json };

  const delimiter = findDelimiter(text, kind) ?? (extension === 'csv' ? ',' : undefined);
  if (delimiter)
    return { sheets: [{ rows: readDelimitedRows(text, delimiter), isDelimited: true }] };
  return {
    sheets: [{ rows: text.split('\n').map((cell, index) => ({ line: index + 1, cells: [cell] })) }],
  };
}
