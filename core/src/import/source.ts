import { MAX_RECORD_COUNT } from './limits';
import { importRefusals } from './refusals';

/** U+FFFC, which a reader puts where the file has a picture, an equation or another object. */
export const OBJECT_MARKER = '\ufffc';

export interface SourceLocation {
  line: number;
  sheet?: string;
}

/** A table row. A line of text or a paragraph is a row with one cell. */
export interface SourceRow extends SourceLocation {
  cells: string[];
}

export interface SourceSheet {
  name?: string;
  rows: SourceRow[];
  /** In delimited text, an unquoted separator moves the later cells into the wrong columns. */
  isDelimited?: boolean;
}

export type SourceDocument = { sheets: SourceSheet[] } | { json: unknown };

export function listFilledCells(row: SourceRow): string[] {
  return row.cells.map(cell => cell.trim()).filter(Boolean);
}

export function getRowText(row: SourceRow): string {
  return listFilledCells(row).join(' ');
}

export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) throw importRefusals.tooManyRows();
}

export function removeTrailingEmptyCells(cells: string[]): string[] {
  return cells.slice(0, cells.map(Boolean).lastIndexOf(true) + 1);
}
