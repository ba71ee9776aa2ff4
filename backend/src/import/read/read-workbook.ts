import { MAX_RAW_ROW_COUNT } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { OBJECT_MARKER, type SourceRow, type SourceSheet } from '@hoverbook/core/import/source';
import ExcelJS from 'exceljs';
import { format as formatNumber } from 'numfmt';
import type { Archive } from './read-archive';
import { applyVerticalAlignment } from './vertical-alignment';

/** An option reads as displayed (50%), while a coordinate needs every stored decimal. */
export type NumberMode = 'displayed' | 'stored';

const EXCEL_PRECISION = 15;
const DEFAULT_DATE_FORMAT = 'mm-dd-yy';
// Validations and formats that span whole columns are expanded cell by cell when they are loaded.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'cols', 'hyperlinks', 'extLst'];

function assertRowCount(archive: Archive): void {
  let rowCount = 0;
  for (const [name, bytes] of archive) {
    if (!name.startsWith('xl/worksheets/')) continue;
    const rows = bytes.toString('latin1').split('</row>');
    rowCount += rows.filter(row => row.includes('</v>') || row.includes('</is>')).length;
  }
  if (rowCount > MAX_RAW_ROW_COUNT) throw importRefusals.tooManyRows();
}

function formatValue(value: ExcelJS.CellValue, numberFormat: string | undefined): string {
  if (value === null || value === undefined) return '';
  if (value instanceof Date) {
    // The default format follows the reader's locale, so it has no one display.
    const dateFormat = numberFormat === DEFAULT_DATE_FORMAT ? undefined : numberFormat;
    return formatNumber(dateFormat ?? 'yyyy-mm-dd', value, { ignoreTimezone: true, throws: false });
  }
  if (typeof value === 'number') {
    return numberFormat && !/^(General|@)$/i.test(numberFormat)
      ? formatNumber(numberFormat, value, { throws: false })
      : String(Number(value.toPrecision(EXCEL_PRECISION)));
  }
  if (typeof value !== 'object') return String(value);
  if ('richText' in value) {
    return value.richText
      .map(run => applyVerticalAlignment(run.text ?? '', run.font?.vertAlign))
      .join('');
  }
  // What remains is an error value, which is also how Excel stores a picture inside a cell.
  return OBJECT_MARKER;
}

function readCell(cell: ExcelJS.Cell, numberMode: NumberMode): string {
  // A value merged down a column applies to each of its rows; one merged across is read once.
  if (cell.master.col !== cell.col) return '';
  const value = cell.master.type === ExcelJS.ValueType.Formula ? cell.master.result : cell.value;
  return formatValue(value, numberMode === 'displayed' ? cell.numFmt : undefined);
}

function readRows(worksheet: ExcelJS.Worksheet, numberMode: NumberMode): SourceRow[] {
  const rowsByLine = new Map<number, SourceRow>();
  worksheet.eachRow((row, line) => {
    const cells: string[] = [];
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = readCell(cell, numberMode);
    });
    rowsByLine.set(line, { line, cells: Array.from(cells, cell => cell ?? '') });
  });
  for (const { range } of worksheet.getImages()) {
    const { nativeRow, nativeCol } = range.tl;
    const cells = rowsByLine.get(nativeRow + 1)?.cells;
    if (cells && nativeCol < cells.length) cells[nativeCol] += OBJECT_MARKER;
  }
  return [...rowsByLine.values()];
}

export async function readWorkbook(
  bytes: Buffer,
  archive: Archive,
  numberMode: NumberMode,
): Promise<SourceSheet[]> {
  assertRowCount(archive);
  const workbook = new ExcelJS.Workbook();
  await workbook.xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes: IGNORED_NODES });
  const sheets = workbook.worksheets
    .map(worksheet => ({ name: worksheet.name, rows: readRows(worksheet, numberMode) }))
    .filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 1) return sheets;
  return sheets.map(({ name, rows }) => ({
    name,
    rows: rows.map(row => ({ ...row, sheet: name })),
  }));
}
